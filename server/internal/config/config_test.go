package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/config"
	"lopin/internal/provider/cadastre"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":       "postgres://127.0.0.1/lopin",
		"SECRET_KEY":         strings.Repeat("k", 32),
		"SMTP_HOST":          "smtp.lopin.example",
		"MAIL_FROM":          "ne-pas-repondre@lopin.example",
		"MAIL_BOUNCE_DOMAIN": "bounces.lopin.example",
		"MAIL_REPORT_SECRET": strings.Repeat("s", 32),
	}
}

func TestProvidersDefaultToThePublicServices(t *testing.T) {
	settings, err := config.LoadServer(newEnvironment())
	require.NoError(t, err)
	assert.Equal(t, cadastre.DefaultURL, settings.APICartoURL)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		delete(environment, name)
		_, err := config.LoadServer(environment)
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{"SECRET_KEY": "short", "SMTP_PORT": "smtp", "GEOCODER_URL": "geocoder", "DATABASE_MAX_CONNECTIONS": "1", "LOG_LEVEL": "loud"} {
		environment := newEnvironment()
		environment[name] = value
		_, err := config.LoadServer(environment)
		assert.ErrorContains(t, err, name)
	}
}

func TestMaintenanceCommandsNeedOnlyTheDatabase(t *testing.T) {
	_, err := config.LoadData(map[string]string{"DATABASE_URL": "postgres://127.0.0.1/lopin"})
	assert.NoError(t, err)
}
