package gtfs

import (
	"errors"
	"io/fs"
)

// Load reads the feed in the zip file or directory at path. Invalid rows become Feed.Problems; the
// error is for a feed that is unreadable, exceeds a limit or has no trip that runs.
func Load(string) (*Feed, error) { return nil, errors.ErrUnsupported }

// LoadFS is Load for the files of a file system, such as an fstest.MapFS.
func LoadFS(fs.FS) (*Feed, error) { return nil, errors.ErrUnsupported }
