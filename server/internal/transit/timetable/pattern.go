package timetable

import (
	"cmp"
	"slices"
)

// Pattern is trips of one route with the same stops, of which none overtakes another, even from one
// service date to the next. A trip that has a Continuation is alone in its pattern.
type Pattern struct {
	Stops []PatternStop
	// Trips is in order of time at every stop.
	Trips []TripIndex
}

// PatternStop is one stop of a pattern.
type PatternStop struct {
	Node                NodeIndex
	CanBoard, CanAlight bool
}

func (t *Timetable) buildPatterns() {
	isNamedByRule := t.getSelectorsNamedByRules()
	t.Nodes = make([]Node, 0, len(t.ChildStops))
	for _, trips := range t.groupInterchangeableTrips() {
		variant := t.GetVariant(trips[0])
		stops := make([]PatternStop, len(variant.Stops))
		for position, stop := range variant.Stops {
			node := t.internNode(stop.ChildStop, trips[0], isNamedByRule)
			stops[position] = PatternStop{Node: node, CanBoard: stop.CanBoard, CanAlight: stop.CanAlight}
		}
		for _, orderedTrips := range t.splitOvertakingTrips(trips) {
			for _, trip := range orderedTrips {
				t.Trips[trip].Pattern = PatternIndex(len(t.Patterns))
			}
			t.Patterns = append(t.Patterns, Pattern{Stops: stops, Trips: orderedTrips})
		}
	}
}

// groupInterchangeableTrips groups the trips that differ, for a search, only in times and dates.
func (t *Timetable) groupInterchangeableTrips() [][]TripIndex {
	type groupKey struct {
		variant VariantIndex
		tripID  string
	}
	canonicalVariants, isNamedByTransfer := t.listCanonicalVariants(), t.getTripIDsNamedByTransfers()
	var groups [][]TripIndex
	groupByKey := map[groupKey]int{}
	for index, trip := range t.Trips {
		key := groupKey{variant: canonicalVariants[trip.Variant]}
		if isNamedByTransfer[trip.ID] {
			key.tripID = trip.ID
		}
		group, found := groupByKey[key]
		if !found {
			group = len(groups)
			groupByKey[key] = group
			groups = append(groups, nil)
		}
		groups[group] = append(groups[group], TripIndex(index))
	}
	return groups
}

// listCanonicalVariants maps each variant to the first one with its route, stops and boarding rules.
func (t *Timetable) listCanonicalVariants() []VariantIndex {
	canonical := make([]VariantIndex, len(t.Variants))
	firstByKey := map[string]VariantIndex{}
	var key []byte
	for index, variant := range t.Variants {
		key = appendKey(key[:0], int32(variant.Route))
		for _, stop := range variant.Stops {
			key = append(appendKey(key, int32(stop.ChildStop)), toByte(stop.CanBoard), toByte(stop.CanAlight))
		}
		if _, found := firstByKey[string(key)]; !found {
			firstByKey[string(key)] = VariantIndex(index)
		}
		canonical[index] = firstByKey[string(key)]
	}
	return canonical
}

// splitOvertakingTrips sorts trips, and puts each in the first list where it keeps the order.
func (t *Timetable) splitOvertakingTrips(trips []TripIndex) [][]TripIndex {
	slices.SortFunc(trips, func(left, right TripIndex) int {
		return cmp.Or(
			slices.CompareFunc(t.Trips[left].Times, t.Trips[right].Times, compareDepartures),
			cmp.Compare(left, right),
		)
	})
	var lists [][]TripIndex
	for _, trip := range trips {
		index := slices.IndexFunc(lists, func(list []TripIndex) bool {
			return t.isNeverLater(list[len(list)-1], trip, 0) && t.isNeverLater(trip, list[0], Day)
		})
		if index < 0 {
			lists = append(lists, []TripIndex{trip})
		} else {
			lists[index] = append(lists[index], trip)
		}
	}
	return lists
}

func compareDepartures(left, right StopTime) int { return cmp.Compare(left.Departure, right.Departure) }

// isNeverLater reports whether trip is at no stop later than other is when shifted by otherOffset.
func (t *Timetable) isNeverLater(trip, other TripIndex, otherOffset Seconds) bool {
	otherTimes := t.Trips[other].Times
	for position, stopTime := range t.Trips[trip].Times {
		otherTime := otherTimes[position]
		if stopTime.Arrival > otherTime.Arrival+otherOffset || stopTime.Departure > otherTime.Departure+otherOffset {
			return false
		}
	}
	return true
}
