package seed

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
)

//go:embed data illustrations/*.jpg
var files embed.FS

// readJSON refuses unknown fields, so that a misspelled key is an error and not a missing value.
func readJSON[T any](path string) (T, error) {
	var value T
	content, err := files.ReadFile(path)
	if err != nil {
		return value, err
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&value); err != nil {
		return value, fmt.Errorf("decode %s: %w", path, err)
	}
	return value, nil
}

// readJSONArrays concatenates the arrays in the files that match pattern.
func readJSONArrays[T any](pattern string) ([]T, error) {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, err
	}
	var items []T
	for _, path := range paths {
		fileItems, err := readJSON[[]T](path)
		if err != nil {
			return nil, err
		}
		items = append(items, fileItems...)
	}
	return items, nil
}
