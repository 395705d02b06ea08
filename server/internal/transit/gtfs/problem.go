package gtfs

import "fmt"

// MaxProblemsPerFile bounds Feed.Problems, so that one broken file hides no other file's problems.
const MaxProblemsPerFile = 100

// Problem is an invalid value. Its row is left out, unless a default can stand in for the value
// without changing any journey or fare.
type Problem struct {
	File string
	// Row is the line number, counted from 1 as an editor shows it.
	Row     int
	Field   string
	Value   string
	Message string
}

// String formats the problem as one line.
func (p Problem) String() string {
	return fmt.Sprintf("%s row %d: %s %q %s", p.File, p.Row, p.Field, p.Value, p.Message)
}
