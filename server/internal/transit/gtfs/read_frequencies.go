package gtfs

import (
	"cmp"
	"fmt"
	"slices"
)

func (l *loader) readFrequencies(rows *table) {
	tripID, start, end := rows.findColumn("trip_id"), rows.findColumn("start_time"), rows.findColumn("end_time")
	headway, exactTimes := rows.findColumn("headway_secs"), rows.findColumn("exact_times")
	var templates []*Trip
	for rows.readRow() {
		rows.requireValues(tripID, start, end, headway)
		tripIndex := l.tripIDs.resolveID(rows, tripID)
		if tripIndex == None {
			continue
		}
		trip := &l.feed.Trips[tripIndex]
		templates = append(templates, trip)
		frequency := Frequency{
			Start:      rows.parseTime(start),
			End:        rows.parseTime(end),
			HeadwaySec: int32(rows.parseInteger(headway, MaxTimeSec)),
			ExactTimes: rows.parseInteger(exactTimes, 1) == 1,
		}
		switch {
		case !rows.isRowValid:
		case frequency.HeadwaySec == 0:
			rows.rejectValue(headway, "must be positive")
		case frequency.End <= frequency.Start:
			rows.rejectValue(end, "must be after start_time")
		case !insertFrequency(trip, frequency):
			rows.rejectValue(start, "starts a period that overlaps another of this trip_id")
		}
	}
	for _, trip := range templates {
		if len(trip.Frequencies) == 0 {
			// A template's own times are not those of any run.
			trip.StopTimes = nil
		}
	}
	if count := countExpandedStopTimes(l.feed.Trips); count > MaxLargeFileRowCount {
		rows.err = fmt.Errorf("%w: must expand to at most %d stop times, got %d",
			ErrLimitExceeded, MaxLargeFileRowCount, count)
	}
}

// insertFrequency keeps trip.Frequencies sorted. It returns false for an overlapping period.
func insertFrequency(trip *Trip, frequency Frequency) bool {
	index, _ := slices.BinarySearchFunc(trip.Frequencies, frequency, func(left, right Frequency) int {
		return cmp.Compare(left.Start, right.Start)
	})
	if (index > 0 && trip.Frequencies[index-1].End > frequency.Start) ||
		(index < len(trip.Frequencies) && trip.Frequencies[index].Start < frequency.End) {
		return false
	}
	trip.Frequencies = slices.Insert(trip.Frequencies, index, frequency)
	return true
}

func countExpandedStopTimes(trips []Trip) int {
	stopTimeCount := 0
	for _, trip := range trips {
		runCount := 0
		for _, frequency := range trip.Frequencies {
			runCount += int((frequency.End - frequency.Start + frequency.HeadwaySec - 1) / frequency.HeadwaySec)
		}
		stopTimeCount += max(runCount, 1) * len(trip.StopTimes)
	}
	return stopTimeCount
}
