package realtime

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// ConfigFileName is the file in GTFS_DIRECTORY that maps a feed id to its GTFS-Realtime URLs.
const ConfigFileName = "realtime.json"

const maxConfigBytes = 1 << 20

// ReadConfig returns the URLs of each feed id in directory's realtime.json, or an empty map if
// there is no such file. Its errors never quote a URL, which may hold a key.
func ReadConfig(directory string) (map[string][]string, error) {
	file, err := os.Open(filepath.Join(directory, ConfigFileName))
	if errors.Is(err, fs.ErrNotExist) {
		return map[string][]string{}, nil
	}
	if err != nil {
		return nil, err
	}
	defer file.Close()
	urlsByFeedID, err := parseConfig(file)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", ConfigFileName, err)
	}
	return urlsByFeedID, nil
}

func parseConfig(input io.Reader) (map[string][]string, error) {
	content, err := readAtMost(transform.NewReader(input, unicode.BOMOverride(transform.Nop)), maxConfigBytes)
	if err != nil {
		return nil, err
	}
	var entries map[string][]string
	if err := json.Unmarshal(content, &entries); err != nil {
		return nil, fmt.Errorf("must be a JSON object that maps each feed id to an array of URLs: %w", err)
	}
	urlsByFeedID := map[string][]string{}
	for feedID, addresses := range entries {
		for index, address := range addresses {
			address = strings.TrimSpace(address)
			if !isHTTPURL(address) {
				return nil, fmt.Errorf("URL %d of feed %q must be an http or https URL", index+1, feedID)
			}
			urlsByFeedID[feedID] = append(urlsByFeedID[feedID], address)
		}
	}
	return urlsByFeedID, nil
}

func isHTTPURL(address string) bool {
	parsed, err := url.Parse(address)
	hasHTTPScheme := strings.HasPrefix(address, "http://") || strings.HasPrefix(address, "https://")
	return err == nil && hasHTTPScheme && parsed.Host != ""
}
