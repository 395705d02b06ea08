package planner_test

import (
	"slices"
	"testing"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/bruteforce"
	"kinme.app/server/test/texttimetable"
)

const horizonSec = planner.HorizonDays * int64(timetable.Day)

// reference checks the planner's answers on one feed against the brute-force search.
type reference struct {
	fixture
	feed           *gtfs.Feed
	sourceTripByID map[string]gtfs.TripIndex
	network        *bruteforce.Network
	overlay        *timetable.Overlay
	getChange      bruteforce.ChangeSource
}

func newReference(feed *gtfs.Feed) *reference {
	merged := timetable.New(timetable.NewFeed(texttimetable.FeedID, feed))
	r := &reference{fixture: fixture{merged, planner.New(merged)}, feed: feed, network: bruteforce.NewNetwork(feed)}
	r.sourceTripByID = map[string]gtfs.TripIndex{}
	for index, trip := range feed.Trips {
		r.sourceTripByID[trip.ID] = gtfs.TripIndex(index)
	}
	return r
}

func (r *reference) setOverlay(overlay *timetable.Overlay) {
	r.overlay, r.planner = overlay, r.planner.WithOverlay(overlay)
	r.getChange = func(tripID string, serviceDate clock.Date, position int) bruteforce.Change {
		trip := texttimetable.GetRun(r.timetable, tripID).Trip
		update := overlay.GetUpdate(timetable.Run{Trip: trip, ServiceDate: serviceDate})
		return bruteforce.Change{
			ArrivalDelaySec:   int64(update.GetStop(position).ArrivalDelay),
			DepartureDelaySec: int64(update.GetStop(position).DepartureDelay),
			IsUnserved:        !update.ServesStop(position),
		}
	}
}

func (r *reference) newSearch(query planner.Query, startTime, endTime int64, onlyDate clock.Date) bruteforce.Query {
	return bruteforce.Query{
		Runs:      r.network.ListRuns(startTime, endTime, onlyDate, r.getChange),
		AccessSec: r.listWalkSec(query.From),
		EgressSec: r.listWalkSec(query.To),
		Coverages: query.Coverages,
	}
}

func (r *reference) listWalkSec(endpoint planner.Endpoint) map[gtfs.StopIndex]int64 {
	if len(endpoint.ChildStops) == 0 {
		return r.network.ListWalkSec([]geo.Point{endpoint.Position}, 1500)
	}
	var positions []geo.Point
	for _, childStop := range endpoint.ChildStops {
		positions = append(positions, r.timetable.ChildStops[childStop].Position)
	}
	return r.network.ListWalkSec(positions, 400)
}

func (r *reference) findArrivalTime(search bruteforce.Query, startTime, endTime int64, maxRideCount int) int64 {
	return r.network.FindArrivalTimes(search, startTime, endTime, maxRideCount)[maxRideCount]
}

// checkQuery checks that no journey beats the best itinerary, and that each one is feasible and
// optimal. It returns the number of itineraries.
func (r *reference) checkQuery(t *testing.T, query planner.Query) int {
	t.Helper()
	itineraries := r.findItineraries(t, query)

	// A better journey would lie between startTime and endTime.
	startTime, endTime := query.Time.Unix(), query.Time.Unix()+horizonSec-1
	if query.ArriveBy {
		startTime, endTime = query.Time.Unix()-horizonSec+1, query.Time.Unix()
	}
	for _, itinerary := range itineraries {
		if query.ArriveBy && itinerary.Arrive.After(query.Time) || !query.ArriveBy && itinerary.Depart.Before(query.Time) {
			t.Errorf("%s is on the wrong side of the time of query %+v", r.formatItinerary(itinerary), query)
		}
		if query.ArriveBy {
			startTime = max(startTime, itinerary.Depart.Unix()+1)
		} else {
			endTime = min(endTime, itinerary.Arrive.Unix()-1)
		}
	}
	firstTime, lastTime := startTime, endTime
	for _, itinerary := range itineraries {
		firstTime, lastTime = min(firstTime, itinerary.Depart.Unix()), max(lastTime, itinerary.Arrive.Unix())
	}

	search := r.newSearch(query, firstTime, lastTime, clock.Date{})
	if r.findArrivalTime(search, startTime, endTime, planner.MaxRideCount) != bruteforce.Unreachable {
		t.Errorf("query %+v has a better journey than %q", query, r.planQuery(t, query))
	}
	for _, itinerary := range itineraries {
		r.checkItinerary(t, query, search, itinerary)
	}
	if !query.ArriveBy && !isWalkable(query) {
		r.checkNoDirectRideIsSkipped(t, search, itineraries)
	}
	return len(itineraries)
}

