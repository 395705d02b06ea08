package gtfs

import "errors"

// A feed beyond one of these limits is refused.
const (
	// MaxFileBytes limits a zip, and each uncompressed file that is read.
	MaxFileBytes = 1 << 30
	// MaxRowBytes limits one row.
	MaxRowBytes = 16 << 10
	// MaxLargeFileRowCount limits stop_times.txt, also with frequencies expanded, shapes.txt and
	// fare_rules.txt.
	MaxLargeFileRowCount = 10_000_000
	// MaxRowCount limits every other file.
	MaxRowCount = 1_000_000
)

// MaxTimeSec is the latest valid time in a service day, 72:00:00.
const MaxTimeSec = 3 * secondsPerDay

// ErrLimitExceeded is wrapped by the error for a feed beyond a size limit.
var ErrLimitExceeded = errors.New("size limit exceeded")
