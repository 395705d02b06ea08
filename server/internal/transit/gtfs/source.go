package gtfs

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"
	"strings"

	"github.com/klauspost/compress/zip"
)

// sourceFile is a file in a zip or directory.
type sourceFile struct {
	path      string
	sizeBytes uint64
	open      func() (io.ReadCloser, error)
}

// listZipFiles avoids the zip's fs.FS, which cannot open a directory with a Shift_JIS name.
func listZipFiles(archive *zip.Reader) []sourceFile {
	files := make([]sourceFile, len(archive.File))
	for index, file := range archive.File {
		files[index] = sourceFile{
			path:      strings.ReplaceAll(file.Name, `\`, "/"),
			sizeBytes: file.UncompressedSize64,
			open:      file.Open,
		}
	}
	return files
}

// listDirectoryFiles lists the regular files in directory, and down to maxDepth levels below it.
func listDirectoryFiles(fileSystem fs.FS, directory string, maxDepth int) ([]sourceFile, error) {
	entries, err := fs.ReadDir(fileSystem, directory)
	if err != nil {
		return nil, err
	}
	var files []sourceFile
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), ".") {
			continue
		}
		filePath := path.Join(directory, entry.Name())
		info, err := fs.Stat(fileSystem, filePath)
		switch {
		case errors.Is(err, fs.ErrInvalid):
			// The name is not UTF-8, so it is not that of a GTFS file.
		case err != nil:
			return nil, err
		case info.Mode().IsRegular():
			open := func() (io.ReadCloser, error) { return fileSystem.Open(filePath) }
			files = append(files, sourceFile{path: filePath, sizeBytes: uint64(info.Size()), open: open})
		case info.IsDir() && maxDepth > 0:
			nestedFiles, err := listDirectoryFiles(fileSystem, filePath, maxDepth-1)
			if err != nil {
				return nil, err
			}
			files = append(files, nestedFiles...)
		}
	}
	return files, nil
}

// selectFeedFiles returns the files beside stop_times.txt by lower-case name, which lets a zip wrap
// its feed in a directory.
func selectFeedFiles(files []sourceFile) (map[string]sourceFile, error) {
	var directories []string
	for _, file := range files {
		if strings.EqualFold(path.Base(file.path), stopTimesFile) {
			directories = append(directories, path.Dir(file.path))
		}
	}
	feedDirectory := "."
	if len(directories) == 1 {
		feedDirectory = directories[0]
	} else if len(directories) > 1 && !slices.Contains(directories, ".") {
		return nil, fmt.Errorf("expected one feed, found %s in both %q and %q", stopTimesFile, directories[0], directories[1])
	}
	filesByName := map[string]sourceFile{}
	for _, file := range files {
		if path.Dir(file.path) == feedDirectory {
			filesByName[strings.ToLower(path.Base(file.path))] = file
		}
	}
	return filesByName, nil
}
