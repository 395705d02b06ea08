package planner

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/timetable"
)

// listDirectJourneys returns the walk and the shuttle ride from origin to destination, where possible.
func (r *request) listDirectJourneys() []*journey {
	var journeys []*journey
	if walk, found := r.findDirectWalk(); found {
		journeys = append(journeys, walk)
	}
	if shuttle, found := r.findDirectShuttle(); found {
		journeys = append(journeys, shuttle)
	}
	return journeys
}

func (r *request) findDirectWalk() (*journey, bool) {
	walk := geo.EstimateWalk(r.query.From.Position, r.query.To.Position)
	if walk.DistanceMeters > timetable.MaxPlaceWalkMeters {
		return nil, false
	}
	return &journey{startTime: r.startTime, endTime: r.startTime + roundUpToMinute(walk.Duration)}, true
}

func (r *request) findDirectShuttle() (*journey, bool) {
	from, to := r.query.From, r.query.To
	if !r.isInShuttleZone(from) || !r.isInShuttleZone(to) || !isLongWalk(from.Position, to.Position) {
		return nil, false
	}
	shuttle := terminal{shuttle: r.newShuttleRules(0, 0)}
	drive := access{duration: roundUpToMinute(geo.EstimateDrive(from.Position, to.Position).Duration)}
	endTime := shuttle.traverse(drive, r.direction, r.startTime)
	return &journey{startTime: endTime - drive.duration, endTime: endTime, usesShuttle: true}, endTime < r.horizon
}
