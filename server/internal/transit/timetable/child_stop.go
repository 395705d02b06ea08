package timetable

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/transit/gtfs"
)

// Location is the identity that stops, child stops and parent stations have in common.
type Location struct {
	// ID is made by FormatID.
	ID   string
	Name locale.Text
	// Reading is the name in kana, or empty.
	Reading  string
	Position geo.Point
}

// ChildStop is a platform or bus stand: a GTFS stop that is not a station.
type ChildStop struct {
	Location
	Platform string
	// Parent is the parent station, or nil.
	Parent *Location
	Feed   FeedIndex
	// SourceIndex is the stop's index in its gtfs.Feed.
	SourceIndex gtfs.StopIndex
	Stop        StopIndex
	// Nodes is empty if no trip serves the child stop.
	Nodes []NodeIndex
}

func (c *feedCompiler) addChildStops() {
	c.childStopsBySource = make([][]ChildStopIndex, len(c.source.Stops))
	c.ChildStops = make([]ChildStop, 0, len(c.source.Stops))
	for sourceIndex, stop := range c.source.Stops {
		if stop.IsStation {
			continue
		}
		index := ChildStopIndex(len(c.ChildStops))
		childStop := ChildStop{
			Location:    c.newLocation(stop),
			Platform:    stop.Platform,
			SourceIndex: gtfs.StopIndex(sourceIndex),
		}
		c.childStopsBySource[sourceIndex] = []ChildStopIndex{index}
		if stop.Parent != gtfs.None {
			childStop.Parent = new(c.newLocation(c.source.Stops[stop.Parent]))
			c.childStopsBySource[stop.Parent] = append(c.childStopsBySource[stop.Parent], index)
		}
		c.ChildStops = append(c.ChildStops, childStop)
	}
}

func (c *feedCompiler) newLocation(stop gtfs.Stop) Location {
	return Location{ID: FormatID(c.feedID, stop.ID), Name: stop.Name, Reading: stop.Reading, Position: stop.Position}
}
