package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
)

func runFeedCheck(_ context.Context, call invocation) error {
	return checkFeed(call.output, call.argument, clock.DateOf(clock.System{}.Now()))
}

func checkFeed(output io.Writer, path string, today clock.Date) error {
	feed, err := gtfs.Load(path)
	if err != nil {
		if noService, ok := errors.AsType[*gtfs.NoServiceError](err); ok {
			printProblems(output, noService.Problems, noService.ProblemCount)
		}
		return err
	}
	printFeedValue(output, "Attribution", fmt.Sprintf("%q", feed.GetAttribution().En))
	printFeedValue(output, "Calendar", formatCalendarRange(feed, today))
	printFeedValue(output, "Agencies", len(feed.Agencies))
	printFeedValue(output, "Stops", len(feed.Stops))
	printFeedValue(output, "Routes", len(feed.Routes))
	printFeedValue(output, "Trips", len(feed.Trips))
	printFeedValue(output, "Stop times", feed.CountStopTimes())
	printFeedValue(output, "Shapes", len(feed.Shapes))
	printFeedValue(output, "Transfers", len(feed.Transfers))
	printFeedValue(output, "Fares", len(feed.Fares))
	printFeedValue(output, "Fare rules", len(feed.FareRules))
	printProblems(output, feed.Problems, feed.ProblemCount)
	return nil
}

func printFeedValue(output io.Writer, label string, value any) {
	fmt.Fprintf(output, "%-12s %v\n", label, value)
}

func formatCalendarRange(feed *gtfs.Feed, today clock.Date) string {
	first, last := feed.GetCalendarRange()
	text := fmt.Sprintf("%s to %s", first, last)
	switch {
	case last.Before(today):
		return text + " (expired)"
	case first.After(today):
		return text + " (not started)"
	}
	return text
}

func printProblems(output io.Writer, problems []gtfs.Problem, problemCount int) {
	printFeedValue(output, "Problems", problemCount)
	for _, problem := range problems {
		fmt.Fprintf(output, "  %s\n", problem)
	}
	if omittedCount := problemCount - len(problems); omittedCount > 0 {
		fmt.Fprintf(output, "  and %d more, after the first %d of each file\n", omittedCount, gtfs.MaxProblemsPerFile)
	}
}
