// Package apperror defines the refusals that users see.
package apperror

// Kind selects the HTTP status of a refusal.
type Kind int

const (
	Invalid Kind = iota
	Unauthorized
	NotFound
	Conflict
	TooLarge
	LimitReached
	Unavailable
	Internal
)

// Error is a refusal. Code is also the key of its text in package locale.
type Error struct {
	Kind  Kind
	Code  string
	Field string
	// Data fills the placeholders of the text.
	Data map[string]any
}

var (
	ErrNotFound    = New(NotFound, "not_found")
	ErrRateLimited = New(LimitReached, "rate_limited")
)

func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

func (e *Error) Error() string {
	if e.Field == "" {
		return e.Code
	}
	return e.Field + ": " + e.Code
}

// Is compares codes, so the copies made by the With methods match their sentinel.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithField returns a copy that names the refused input field.
func (e *Error) WithField(field string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Field: field, Data: e.Data}
}

// WithData returns a copy with values for the placeholders of the text.
func (e *Error) WithData(data map[string]any) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Field: e.Field, Data: data}
}

// WithLimit returns a copy with the value of the text's Limit placeholder.
func (e *Error) WithLimit(limit int) *Error {
	return e.WithData(map[string]any{"Limit": limit})
}
