package timetable

import (
	"slices"
	"time"

	"kinme.app/server/internal/clock"
)

// departureHorizonDays is how many days after the requested one ListDepartures continues into.
const departureHorizonDays = 14

// Departure is a run leaving the stop at a position in its trip. Real-time data may have cancelled it.
type Departure struct {
	Run      Run
	Position int
	// LastOfDay marks the line's last departure in this direction that is served on its service date.
	LastOfDay bool
	// expectedTime counts from the start of the requested date.
	expectedTime Seconds
	// index refers to the stop's scheduled departures.
	index int
}

// ListDepartures returns the first maxCount departures from stop that are expected at from or later,
// in order of expected time.
func (t *Timetable) ListDepartures(stop StopIndex, from time.Time, maxCount int, overlay *Overlay) []Departure {
	date := clock.DateOf(from)
	collector := departureCollector{
		timetable:  t,
		overlay:    overlay,
		scheduled:  t.Stops[stop].getDepartures(),
		startTime:  ToSeconds(from.Sub(date.Start())),
		maxCount:   maxCount,
		departures: make([]Departure, 0, maxCount+1),
	}
	for day := -int(t.LatestTime/Day) - 1; day <= departureHorizonDays; day++ {
		collector.addServiceDate(date.AddDays(day), Seconds(day)*Day)
	}
	for index := range collector.departures {
		collector.departures[index].LastOfDay = collector.isLastOfDay(collector.departures[index])
	}
	return collector.departures
}

// FindLastDepartureTime returns the scheduled time of the last departure from stop that is served on
// serviceDate.
func (t *Timetable) FindLastDepartureTime(stop StopIndex, serviceDate clock.Date, overlay *Overlay) (time.Time, bool) {
	for _, departure := range slices.Backward(t.Stops[stop].getDepartures()) {
		if t.isServed(departure, serviceDate, overlay) {
			return departure.time.On(serviceDate), true
		}
	}
	return time.Time{}, false
}

func (t *Timetable) isServed(departure scheduledDeparture, serviceDate clock.Date, overlay *Overlay) bool {
	return t.Services[departure.service].RunsOn(serviceDate) &&
		overlay.GetUpdate(Run{Trip: departure.trip, ServiceDate: serviceDate}).ServesStop(int(departure.position))
}

// departureCollector holds the state of one ListDepartures call.
type departureCollector struct {
	timetable  *Timetable
	overlay    *Overlay
	scheduled  []scheduledDeparture
	startTime  Seconds
	maxCount   int
	departures []Departure
}

func (c *departureCollector) addServiceDate(serviceDate clock.Date, dayStart Seconds) {
	minDelay, maxDelay := c.overlay.getDelayRange()
	first, _ := slices.BinarySearchFunc(c.scheduled, c.startTime-maxDelay-dayStart,
		func(departure scheduledDeparture, time Seconds) int { return int(departure.time - time) })
	for index := first; index < len(c.scheduled); index++ {
		scheduled := c.scheduled[index]
		if len(c.departures) == c.maxCount &&
			dayStart+scheduled.time+minDelay >= c.departures[c.maxCount-1].expectedTime {
			return
		}
		if !c.timetable.Services[scheduled.service].RunsOn(serviceDate) {
			continue
		}
		run, position := Run{Trip: scheduled.trip, ServiceDate: serviceDate}, int(scheduled.position)
		update := c.overlay.GetUpdate(run)
		expectedTime := dayStart + scheduled.time + update.GetStop(position).DepartureDelay
		if expectedTime >= c.startTime && !update.Hidden {
			c.insert(Departure{Run: run, Position: position, expectedTime: expectedTime, index: index})
		}
	}
}

func (c *departureCollector) insert(departure Departure) {
	index := len(c.departures)
	for index > 0 && c.departures[index-1].expectedTime > departure.expectedTime {
		index--
	}
	c.departures = slices.Insert(c.departures, index, departure)
	c.departures = c.departures[:min(len(c.departures), c.maxCount)]
}

func (c *departureCollector) isLastOfDay(departure Departure) bool {
	schedule, current, serviceDate := c.timetable, c.scheduled[departure.index], departure.Run.ServiceDate
	for _, later := range c.scheduled[departure.index+1:] {
		if later.heading.matches(current.heading) && later.trip != current.trip &&
			schedule.isServed(later, serviceDate, c.overlay) {
			return false
		}
	}
	return schedule.isServed(current, serviceDate, c.overlay)
}
