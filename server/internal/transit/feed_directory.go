package transit

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
)

// feedSource is a zip file or subdirectory of GTFS_DIRECTORY.
type feedSource struct {
	id, path string
	// version changes whenever a file of the feed does.
	version string
}

// listFeedSources returns the feeds in directory in order of name, or directory itself if it is a
// feed. Hidden entries are skipped, so a feed can be copied in under such a name and then renamed.
func listFeedSources(directory string) ([]feedSource, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read GTFS_DIRECTORY: %w", err)
	}
	if slices.ContainsFunc(entries, isStopTimesFile) {
		path, err := filepath.Abs(directory)
		return []feedSource{{id: filepath.Base(path), path: path, version: getSourceVersion(path)}}, err
	}
	var sources []feedSource
	pathByID := map[string]string{}
	for _, entry := range entries {
		path := filepath.Join(directory, entry.Name())
		id, isFeed := getFeedID(path)
		if !isFeed {
			continue
		}
		if other, isTaken := pathByID[id]; isTaken {
			return nil, fmt.Errorf("feed id %q must be unique, got both %s and %s", id, other, path)
		}
		pathByID[id] = path
		sources = append(sources, feedSource{id: id, path: path, version: getSourceVersion(path)})
	}
	return sources, nil
}

func isStopTimesFile(entry fs.DirEntry) bool {
	return strings.EqualFold(entry.Name(), "stop_times.txt")
}

func getFeedID(path string) (id string, isFeed bool) {
	name := filepath.Base(path)
	if strings.HasPrefix(name, ".") {
		return "", false
	}
	if extension := filepath.Ext(name); strings.EqualFold(extension, ".zip") {
		return strings.TrimSuffix(name, extension), true
	}
	info, err := os.Stat(path)
	return name, err == nil && info.IsDir()
}

// getSourceVersion describes the file at path and any files below it. An unreadable one is described
// by its error, which loading then reports.
func getSourceVersion(path string) string {
	var version strings.Builder
	_ = fs.WalkDir(os.DirFS(path), ".", func(name string, _ fs.DirEntry, _ error) error {
		if info, err := os.Stat(filepath.Join(path, name)); err != nil {
			fmt.Fprintln(&version, err)
		} else {
			fmt.Fprintln(&version, name, info.Size(), info.Mode(), info.ModTime().UnixNano())
		}
		return nil
	})
	return version.String()
}
