package bruteforce

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
)

// maxDelaySec bounds the delays, in both directions, that a ChangeSource may return.
const maxDelaySec = 2 * 60 * 60

// Run is a trip on one service date, with its expected times.
type Run struct {
	trip                gtfs.TripIndex
	serviceDate         clock.Date
	stops               []runStop
	firstTime, lastTime int64
	continuations       []*Run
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

// ListRuns returns the runs that may be under way from startTime to endTime. onlyDate, unless zero,
// limits them to one service date. getChange may be nil.
func (n *Network) ListRuns(startTime, endTime int64, onlyDate clock.Date, getChange ChangeSource) []*Run {
	var runs []*Run
	firstDate := clock.DateOf(time.Unix(startTime-gtfs.MaxTimeSec, 0))
	for date := firstDate; date.Start().Unix() <= endTime+maxDelaySec; date = date.AddDays(1) {
		if !onlyDate.IsZero() && date != onlyDate {
			continue
		}
		dateStart := date.Start().Unix()
		for index := range n.feed.Trips {
			trip := &n.feed.Trips[index]
			for _, offset := range listStartOffsets(trip) {
				firstTime := dateStart + offset + int64(trip.StopTimes[0].Arrival)
				lastTime := dateStart + offset + int64(trip.StopTimes[len(trip.StopTimes)-1].Departure)
				if lastTime+maxDelaySec >= startTime && firstTime-maxDelaySec <= endTime &&
					n.feed.Services[trip.Service].RunsOn(date) {
					runs = append(runs, n.newRun(gtfs.TripIndex(index), date, dateStart+offset, getChange))
				}
			}
		}
	}
	n.linkContinuations(runs)
	return runs
}

var noOffset = []int64{0}

func listStartOffsets(trip *gtfs.Trip) []int64 {
	if len(trip.Frequencies) == 0 {
		return noOffset
	}
	var offsets []int64
	for _, frequency := range trip.Frequencies {
		for start := frequency.Start; start < frequency.End; start += frequency.HeadwaySec {
			offsets = append(offsets, int64(start-trip.StopTimes[0].Departure))
		}
	}
	return offsets
}

func (n *Network) newRun(trip gtfs.TripIndex, date clock.Date, baseTime int64, getChange ChangeSource) *Run {
	source := &n.feed.Trips[trip]
	run := &Run{trip: trip, serviceDate: date, stops: make([]runStop, len(source.StopTimes)), firstTime: Unreachable}
	for position, stopTime := range source.StopTimes {
		var change Change
		if getChange != nil && len(source.Frequencies) == 0 {
			change = getChange(source.ID, date, position)
		}
		stop := runStop{
			stop:      stopTime.Stop,
			isServed:  !change.IsUnserved,
			canBoard:  !change.IsUnserved && stopTime.Pickup != gtfs.StopRuleUnavailable,
			canAlight: !change.IsUnserved && stopTime.DropOff != gtfs.StopRuleUnavailable,
			arrival:   baseTime + int64(stopTime.Arrival) + change.ArrivalDelaySec,
			departure: baseTime + int64(stopTime.Departure) + change.DepartureDelaySec,
		}
		run.stops[position] = stop
		run.firstTime, run.lastTime = min(run.firstTime, stop.arrival), max(run.lastTime, stop.departure)
	}
	return run
}

func (n *Network) linkContinuations(runs []*Run) {
	runsByTrip := map[gtfs.TripIndex][]*Run{}
	for _, run := range runs {
		runsByTrip[run.trip] = append(runsByTrip[run.trip], run)
	}
	for _, rule := range n.feed.Transfers {
		if rule.Type != gtfs.TransferInSeat {
			continue
		}
		for _, from := range runsByTrip[rule.FromTrip] {
			for _, to := range runsByTrip[rule.ToTrip] {
				if n.isSameVehicle(from, to) {
					from.continuations = append(from.continuations, to)
				}
			}
		}
	}
}

func (n *Network) isSameVehicle(from, to *Run) bool {
	last, expectedDate := len(from.stops)-1, from.serviceDate
	if n.feed.Trips[to.trip].StopTimes[0].Departure < n.feed.Trips[from.trip].StopTimes[last].Arrival {
		expectedDate = expectedDate.AddDays(1)
	}
	return to.serviceDate == expectedDate && from.stops[last].isServed && to.stops[0].isServed &&
		to.stops[0].departure >= from.stops[last].arrival
}
