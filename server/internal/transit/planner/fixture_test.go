package planner_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

type fixture struct {
	timetable *timetable.Timetable
	planner   *planner.Planner
}

func newFixture(t *testing.T, text string) *fixture {
	t.Helper()
	merged := texttimetable.New(t, text)
	return &fixture{timetable: merged, planner: planner.New(merged)}
}

func (f *fixture) applyUpdates(updates texttimetable.Updates) {
	f.planner = f.planner.WithOverlay(texttimetable.NewOverlay(f.timetable, updates))
}

// parseQuery parses "A to C at 10:00" or "A to C by 17:00". An id that is not a stop's is a position.
func (f *fixture) parseQuery(t *testing.T, text string) planner.Query {
	t.Helper()
	words := strings.SplitN(text, " ", 5)
	return planner.Query{
		From:     f.getEndpoint(words[0]),
		To:       f.getEndpoint(words[2]),
		ArriveBy: words[3] == "by",
		Time:     texttimetable.ParseTime(t, words[4]),
	}
}

func (f *fixture) getEndpoint(id string) planner.Endpoint {
	if stop, found := f.timetable.FindStop(timetable.FormatID(texttimetable.FeedID, id)); found {
		return newStopEndpoint(f.timetable.Stops[stop])
	}
	return planner.Endpoint{Position: texttimetable.GetPosition(id)}
}

func newStopEndpoint(stop timetable.Stop) planner.Endpoint {
	return planner.Endpoint{Position: stop.Position, ChildStops: stop.ChildStops}
}

func (f *fixture) findItineraries(t *testing.T, query planner.Query) []planner.Itinerary {
	t.Helper()
	itineraries, err := f.planner.FindItineraries(t.Context(), query)
	assert.NoError(t, err)
	return itineraries
}

// planJourney returns one line for each itinerary of the query in text.
func (f *fixture) planJourney(t *testing.T, text string) []string {
	t.Helper()
	return f.planQuery(t, f.parseQuery(t, text))
}

func (f *fixture) planQuery(t *testing.T, query planner.Query) []string {
	t.Helper()
	var lines []string
	for _, itinerary := range f.findItineraries(t, query) {
		lines = append(lines, f.formatItinerary(itinerary))
	}
	return lines
}

// formatItinerary returns a line such as "09:55 * -walk- A -T1- B =T2= C 10:40", where * is an
// endpoint's own position and = is a ride that the passenger stays on board for.
func (f *fixture) formatItinerary(itinerary planner.Itinerary) string {
	words := []string{texttimetable.FormatTime(itinerary.Depart), f.formatWaypoint(itinerary.Legs[0].From)}
	for _, leg := range itinerary.Legs {
		label, delimiter := string(leg.Mode), "-"
		if leg.Ride != nil {
			label = getGTFSID(f.timetable.Trips[leg.Ride.Run.Trip].ID)
			if leg.Ride.StaysOnBoard {
				delimiter = "="
			}
		}
		words = append(words, delimiter+label+delimiter, f.formatWaypoint(leg.To))
	}
	return strings.Join(append(words, texttimetable.FormatTime(itinerary.Arrive)), " ")
}

func (f *fixture) formatWaypoint(waypoint planner.Waypoint) string {
	if waypoint.ChildStop == planner.NoChildStop {
		return "*"
	}
	return getGTFSID(f.timetable.ChildStops[waypoint.ChildStop].ID)
}

func getGTFSID(id string) string {
	_, gtfsID, _ := strings.Cut(id, ":")
	return gtfsID
}

// assertFirst checks the start of a result, which for a daily service goes on into the next days.
func assertFirst(t *testing.T, actual []string, expected ...string) {
	t.Helper()
	assert.Equal(t, actual[:min(len(actual), len(expected))], expected)
}
