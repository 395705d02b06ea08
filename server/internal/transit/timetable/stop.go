package timetable

import (
	"slices"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
)

const maxSameNameMeters = 200

// Stop is the child stops of one parent station, or those with one name within 200 m, in any feed.
type Stop struct {
	Location
	ChildStops []ChildStopIndex
	// Modes is sorted, and is empty if no trip serves the stop.
	Modes         []routing.Mode
	getDepartures func() []scheduledDeparture
}

// FindStop returns the stop that has a child stop or parent station with the id.
func (t *Timetable) FindStop(id string) (StopIndex, bool) {
	index, found := t.stopByID[id]
	return index, found
}

func (t *Timetable) groupChildStops() {
	t.stopByID = make(map[string]StopIndex, len(t.ChildStops))
	groups := t.listChildStopGroups()
	t.Stops = make([]Stop, 0, len(groups))
	for _, group := range groups {
		stop := StopIndex(len(t.Stops))
		for _, index := range group {
			childStop := &t.ChildStops[index]
			childStop.Stop = stop
			t.stopByID[childStop.ID] = stop
			if childStop.Parent != nil {
				t.stopByID[childStop.Parent.ID] = stop
			}
		}
		t.Stops = append(t.Stops, Stop{Location: t.getGroupLocation(group), ChildStops: group})
	}
	for _, variant := range t.Variants {
		mode := t.Routes[variant.Route].Mode
		for _, tripStop := range variant.Stops {
			stop := &t.Stops[t.ChildStops[tripStop.ChildStop].Stop]
			if index, found := slices.BinarySearch(stop.Modes, mode); !found {
				stop.Modes = slices.Insert(stop.Modes, index, mode)
			}
		}
	}
}

// listChildStopGroups returns the connected components of "same parent, or same name and near".
func (t *Timetable) listChildStopGroups() [][]ChildStopIndex {
	byParentID, byName := map[string][]ChildStopIndex{}, map[string][]ChildStopIndex{}
	for index, childStop := range t.ChildStops {
		byName[childStop.Name.Ja] = append(byName[childStop.Name.Ja], ChildStopIndex(index))
		if childStop.Parent != nil {
			byParentID[childStop.Parent.ID] = append(byParentID[childStop.Parent.ID], ChildStopIndex(index))
		}
	}

	isGrouped := make([]bool, len(t.ChildStops))
	var appendComponent func(group []ChildStopIndex, index ChildStopIndex) []ChildStopIndex
	appendComponent = func(group []ChildStopIndex, index ChildStopIndex) []ChildStopIndex {
		if isGrouped[index] {
			return group
		}
		isGrouped[index] = true
		group = append(group, index)
		childStop := &t.ChildStops[index]
		if childStop.Parent != nil {
			for _, sibling := range byParentID[childStop.Parent.ID] {
				group = appendComponent(group, sibling)
			}
		}
		for _, other := range byName[childStop.Name.Ja] {
			if !isGrouped[other] && childStop.Position.DistanceMeters(t.ChildStops[other].Position) <= maxSameNameMeters {
				group = appendComponent(group, other)
			}
		}
		return group
	}

	var groups [][]ChildStopIndex
	for index := range t.ChildStops {
		if group := appendComponent(nil, ChildStopIndex(index)); len(group) > 0 {
			groups = append(groups, group)
		}
	}
	return groups
}

// getGroupLocation returns the group's parent station, or else its first child stop at the centroid.
func (t *Timetable) getGroupLocation(group []ChildStopIndex) Location {
	var sum geo.Point
	for _, index := range group {
		childStop := &t.ChildStops[index]
		if childStop.Parent != nil {
			return *childStop.Parent
		}
		sum.Lat += childStop.Position.Lat
		sum.Lng += childStop.Position.Lng
	}
	location := t.ChildStops[group[0]].Location
	location.Position = geo.Point{Lat: sum.Lat / float64(len(group)), Lng: sum.Lng / float64(len(group))}
	return location
}
