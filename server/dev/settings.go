package main

import (
	"fmt"
	"maps"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"lopin/dev/standin"
	"lopin/internal/config"
)

const (
	fakeMode = "fake"
	liveMode = "live"
)

type devSettings struct {
	ProviderMode string `env:"PROVIDER_MODE" envDefault:"fake"`
	DatabaseURL  string `env:"DATABASE_URL"`
	HTTPAddr     string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	DevAddr      string `env:"DEV_ADDR" envDefault:"127.0.0.1:8081"`
}

func loadDevSettings() (devSettings, error) {
	settings, err := env.ParseAs[devSettings]()
	if err != nil {
		return settings, err
	}
	if settings.ProviderMode != fakeMode && settings.ProviderMode != liveMode {
		return settings, fmt.Errorf("PROVIDER_MODE must be %s or %s, not %q", fakeMode, liveMode, settings.ProviderMode)
	}
	if settings.DatabaseURL == "" {
		settings.DatabaseURL = "postgres://postgres:postgres@127.0.0.1:5432/lopin_dev_" + settings.ProviderMode
	}
	return settings, nil
}

// getReportURL returns the route to which the relay posts its delivery reports.
func (d devSettings) getReportURL() (string, error) {
	host, port, err := net.SplitHostPort(d.HTTPAddr)
	if err != nil {
		return "", fmt.Errorf("HTTP_ADDR must be host:port: %w", err)
	}
	if host == "" || net.ParseIP(host).IsUnspecified() {
		host = "127.0.0.1"
	}
	return "http://" + net.JoinHostPort(host, port) + "/mail/reports", nil
}

// loadServerSettings fills in what the environment leaves unset. Mail and push always go to the stand-ins.
func (d devSettings) loadServerSettings(standIns *standin.StandIns) (config.Server, error) {
	environment := standin.GetDefaultSettings()
	environment["LOG_LEVEL"] = "warn"
	if d.ProviderMode == fakeMode {
		maps.Copy(environment, standIns.GetDataSettings())
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	maps.Copy(environment, standIns.GetDeliverySettings())
	environment["DATABASE_URL"], environment["HTTP_ADDR"] = d.DatabaseURL, d.HTTPAddr
	return config.LoadServer(environment)
}
