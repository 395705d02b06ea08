package realtime_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func TestReadConfigReturnsURLsByFeedID(t *testing.T) {
	content := "\ufeff" + `{"izu": ["https://feeds.example/trips?key=1", " https://feeds.example/alerts "]}` + "\r\n"

	actual, err := realtime.ReadConfig(gtfstest.Files{"realtime.json": content}.WriteDirectory(t))

	assert.NoError(t, err)
	assert.Equal(t, actual["izu"], []string{"https://feeds.example/trips?key=1", "https://feeds.example/alerts"})
}

func TestReadConfigWithoutFileReturnsNoURLs(t *testing.T) {
	actual, err := realtime.ReadConfig(t.TempDir())

	assert.NoError(t, err)
	assert.Equal(t, len(actual), 0)
}

func TestReadConfigNamesCauseWithoutURL(t *testing.T) {
	for expectedCause, content := range map[string]string{
		`URL 1 of feed "izu" must be an http or https URL`: `{"izu": ["ftp://feeds.example/?key=SECRET-KEY"]}`,
		"maps each feed id to an array of URLs":            `{"izu": "https://feeds.example/?key=SECRET-KEY"}`,
		"unexpected end of JSON input":                     `{"izu": ["https://feeds.example/?key=SECRET-KEY"`,
		"must have at most 1048576 bytes":                  "{}" + strings.Repeat(" ", 1<<20),
	} {
		t.Run(expectedCause, func(t *testing.T) {
			_, err := realtime.ReadConfig(gtfstest.Files{"realtime.json": content}.WriteDirectory(t))

			assertRedactedError(t, err, expectedCause)
		})
	}
}
