// Package locale holds the French and English texts that the server shows to users.
package locale

import (
	"embed"
	"io/fs"
	"log/slog"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

type Language string

const (
	French  Language = "fr"
	English Language = "en"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	bundle  = mustLoadBundle()
	matcher = language.NewMatcher([]language.Tag{language.French, language.English})
)

// Match returns the language for an Accept-Language header. The default is French.
func Match(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return []Language{French, English}[index]
}

// Translate renders the message named key. data["Count"], when present, selects the plural form.
func (l Language) Translate(key string, data map[string]any) string {
	text, err := i18n.NewLocalizer(bundle, string(l)).Localize(&i18n.LocalizeConfig{
		MessageID:    key,
		TemplateData: data,
		PluralCount:  data["Count"],
	})
	if err != nil {
		slog.Error("translate message", "key", key, "language", l, "error", err)
	}
	return text
}

func mustLoadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.French)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(err)
		}
	}
	return loaded
}
