// Package config reads and validates the settings. docs/deployment.md describes each one.
package config

import (
	"log/slog"

	"lopin/internal/mail"
)

// Data holds the settings of the database and the data sources, which is all that the maintenance commands need.
type Data struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`

	APICartoURL     string `env:"APICARTO_URL"`
	ZoningURL       string `env:"ZONING_URL"`
	GeocoderURL     string `env:"GEOCODER_URL"`
	CommunesURL     string `env:"COMMUNES_URL"`
	GeorisquesURL   string `env:"GEORISQUES_URL"`
	DataGouvURL     string `env:"DATAGOUV_URL"`
	DirectoryURL    string `env:"DIRECTORY_URL"`
	ExpoPushURL     string `env:"EXPO_PUSH_URL"`
	ExpoAccessToken string `env:"EXPO_ACCESS_TOKEN"`

	// Zero selects the office package's national thresholds.
	DirectoryMinOfficeCount  int `env:"DIRECTORY_MIN_OFFICE_COUNT"`
	DirectoryMinCommuneCount int `env:"DIRECTORY_MIN_COMMUNE_COUNT"`
}

// Server holds the settings of `lopin serve`.
type Server struct {
	Data

	HTTPAddr          string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr       string     `env:"METRICS_ADDR" envDefault:"127.0.0.1:9090"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	SecretKey         string     `env:"SECRET_KEY,notEmpty"`
	RequestsPerSecond int        `env:"REQUESTS_PER_SECOND" envDefault:"30"`
	SignInsPerIPHour  int        `env:"SIGN_INS_PER_IP_HOUR" envDefault:"60"`

	FormTemplateURL  string `env:"FORM_TEMPLATE_URL"`
	FormTemplatePath string `env:"FORM_TEMPLATE_PATH"`

	SMTPHost             string         `env:"SMTP_HOST,notEmpty"`
	SMTPPort             int            `env:"SMTP_PORT" envDefault:"587"`
	SMTPUser             string         `env:"SMTP_USER"`
	SMTPPassword         string         `env:"SMTP_PASSWORD"`
	SMTPTLS              mail.TLSPolicy `env:"SMTP_TLS" envDefault:"starttls"`
	MailFrom             string         `env:"MAIL_FROM,notEmpty"`
	MailBounceDomain     string         `env:"MAIL_BOUNCE_DOMAIN,notEmpty"`
	MailReportSecret     string         `env:"MAIL_REPORT_SECRET,notEmpty"`
	OfficeDailyMailLimit int            `env:"OFFICE_DAILY_MAIL_LIMIT" envDefault:"50"`
}
