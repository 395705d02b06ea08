// Package planner finds itineraries in a timetable with RAPTOR. The search only runs forward in
// time; a backward search is the same code on a mirrored network. docs/planner.md gives the rules.
package planner

import (
	"context"
	"sync"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// The limits of a search.
const (
	// MaxItineraryCount is the most itineraries that FindItineraries returns.
	MaxItineraryCount = 6
	// MaxRideCount is the most buses and trains that an itinerary boards.
	MaxRideCount = 8
	// HorizonDays is how far from the query's time a search looks. It includes a weekly service.
	HorizonDays = 8
)

type seconds = timetable.Seconds

// Planner is immutable and safe for concurrent use.
type Planner struct {
	timetable         *timetable.Timetable
	forward, backward *network
	// calendars is indexed by calendarIndex.
	calendars []calendar
	// unrestricted is the coverage of a search that is not limited to passes.
	unrestricted coverage
	workspaces   *sync.Pool
}

// New returns a planner for the scheduled times of schedule.
func New(schedule *timetable.Timetable) *Planner {
	patterns := make([]pattern, len(schedule.Patterns))
	for index, source := range schedule.Patterns {
		patterns[index] = newScheduledPattern(schedule, source)
	}
	return &Planner{
		timetable:    schedule,
		forward:      newNetwork(schedule, patterns, forward),
		backward:     newNetwork(schedule, patterns, backward),
		calendars:    listScheduledCalendars(schedule),
		unrestricted: newUnrestrictedCoverage(schedule),
		workspaces:   &sync.Pool{New: func() any { return newWorkspace(len(schedule.Nodes)) }},
	}
}

// FindItineraries returns up to MaxItineraryCount itineraries, earliest departure first, or latest
// arrival first with query.ArriveBy. The only error is that of ctx.
func (p *Planner) FindItineraries(ctx context.Context, query Query) ([]Itinerary, error) {
	request := p.newRequest(query)
	defer request.release()

	journeys, err := request.collectJourneys(ctx, request.listTerminalPairs(), request.listDirectJourneys())
	if err != nil {
		return nil, err
	}
	var itineraries []Itinerary
	for _, selected := range selectJourneys(journeys) {
		itineraries = append(itineraries, request.newItinerary(selected))
	}
	return itineraries, nil
}

// FindLastReturn returns the latest itinerary from query.To back to query.From that rides only runs
// of serviceDate, within query.Coverages and without a shuttle. It returns false if there is none,
// or if the way back is a walk, which is possible at any time.
func (p *Planner) FindLastReturn(query Query, serviceDate clock.Date) (Itinerary, bool) {
	request := p.newRequest(Query{
		From:      query.To,
		To:        query.From,
		Time:      (p.timetable.LatestTime + timetable.Day).On(serviceDate),
		ArriveBy:  true,
		Coverages: query.Coverages,
		onlyDate:  serviceDate,
	})
	defer request.release()

	if _, isWalkable := request.findDirectWalk(); isWalkable {
		return Itinerary{}, false
	}
	terminals := request.newWalkingTerminals()
	outcomes := request.findOutcomesOnce(terminals)
	if len(outcomes) == 0 {
		return Itinerary{}, false
	}
	return request.newItinerary(request.completeJourney(terminals, outcomes[len(outcomes)-1])), true
}

func (p *Planner) getNetwork(searchDirection direction) *network {
	if searchDirection == forward {
		return p.forward
	}
	return p.backward
}
