package main

import (
	"net/http"
	"net/url"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowBrowserPreview lets pages served from this machine call handler. The phone app needs no CORS.
func allowBrowserPreview(handler http.Handler) http.Handler {
	allowCORS := cors.New(cors.Config{
		AllowOriginFunc: isLocalOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders:   []string{"ETag"},
	})
	engine := gin.New()
	engine.Any("/*path", allowCORS, gin.WrapH(handler))
	return engine
}

func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
}
