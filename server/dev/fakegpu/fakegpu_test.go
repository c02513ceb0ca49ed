package fakegpu_test

import (
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakegpu"
	"lopin/dev/town"
	"lopin/internal/provider/gpu"
)

func TestGardenZoneTouchesTheCentralParcelOfBordeaux(t *testing.T) {
	server := httptest.NewServer(fakegpu.New(town.New()))
	defer server.Close()
	central, err := town.New().Get(t.Context(), "33063000AB0123")
	require.NoError(t, err)

	zones, err := gpu.NewClient(server.URL, nil).ListPlanZones(t.Context(), central.Geometry)

	require.NoError(t, err)
	var codes []string
	for _, zone := range zones {
		codes = append(codes, zone.Code)
	}
	assert.Subset(t, codes, []string{"UM6", "Ng"})
}
