package main

import (
	"io"
	"strings"
	"testing"

	"kinme.app/server/internal/config"
	"kinme.app/server/test/assert"
)

func TestKeyGeneratePrintsValidValueForBothSettings(t *testing.T) {
	var output strings.Builder

	runCommand(t.Context(), []string{"key", "generate"}, nil, &output, io.Discard)

	var names []string
	for line := range strings.Lines(output.String()) {
		name, value, _ := strings.Cut(line, "=")
		_, err := config.DecodeKey(name, value)
		assert.NoError(t, err)
		names = append(names, name)
	}
	assert.Equal(t, names, []string{"TICKET_SIGNING_KEYS", "AUTH_CODE_KEY"})
}
