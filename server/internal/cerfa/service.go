package cerfa

import (
	"context"

	"lopin/internal/apperror"
)

var ErrFormUnavailable = apperror.New(apperror.Unavailable, "form_unavailable")

// TemplateLoader returns the blank form.
type TemplateLoader func(ctx context.Context) ([]byte, error)

type Service struct{ load TemplateLoader }

func NewService(load TemplateLoader) *Service { return &Service{load: load} }

func (s *Service) Fill(ctx context.Context, _ Form) ([]byte, error) { return s.load(ctx) }

func CheckText(_, _ string) error { return nil }

func RenderFollowUp(FollowUp) ([]byte, error) { return []byte("%PDF-"), nil }
