package seed_test

import (
	"slices"
	"testing"

	"kinme.app/server/dev/seed"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func newSeededServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	assert.NoError(t, seed.Apply(t.Context(), server.App))
	return server
}

func listPOIs(t *testing.T, server *apitest.Server) []catalogue.POI {
	t.Helper()
	pois, err := server.Catalogue.ListPOIs(t.Context())
	assert.NoError(t, err)
	if len(pois) == 0 {
		t.Fatal("the catalogue has no point of interest")
	}
	return pois
}

func findPOI(t *testing.T, server *apitest.Server, englishName string) catalogue.POI {
	t.Helper()
	pois := listPOIs(t, server)
	index := slices.IndexFunc(pois, func(poi catalogue.POI) bool { return poi.Name.En == englishName })
	if index < 0 {
		t.Fatalf("no point of interest is named %q", englishName)
	}
	return pois[index]
}
