package httpapi

import (
	"maps"
	"slices"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/test/assert"
)

func TestEveryDocumentedErrorCodeHasStatus(t *testing.T) {
	document, err := api.LoadDocument()
	assert.NoError(t, err)
	var expected []apperror.Code
	for _, value := range document.Components.Schemas["ErrorCode"].Value.Enum {
		expected = append(expected, apperror.Code(value.(string)))
	}
	slices.Sort(expected)

	assert.Equal(t, slices.Sorted(maps.Keys(statusByCode)), expected)
}
