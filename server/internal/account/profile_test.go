package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/account"
	"lopin/internal/account/accounttest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
)

func newServiceWithUser(t *testing.T) (*account.Service, account.User) {
	t.Parallel()
	db := databasetest.New(t)
	return &account.Service{DB: db, Clock: clocktest.New()}, accounttest.CreateUser(t, db)
}

func TestProfileIsStoredWithoutStraySpacesOrLineBreaks(t *testing.T) {
	service, user := newServiceWithUser(t)
	input := account.Profile{FullName: " Ze\u0301lie\r\n Nguyễn ", Address: "3  rue Haute", Postcode: "01 000", City: "Bourg "}

	require.NoError(t, service.UpdateProfile(t.Context(), user.ID, input, true))

	stored, err := account.LoadUser(service.DB, user.ID)
	require.NoError(t, err)
	assert.Equal(t, account.Profile{FullName: "Zélie Nguyễn", Address: "3 rue Haute", Postcode: "01000", City: "Bourg"}, stored.Profile)
}

func TestInvalidProfileIsRefusedByField(t *testing.T) {
	service, user := newServiceWithUser(t)
	cases := map[string]account.Profile{
		"fullName: value_required":    {FullName: "  ", Address: "3 rue Haute", Postcode: "01000", City: "Bourg"},
		"address: value_required":     {FullName: "Zélie", Address: "\u200b", Postcode: "01000", City: "Bourg"},
		"postcode: invalid_postcode":  {FullName: "Zélie", Address: "3 rue Haute", Postcode: "1000", City: "Bourg"},
		"city: unsupported_character": {FullName: "Zélie", Address: "3 rue Haute", Postcode: "01000", City: "北京"},
	}
	for expected, profile := range cases {
		assert.EqualError(t, service.UpdateProfile(t.Context(), user.ID, profile, true), expected)
	}
}

func TestProfileNeedsAcceptedTerms(t *testing.T) {
	service, user := newServiceWithUser(t)
	assert.ErrorIs(t, service.UpdateProfile(t.Context(), user.ID, user.Profile, false), account.ErrTermsNotAccepted)
}
