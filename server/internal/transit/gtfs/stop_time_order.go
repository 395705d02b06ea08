package gtfs

import (
	"cmp"
	"fmt"
	"slices"
)

// maxMidnightGapSec is the longest gap across which a smaller time is read as the next day's, as in
// 23:50 followed by 00:10. Spreadsheets rewrite 24:10 that way.
const maxMidnightGapSec = 6 * secondsPerHour

// orderStopTimes sorts a trip's stop times in place and removes the inconsistent ones. The first
// and last of the result have times; others may still be blank.
func (l *loader) orderStopTimes(stopTimes []StopTime) []StopTime {
	if isOrdered(stopTimes) {
		return stopTimes
	}
	slices.SortStableFunc(stopTimes, func(left, right StopTime) int { return cmp.Compare(left.Sequence, right.Sequence) })
	return l.trimBlankTimes(l.removeDecreasingTimes(l.removeDuplicateSequences(stopTimes)))
}

// isOrdered reports whether sequences increase, and times are all present and never decrease.
func isOrdered(stopTimes []StopTime) bool {
	var previousTime int32
	for index := range stopTimes {
		stopTime := &stopTimes[index]
		if stopTime.Arrival < previousTime || stopTime.Departure < stopTime.Arrival ||
			(index > 0 && stopTime.Sequence <= stopTimes[index-1].Sequence) {
			return false
		}
		previousTime = stopTime.Departure
	}
	return true
}

func (l *loader) removeDuplicateSequences(stopTimes []StopTime) []StopTime {
	kept := stopTimes[:0]
	for _, stopTime := range stopTimes {
		if len(kept) > 0 && stopTime.Sequence == kept[len(kept)-1].Sequence {
			l.reportStopTime(stopTime, "stop_sequence", fmt.Sprint(stopTime.Sequence), "is a duplicate for this trip_id")
			continue
		}
		kept = append(kept, stopTime)
	}
	return kept
}

// removeDecreasingTimes removes both rows of a decreasing pair, because either may hold the mistake.
func (l *loader) removeDecreasingTimes(stopTimes []StopTime) []StopTime {
	kept := stopTimes[:0]
	for _, stopTime := range stopTimes {
		if stopTime.Arrival == None {
			kept = append(kept, stopTime)
			continue
		}
		var previous StopTime
		previousIndex := findLastTimeIndex(kept)
		if previousIndex != None {
			previous = kept[previousIndex]
		}
		stopTime.Arrival = unwrapMidnight(stopTime.Arrival, previous.Departure)
		stopTime.Departure = unwrapMidnight(stopTime.Departure, stopTime.Arrival)
		switch {
		case stopTime.Departure < stopTime.Arrival:
			l.reportStopTime(stopTime, "departure_time", FormatTime(stopTime.Departure), "must not be before arrival_time")
		case stopTime.Arrival < previous.Departure:
			message := fmt.Sprintf("is before departure_time %s in row %d, so both rows are left out",
				FormatTime(previous.Departure), previous.Row)
			l.reportStopTime(stopTime, "arrival_time", FormatTime(stopTime.Arrival), message)
			kept = slices.Delete(kept, previousIndex, previousIndex+1)
		default:
			kept = append(kept, stopTime)
		}
	}
	return kept
}

func unwrapMidnight(seconds, previousSeconds int32) int32 {
	nextDaySeconds := seconds + secondsPerDay
	if gap := nextDaySeconds - previousSeconds; gap >= 0 && gap <= maxMidnightGapSec && nextDaySeconds <= MaxTimeSec {
		return nextDaySeconds
	}
	return seconds
}

// findLastTimeIndex returns the index of the last stop time that is not blank, or None.
func findLastTimeIndex(stopTimes []StopTime) int {
	for index, stopTime := range slices.Backward(stopTimes) {
		if stopTime.Arrival != None {
			return index
		}
	}
	return None
}

func (l *loader) trimBlankTimes(stopTimes []StopTime) []StopTime {
	end := findLastTimeIndex(stopTimes) + 1
	start := max(0, slices.IndexFunc(stopTimes, func(stopTime StopTime) bool { return stopTime.Arrival != None }))
	for _, stopTime := range slices.Concat(stopTimes[:start], stopTimes[end:]) {
		l.reportStopTime(stopTime, "arrival_time", "", "is required at the first and last stop of a trip")
	}
	return stopTimes[start:end]
}

func (l *loader) reportStopTime(stopTime StopTime, field, value, message string) {
	l.problems.add(Problem{File: stopTimesFile, Row: int(stopTime.Row), Field: field, Value: value, Message: message})
}
