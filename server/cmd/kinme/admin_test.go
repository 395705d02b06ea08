package main

import (
	"strings"
	"testing"

	"kinme.app/server/test/assert"
	"kinme.app/server/test/testdb"
)

// runOnNewDatabase runs each command line on one migrated database, and returns the last one's result.
func runOnNewDatabase(t *testing.T, commandLines ...string) (exitCode int, output string) {
	t.Helper()
	environment := map[string]string{"DATABASE_URL": testdb.CreateEmpty(t)}
	for _, line := range append([]string{"migrate"}, commandLines...) {
		var buffer strings.Builder
		exitCode = runCommand(t.Context(), strings.Fields(line), environment, &buffer, &buffer)
		output = buffer.String()
	}
	return exitCode, output
}

func TestAdminAddNormalizesAddressAndCanBeRepeated(t *testing.T) {
	exitCode, output := runOnNewDatabase(t, "admin add aiko@example.com", "admin add Aiko@Example.com")

	assert.Equal(t, exitCode, 0)
	assert.Equal(t, output, "aiko@example.com can sign in at /admin.\n")
}

func TestAdminAddRefusesInvalidAddress(t *testing.T) {
	exitCode, output := runOnNewDatabase(t, "admin add aiko")

	assert.Equal(t, exitCode, exitFailure)
	assert.Equal(t, output, "kinme admin add: email must be a valid email\n")
}

func TestAdminRemoveRemovesAddedAdmin(t *testing.T) {
	exitCode, output := runOnNewDatabase(t, "admin add aiko@example.com", "admin remove aiko@example.com")

	assert.Equal(t, exitCode, 0)
	assert.Equal(t, output, "aiko@example.com is signed out and is no longer an admin.\n")
}

func TestAdminRemoveFailsForMistypedAddress(t *testing.T) {
	exitCode, output := runOnNewDatabase(t, "admin add aiko@example.com", "admin remove akio@example.com")

	assert.Equal(t, exitCode, exitFailure)
	assert.Equal(t, output, "kinme admin remove: akio@example.com is not an admin\n")
}
