// Package testfeeds locates the GTFS feeds that tests and benchmarks run against.
package testfeeds

import (
	"os"
	"path/filepath"
	"runtime"
	"testing"
)

// GetPublishedPath returns the path of name in TEST_FEEDS_DIRECTORY, such as "hiroden.zip" or
// "realtime/header-only.pb". It skips the test when that setting is unset.
func GetPublishedPath(tb testing.TB, name string) string {
	tb.Helper()
	directory := os.Getenv("TEST_FEEDS_DIRECTORY")
	if directory == "" {
		tb.Skip("TEST_FEEDS_DIRECTORY is unset")
	}
	return filepath.Join(directory, name)
}

// GetBundledDirectory returns the GTFS_DIRECTORY that holds the bundled feed, izu.
func GetBundledDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "data")
}
