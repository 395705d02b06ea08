package main

import (
	"io"
	"strings"
	"testing"

	"kinme.app/server/test/assert"
)

func TestCommandLineSelectsExitCode(t *testing.T) {
	for commandLine, expected := range map[string]int{
		"--help":     0,
		"":           exitUsage,
		"start":      exitUsage,
		"serve now":  exitUsage,
		"feed check": exitUsage,
		"migrate":    exitFailure,
	} {
		t.Run("kinme "+commandLine, func(t *testing.T) {
			actual := runCommand(t.Context(), strings.Fields(commandLine), nil, io.Discard, io.Discard)

			assert.Equal(t, actual, expected)
		})
	}
}
