package cerfa

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/provider"
)

const DefaultTemplateURL = "https://www.impots.gouv.fr/sites/default/files/formulaires/6815-em-sd/2012/6815-em-sd_31.pdf"

// TemplateLoader returns the blank form.
type TemplateLoader func(ctx context.Context) ([]byte, error)

type formTemplate struct {
	URL     string `gorm:"primaryKey"`
	Content []byte
}

func NewFileLoader(path string) TemplateLoader {
	return func(context.Context) ([]byte, error) { return os.ReadFile(path) }
}

// NewDownloadLoader downloads the form once for all instances, and keeps it in db.
func NewDownloadLoader(db *gorm.DB, templateURL string, transport http.RoundTripper) TemplateLoader {
	client := provider.NewClient(provider.Config{
		Name: "form template", BaseURL: templateURL, Transport: transport, RequestsPerSecond: 2, MaxResponseBytes: 4 << 20,
	})
	return func(ctx context.Context) ([]byte, error) {
		stored := formTemplate{URL: templateURL}
		err := db.WithContext(ctx).Take(&stored).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return stored.Content, err
		}
		if stored.Content, err = client.Get(ctx, "", nil); err != nil {
			return nil, err
		}
		// A maintenance page can come with status 200, and must not be kept.
		if _, err := parseTemplate(ctx, stored.Content); err != nil {
			return nil, err
		}
		if err := db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&stored).Error; err != nil {
			return nil, fmt.Errorf("store template: %w", err)
		}
		return stored.Content, nil
	}
}
