package parcel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lopin/internal/parcel"
)

func TestReferenceDropsTheZeroPadding(t *testing.T) {
	assert.Equal(t, "A 600", parcel.ID("230550000A0600").FormatReference())
}

func TestReferenceShowsAPrefixOtherThan000(t *testing.T) {
	assert.Equal(t, "073 AL 104", parcel.ID("49228073AL0104").FormatReference())
}

func TestReferenceLabelsANumericSectionAndItsNumber(t *testing.T) {
	assert.Equal(t, "section 64 n° 1", parcel.ID("67482000640001").FormatReference())
}