// checkItinerary checks that no journey is at least as good in departure, arrival and transfers and
// better in one of them.
func (r *reference) checkItinerary(t *testing.T, query planner.Query, search bruteforce.Query, actual planner.Itinerary) {
	t.Helper()
	if len(actual.Legs) == 1 && actual.Legs[0].Ride == nil {
		return
	}
	if err := r.validateLegs(query, search, actual); err != nil {
		t.Errorf("%s: %v", r.formatItinerary(actual), err)
	}
	departureTime, arrivalTime, rideCount := actual.Depart.Unix(), actual.Arrive.Unix(), actual.TransferCount+1
	expected := r.network.FindArrivalTimes(search, departureTime, arrivalTime, rideCount)
	if expected[rideCount] != arrivalTime || expected[rideCount-1] != bruteforce.Unreachable {
		t.Errorf("%s arrives at %d, expected arrivals by ride count %v", r.formatItinerary(actual), arrivalTime, expected)
	}
	if r.findArrivalTime(search, departureTime+1, arrivalTime, rideCount) != bruteforce.Unreachable {
		t.Errorf("%s could depart later", r.formatItinerary(actual))
	}
}

// checkNoDirectRideIsSkipped relies on no filter removing a single ride that nothing overtakes.
func (r *reference) checkNoDirectRideIsSkipped(t *testing.T, search bruteforce.Query, actual []planner.Itinerary) {
	t.Helper()
	for index := 1; index < len(actual)-1; index++ {
		startTime, endTime := actual[index-1].Depart.Unix()+60, actual[index].Arrive.Unix()
		arrivalTimes := r.network.FindArrivalTimes(search, startTime, endTime, 1)
		if arrivalTimes[1] == bruteforce.Unreachable ||
			r.findArrivalTime(search, actual[index].Depart.Unix(), arrivalTimes[1], 1) != bruteforce.Unreachable {
			continue
		}
		isListed := slices.ContainsFunc(actual, func(i planner.Itinerary) bool { return i.Arrive.Unix() == arrivalTimes[1] })
		if !isListed && r.findArrivalTime(search, startTime, endTime, planner.MaxRideCount) == arrivalTimes[1] {
			t.Errorf("a direct ride before %s is missing", r.formatItinerary(actual[index]))
		}
	}
}

// checkLastReturn reports whether query has a last return.
func (r *reference) checkLastReturn(t *testing.T, query planner.Query) bool {
	t.Helper()
	serviceDate := clock.DateOf(query.Time)
	actual, found := r.planner.FindLastReturn(query, serviceDate)
	if isWalkable(query) {
		return false
	}
	query.From, query.To = query.To, query.From
	startTime, endTime := serviceDate.AddDays(-1).Start().Unix(), serviceDate.AddDays(4).Start().Unix()
	search := r.newSearch(query, startTime, endTime, serviceDate)
	if found {
		r.checkItinerary(t, query, search, actual)
		startTime = actual.Depart.Unix() + 1
	}
	if r.findArrivalTime(search, startTime, endTime, planner.MaxRideCount) != bruteforce.Unreachable {
		t.Errorf("query %+v has a return after %v", query, actual.Depart)
	}
	return found
}

func isWalkable(query planner.Query) bool {
	return geo.EstimateWalk(query.From.Position, query.To.Position).DistanceMeters <= 1500
}
