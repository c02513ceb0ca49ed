package config

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"lopin/internal/cerfa"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/directory"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/expopush"
	"lopin/internal/provider/geocoder"
	"lopin/internal/provider/georisques"
	"lopin/internal/provider/gpu"
)

const (
	minSecretLength = 32
	// An import and the migration lock each hold a connection while they use another.
	minConnectionCount = 5
)

var defaultURLs = map[string]string{
	"APICARTO_URL":      cadastre.DefaultURL,
	"ZONING_URL":        gpu.DefaultURL,
	"GEOCODER_URL":      geocoder.DefaultURL,
	"COMMUNES_URL":      commune.DefaultURL,
	"GEORISQUES_URL":    georisques.DefaultURL,
	"DATAGOUV_URL":      dvf.DefaultURL,
	"DIRECTORY_URL":     directory.DefaultURL,
	"EXPO_PUSH_URL":     expopush.DefaultURL,
	"FORM_TEMPLATE_URL": cerfa.DefaultTemplateURL,
}

func LoadData(environment map[string]string) (Data, error) {
	data, err := parseSettings[Data](environment)
	if err != nil {
		return data, err
	}
	return data, data.validate()
}

func LoadServer(environment map[string]string) (Server, error) {
	server, err := parseSettings[Server](environment)
	if err != nil {
		return server, err
	}
	return server, server.validate()
}

func (d Data) validate() error {
	return requireAtLeast("DATABASE_MAX_CONNECTIONS", d.DatabaseMaxConnections, minConnectionCount)
}

func (s Server) validate() error {
	return errors.Join(
		s.Data.validate(),
		requireAtLeast("the length of SECRET_KEY", len(s.SecretKey), minSecretLength),
		requireAtLeast("the length of MAIL_REPORT_SECRET", len(s.MailReportSecret), minSecretLength),
		requireAtLeast("REQUESTS_PER_SECOND", s.RequestsPerSecond, 1),
		requireAtLeast("SIGN_INS_PER_IP_HOUR", s.SignInsPerIPHour, 1),
		requireAtLeast("OFFICE_DAILY_MAIL_LIMIT", s.OfficeDailyMailLimit, 1),
	)
}

func parseSettings[T any](environment map[string]string) (settings T, err error) {
	environment = maps.Clone(environment)
	for name, defaultURL := range defaultURLs {
		environment[name] = strings.TrimSuffix(cmp.Or(environment[name], defaultURL), "/")
		if parsed, err := url.Parse(environment[name]); err != nil || !strings.HasPrefix(parsed.Scheme, "http") || parsed.Host == "" {
			return settings, fmt.Errorf("%s must be an http or https URL", name)
		}
	}
	settings, err = env.ParseAsWithOptions[T](env.Options{Environment: environment})
	// The library names the Go field, and the operator needs the variable.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	return settings, err
}

func requireAtLeast(subject string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s must be at least %d, not %d", subject, minimum, value)
	}
	return nil
}
