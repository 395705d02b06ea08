package gtfs

import "fmt"

// MaxProblemsPerFile bounds Feed.Problems, so that one broken file hides no other file's problems.
const MaxProblemsPerFile = 100

const maxProblemValueLength = 100

// Problem is an invalid value. Its row is left out, unless a default can stand in for the value
// without changing any journey or fare.
type Problem struct {
	File string
	// Row is the line number, counted from 1 as an editor shows it, or 0 for the whole file.
	Row int
	// Field is empty for a row that is not valid CSV, whose Value is then the line.
	Field   string
	Value   string
	Message string
}

// String formats the problem as one line.
func (p Problem) String() string {
	switch {
	case p.Row == 0:
		return fmt.Sprintf("%s: %s", p.File, p.Message)
	case p.Field == "":
		return fmt.Sprintf("%s row %d: %q %s", p.File, p.Row, p.Value, p.Message)
	}
	return fmt.Sprintf("%s row %d: %s %q %s", p.File, p.Row, p.Field, p.Value, p.Message)
}

type problemLog struct {
	problems    []Problem
	totalCount  int
	countByFile map[string]int
}

func (l *problemLog) add(problem Problem) {
	l.totalCount++
	l.countByFile[problem.File]++
	if l.countByFile[problem.File] <= MaxProblemsPerFile {
		problem.Value = fmt.Sprintf("%.*s", maxProblemValueLength, problem.Value)
		l.problems = append(l.problems, problem)
	}
}

// NoServiceError is the error for a feed in which no valid trip runs on any date.
type NoServiceError struct {
	Problems     []Problem
	ProblemCount int
}

// Error names the first problem that can have removed trips.
func (e *NoServiceError) Error() string {
	const summary = "feed has no valid trip that runs on any date"
	for _, problem := range e.Problems {
		if !isSupplementary(problem.File) {
			return fmt.Sprintf("%s: %s", summary, problem)
		}
	}
	return summary
}
