package texttimetable

import (
	"fmt"
	"math/rand/v2"
	"strings"
)

// RandomStopIDs are the stops of CreateRandomText. Those of one letter form a chain of short walks.
var RandomStopIDs = []string{
	"A", "A+100", "B", "B+50", "B+300", "B+550", "C", "C+250", "D", "E", "E+900", "F",
}

const randomTextHeader = `
	stops stop_id=Bstation location_type=1
	calendar service_id=weekday monday=1 tuesday=1 wednesday=1 thursday=1 friday=1
	calendar service_id=weekend saturday=1 sunday=1
	calendar_dates service_id=weekday date=20270517 exception_type=2
	calendar_dates service_id=event date=20270515 exception_type=1
`

type randomTrip struct {
	id, routeID string
	stopIDs     []string
	endMinute   int
}

type generator struct {
	*rand.Rand
	strings.Builder
	trips []randomTrip
}

// CreateRandomText returns a timetable with loops, overtaking, dwell times, times past 24:00, several
// calendars, frequencies, boarding restrictions, in-seat transfers and every kind of transfer rule.
func CreateRandomText(random *rand.Rand) string {
	result := &generator{Rand: random}
	result.WriteString(randomTextHeader)
	for _, stopID := range RandomStopIDs {
		parentID := map[string]string{"B": "Bstation", "B+50": "Bstation"}[stopID]
		fmt.Fprintf(result, "stops stop_id=%s parent_station=%s\n", stopID, parentID)
	}
	for index := range 4 + result.IntN(8) {
		result.addRoute(fmt.Sprintf("R%d", index))
	}
	for range result.IntN(8) {
		result.addContinuation()
	}
	for index := range result.IntN(16) {
		result.addTransferRule(index)
	}
	fmt.Fprintln(result, "frequencies trip_id=headway start_time=22:00:00 end_time=25:00:00 headway_secs=2400")
	fmt.Fprintf(result, "headway: %s 8:00, %s 8:20\n", Pick(random, RandomStopIDs...), Pick(random, RandomStopIDs...))
	return result.String()
}

// Pick returns one of values.
func Pick[T any](random *rand.Rand, values ...T) T { return values[random.IntN(len(values))] }

func (g *generator) pickStopIDs() []string {
	stopIDs := make([]string, 2+g.IntN(4))
	for index := range stopIDs {
		stopIDs[index] = Pick(g.Rand, RandomStopIDs...)
	}
	return stopIDs
}

func (g *generator) addRoute(routeID string) {
	fmt.Fprintf(g, "routes route_id=%s route_type=%d\n", routeID, Pick(g.Rand, 2, 3))
	stopIDs := g.pickStopIDs()
	for range 1 + g.IntN(6) {
		// The start times cluster around midnight, from both sides.
		g.addTrip(routeID, stopIDs, Pick(g.Rand, 0, 22*60, 22*60, 23*60)+g.IntN(120))
	}
}

func (g *generator) addTrip(routeID string, stopIDs []string, minute int) randomTrip {
	stopTimes := make([]string, len(stopIDs))
	for index, stopID := range stopIDs {
		departure := minute + Pick(g.Rand, 0, 0, 1, 6)
		stopTimes[index] = fmt.Sprintf("%s %d:%02d-%d:%02d pickup_type=%d drop_off_type=%d",
			stopID, minute/60, minute%60, departure/60, departure%60, g.IntN(10)/9, g.IntN(10)/9)
		minute = departure + g.IntN(15)
	}
	trip := randomTrip{id: fmt.Sprintf("T%d", len(g.trips)), routeID: routeID, stopIDs: stopIDs, endMinute: minute}
	serviceID := Pick(g.Rand, "daily", "daily", "daily", "weekday", "weekend", "event")
	fmt.Fprintf(g, "%s route_id=%s service_id=%s: %s\n", trip.id, routeID, serviceID, strings.Join(stopTimes, ", "))
	g.trips = append(g.trips, trip)
	return trip
}

func (g *generator) addContinuation() {
	from, stopIDs := Pick(g.Rand, Pick(g.Rand, g.trips...), g.trips[len(g.trips)-1]), g.pickStopIDs()
	stopIDs[0] = from.stopIDs[len(from.stopIDs)-1]
	to := g.addTrip(Pick(g.Rand, g.trips...).routeID, stopIDs, Pick(g.Rand, from.endMinute, from.endMinute%(24*60)))
	fmt.Fprintf(g, "transfers from_trip_id=%s to_trip_id=%s transfer_type=4\n", from.id, to.id)
}

func (g *generator) addTransferRule(index int) {
	from, to := Pick(g.Rand, g.trips...), Pick(g.Rand, g.trips...)
	fromStopID := Pick(g.Rand, Pick(g.Rand, from.stopIDs...), Pick(g.Rand, from.stopIDs...), "Bstation")
	fmt.Fprintf(g, "transfers from_stop_id=%s to_stop_id=%s %s %s transfer_type=%d min_transfer_time=%d\n",
		fromStopID, Pick(g.Rand, fromStopID, Pick(g.Rand, to.stopIDs...)),
		Pick(g.Rand, "", "from_route_id="+from.routeID, "from_trip_id="+from.id),
		Pick(g.Rand, "", "to_route_id="+to.routeID, "to_trip_id="+to.id),
		index%4, g.IntN(1200))
}
