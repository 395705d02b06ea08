package bruteforce

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
)

// maxDelaySec bounds the delays, in both directions, that a ChangeSource may return.
const maxDelaySec = 2 * 60 * 60

// run is a trip on one service date, with its expected times.
type run struct {
	trip                gtfs.TripIndex
	serviceDate         clock.Date
	stops               []runStop
	firstTime, lastTime int64
}

type runStop struct {
	stop                          gtfs.StopIndex
	isServed, canBoard, canAlight bool
	arrival, departure            int64
}

// Change is the real-time data of one stop of a run.
type Change struct {
	ArrivalDelaySec, DepartureDelaySec int64
	IsUnserved                         bool
}

// ChangeSource returns the change at a position of a trip without frequencies.
type ChangeSource func(tripID string, serviceDate clock.Date, position int) Change

// listRuns returns the runs under way from startTime to endTime, of onlyDate unless it is zero.
func (n *Network) listRuns(startTime, endTime int64, onlyDate clock.Date) []*run {
	var runs []*run
	firstDate := clock.DateOf(time.Unix(startTime-n.latestTimeSec-maxDelaySec, 0))
	for date := firstDate; date.Start().Unix() <= endTime+maxDelaySec; date = date.AddDays(1) {
		if !onlyDate.IsZero() && date != onlyDate {
			continue
		}
		for _, run := range n.getRunsOn(date) {
			if run.lastTime >= startTime && run.firstTime <= endTime {
				runs = append(runs, run)
			}
		}
	}
	return runs
}

func (n *Network) getRunsOn(date clock.Date) []*run {
	runs, found := n.runsByDate[date]
	if found {
		return runs
	}
	for index, trip := range n.feed.Trips {
		if n.feed.Services[trip.Service].RunsOn(date) {
			for _, offset := range listStartOffsets(&trip) {
				runs = append(runs, n.newRun(gtfs.TripIndex(index), date, date.Start().Unix()+offset))
			}
		}
	}
	n.runsByDate[date] = runs
	return runs
}

func listStartOffsets(trip *gtfs.Trip) []int64 {
	if len(trip.Frequencies) == 0 {
		return []int64{0}
	}
	var offsets []int64
	for _, frequency := range trip.Frequencies {
		for start := frequency.Start; start < frequency.End; start += frequency.HeadwaySec {
			offsets = append(offsets, int64(start-trip.StopTimes[0].Departure))
		}
	}
	return offsets
}

func (n *Network) newRun(trip gtfs.TripIndex, date clock.Date, baseTime int64) *run {
	source := &n.feed.Trips[trip]
	tripRun := &run{trip: trip, serviceDate: date, stops: make([]runStop, len(source.StopTimes)), firstTime: Unreachable}
	for position, stopTime := range source.StopTimes {
		var change Change
		if n.getChange != nil && len(source.Frequencies) == 0 {
			change = n.getChange(source.ID, date, position)
		}
		stop := runStop{
			stop:      stopTime.Stop,
			isServed:  !change.IsUnserved,
			canBoard:  !change.IsUnserved && stopTime.Pickup != gtfs.StopRuleUnavailable,
			canAlight: !change.IsUnserved && stopTime.DropOff != gtfs.StopRuleUnavailable,
			arrival:   baseTime + int64(stopTime.Arrival) + change.ArrivalDelaySec,
			departure: baseTime + int64(stopTime.Departure) + change.DepartureDelaySec,
		}
		tripRun.stops[position] = stop
		tripRun.firstTime, tripRun.lastTime = min(tripRun.firstTime, stop.arrival), max(tripRun.lastTime, stop.departure)
	}
	return tripRun
}

func (n *Network) isSameVehicle(from, to *run) bool {
	last, expectedDate := len(from.stops)-1, from.serviceDate
	if n.feed.Trips[to.trip].StopTimes[0].Departure < n.feed.Trips[from.trip].StopTimes[last].Arrival {
		expectedDate = expectedDate.AddDays(1)
	}
	return to.serviceDate == expectedDate && from.stops[last].isServed && to.stops[0].isServed &&
		to.stops[0].departure >= from.stops[last].arrival
}
