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
}

func newReference(feed *gtfs.Feed) *reference {
	merged := timetable.New(timetable.NewFeed(texttimetable.FeedID, feed))
	checker := &reference{
		fixture: fixture{timetable: merged, planner: planner.New(merged)},
		feed:    feed,
		network: bruteforce.NewNetwork(feed, nil),
	}
	checker.sourceTripByID = map[string]gtfs.TripIndex{}
	for index, trip := range feed.Trips {
		checker.sourceTripByID[trip.ID] = gtfs.TripIndex(index)
	}
	return checker
}

func (r *reference) setOverlay(overlay *timetable.Overlay) {
	r.overlay, r.planner = overlay, r.planner.WithOverlay(overlay)
	getChange := func(tripID string, serviceDate clock.Date, position int) bruteforce.Change {
		trip := texttimetable.GetRun(r.timetable, tripID).Trip
		update := overlay.GetUpdate(timetable.Run{Trip: trip, ServiceDate: serviceDate})
		return bruteforce.Change{
			ArrivalDelaySec:   int64(update.GetStop(position).ArrivalDelay),
			DepartureDelaySec: int64(update.GetStop(position).DepartureDelay),
			IsUnserved:        !update.ServesStop(position),
		}
	}
	r.network = bruteforce.NewNetwork(r.feed, getChange)
}

func (r *reference) newSearch(query planner.Query) bruteforce.Query {
	return bruteforce.Query{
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

// checkQuery checks the whole answer to query, and reports whether there is one.
func (r *reference) checkQuery(t *testing.T, query planner.Query) bool {
	t.Helper()
	itineraries, search := r.findItineraries(t, query), r.newSearch(query)
	r.checkBestItinerary(t, query, search, itineraries)
	for _, itinerary := range itineraries {
		r.checkLegs(t, search, itinerary)
		r.checkOptimality(t, search, itinerary)
	}
	if !query.ArriveBy && !isWalkable(query) && query.From.ChildStops != nil && query.To.ChildStops != nil {
		r.checkNoDirectRideIsSkipped(t, search, itineraries)
	}
	return len(itineraries) > 0
}

// checkBestItinerary checks that no journey arrives earlier, or with ArriveBy departs later, than all
// of itineraries.
func (r *reference) checkBestItinerary(
	t *testing.T, query planner.Query, search bruteforce.Query, itineraries []planner.Itinerary,
) {
	t.Helper()
	// A better journey would lie between startTime and endTime.
	startTime, endTime := query.Time.Unix(), query.Time.Unix()+horizonSec-1
	if query.ArriveBy {
		startTime, endTime = query.Time.Unix()-horizonSec+1, query.Time.Unix()
	}
	for _, itinerary := range itineraries {
		if query.ArriveBy && itinerary.Arrive.After(query.Time) ||
			!query.ArriveBy && itinerary.Depart.Before(query.Time) {
			t.Errorf("%s is on the wrong side of the time of query %+v", r.formatItinerary(itinerary), query)
		}
		if query.ArriveBy {
			startTime = max(startTime, itinerary.Depart.Unix()+1)
		} else {
			endTime = min(endTime, itinerary.Arrive.Unix()-1)
		}
	}
	if r.findArrivalTime(search, startTime, endTime, planner.MaxRideCount) != bruteforce.Unreachable {
		t.Errorf("query %+v has a better journey than %q", query, r.planQuery(t, query))
	}
}

// checkOptimality checks that no journey is at least as good in departure, arrival and transfers and
// better in one of them.
func (r *reference) checkOptimality(t *testing.T, search bruteforce.Query, actual planner.Itinerary) {
	t.Helper()
	if isPlainWalk(actual) {
		return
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

// checkNoDirectRideIsSkipped relies on no filter removing the fastest single ride between two stops.
func (r *reference) checkNoDirectRideIsSkipped(t *testing.T, search bruteforce.Query, actual []planner.Itinerary) {
	t.Helper()
	for index := 1; index < len(actual)-1; index++ {
		startTime, endTime := actual[index-1].Depart.Unix()+60, actual[index].Arrive.Unix()
		arrivalTimes := r.network.FindArrivalTimes(search, startTime, endTime, 1)
		if arrivalTimes[1] == bruteforce.Unreachable ||
			r.findArrivalTime(search, actual[index].Depart.Unix(), arrivalTimes[1], 1) != bruteforce.Unreachable {
			continue
		}
		isListed := slices.ContainsFunc(actual, func(itinerary planner.Itinerary) bool {
			return itinerary.Arrive.Unix() == arrivalTimes[1]
		})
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
	search := r.newSearch(query)
	search.OnlyDate = serviceDate
	if found {
		r.checkLegs(t, search, actual)
		r.checkOptimality(t, search, actual)
		startTime = actual.Depart.Unix() + 1
	}
	if r.findArrivalTime(search, startTime, endTime, planner.MaxRideCount) != bruteforce.Unreachable {
		t.Errorf("query %+v has a return after %v", query, actual.Depart)
	}
	return found
}

func isPlainWalk(itinerary planner.Itinerary) bool {
	return len(itinerary.Legs) == 1 && itinerary.Legs[0].Ride == nil
}

func isWalkable(query planner.Query) bool {
	return geo.EstimateWalk(query.From.Position, query.To.Position).DistanceMeters <= 1500
}
