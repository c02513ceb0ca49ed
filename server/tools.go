//go:build tools

// Temporary: keeps every planned dependency in go.mod.
package tools

import (
	_ "codeberg.org/go-pdf/fpdf"
	_ "github.com/caarlos0/env/v11"
	_ "github.com/emersion/go-message/mail"
	_ "github.com/emersion/go-message/charset"
	_ "github.com/emersion/go-smtp"
	_ "github.com/getkin/kin-openapi/openapi3filter"
	_ "github.com/gin-contrib/cors"
	_ "github.com/klauspost/compress/gzhttp"
	_ "github.com/paulmach/orb/geojson"
	_ "github.com/paulmach/orb/maptile"
	_ "github.com/pdfcpu/pdfcpu/pkg/api"
	_ "github.com/peterstace/simplefeatures/geom"
	_ "github.com/prometheus/client_golang/prometheus/promhttp"
	_ "github.com/spf13/cobra"
	_ "github.com/wneessen/go-mail"
	_ "golang.org/x/image/font/sfnt"
	_ "pgregory.net/rapid"
)
