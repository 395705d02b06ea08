package timetable

import (
	"slices"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
)

// Trip is one scheduled journey of a vehicle. A GTFS trip with frequencies becomes one Trip for each
// start time; they are adjacent in Timetable.Trips and share their ID.
type Trip struct {
	// ID is made by FormatID.
	ID      string
	Variant VariantIndex
	Service ServiceIndex
	Pattern PatternIndex
	// Times has one element for each of the variant's stops. Its index is called a position.
	Times []StopTime
}

// StopTime is when a trip is at a stop, counted from the start of its service date.
type StopTime struct {
	Arrival, Departure Seconds
}

// Run is a trip on one service date.
type Run struct {
	Trip        TripIndex
	ServiceDate clock.Date
}

// FindTrips returns the trips with the id: none, one, or several for a trip with frequencies.
func (t *Timetable) FindTrips(id string) []TripIndex {
	first, found := t.firstTripByID[id]
	if !found {
		return nil
	}
	var trips []TripIndex
	for index := first; int(index) < len(t.Trips) && t.Trips[index].ID == id; index++ {
		trips = append(trips, index)
	}
	return trips
}

// GetVariant returns the route and stops of trip.
func (t *Timetable) GetVariant(trip TripIndex) *Variant {
	return &t.Variants[t.Trips[trip].Variant]
}

// GetRoute returns the route of trip.
func (t *Timetable) GetRoute(trip TripIndex) *Route {
	return &t.Routes[t.GetVariant(trip).Route]
}

// IsScheduled reports whether the calendar has run's trip on its service date.
func (t *Timetable) IsScheduled(run Run) bool {
	return t.Services[t.Trips[run.Trip].Service].RunsOn(run.ServiceDate)
}

func (t *Timetable) indexTrips() {
	t.firstTripByID = make(map[string]TripIndex, len(t.Trips))
	for index, trip := range slices.Backward(t.Trips) {
		t.firstTripByID[trip.ID] = TripIndex(index)
	}
}

func (c *feedCompiler) addTrips() {
	c.variantByKey = map[string]VariantIndex{}
	c.Trips = make([]Trip, 0, len(c.source.Trips))
	for index := range c.source.Trips {
		source := &c.source.Trips[index]
		c.firstTripBySource = append(c.firstTripBySource, TripIndex(len(c.Trips)))
		if len(source.Frequencies) == 0 {
			c.addTrip(source, c.internVariant(source, false), 0)
		}
		for _, frequency := range source.Frequencies {
			variant := c.internVariant(source, !frequency.ExactTimes)
			for start := int(frequency.Start); start < int(frequency.End); start += int(frequency.HeadwaySec) {
				c.addTrip(source, variant, int32(start)-source.StopTimes[0].Departure)
			}
		}
	}
}

func (c *feedCompiler) addTrip(source *gtfs.Trip, variant VariantIndex, offsetSec int32) {
	times := make([]StopTime, len(source.StopTimes))
	for position, stopTime := range source.StopTimes {
		times[position] = StopTime{
			Arrival:   Seconds(stopTime.Arrival + offsetSec),
			Departure: Seconds(stopTime.Departure + offsetSec),
		}
	}
	c.LatestTime = max(c.LatestTime, times[len(times)-1].Departure)
	c.Trips = append(c.Trips, Trip{
		ID:      FormatID(c.feedID, source.ID),
		Variant: variant,
		Service: ServiceIndex(source.Service),
		Times:   times,
	})
}
