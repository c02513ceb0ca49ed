package cerfa

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"golang.org/x/sync/singleflight"

	"lopin/internal/apperror"
)

var ErrFormUnavailable = apperror.New(apperror.Unavailable, "form_unavailable")

// loadTimeout leaves time to respond within the app's 15 s.
const loadTimeout = 10 * time.Second

// Service fills the official form. It is safe for concurrent use.
type Service struct {
	load     TemplateLoader
	loads    singleflight.Group
	template atomic.Pointer[template]
}

func NewService(load TemplateLoader) *Service {
	return &Service{load: load}
}

// Fill returns the signed form and its annex. Its first call may use the database, so call it outside transactions.
func (s *Service) Fill(ctx context.Context, form Form) ([]byte, error) {
	if err := s.Prepare(ctx); err != nil {
		return nil, err
	}
	return fillTemplate(s.template.Load(), form)
}

// Prepare loads the template, unless it is loaded. After ErrFormUnavailable, the next call tries again.
func (s *Service) Prepare(ctx context.Context) error {
	if s.template.Load() != nil {
		return nil
	}
	_, err, _ := s.loads.Do("", func() (any, error) {
		// Other callers may share this load, so the first caller cannot cancel it.
		sharedCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return nil, s.loadTemplate(sharedCtx)
	})
	if err != nil {
		return fmt.Errorf("%w: %w", ErrFormUnavailable, err)
	}
	return nil
}

func (s *Service) loadTemplate(ctx context.Context) error {
	content, err := s.load(ctx)
	if err != nil {
		return err
	}
	parsed, err := parseTemplate(ctx, content)
	if err != nil {
		return err
	}
	s.template.Store(parsed)
	return nil
}
