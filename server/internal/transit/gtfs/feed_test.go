package gtfs_test

import (
	"testing"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func TestPlatformResolvesStationInLaterRow(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("stops.txt", "D,三島,35,139,,0,S,2", "exit,,,,,2,S", "S,三島,35,139,,1"))

	platform := feed.Stops[3]
	assert.Equal(t, []string{feed.Stops[platform.Parent].ID, platform.Platform}, []string{"S", "2"})
}

func TestStopWithInvalidParentStandsAlone(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("stops.txt", "D,三島,35,139,,0,A"))

	assert.Equal(t, feed.Stops[3].Parent, gtfs.None)
	assert.Equal(t, feed.Problems[0].Field, "parent_station")
}

func TestRouteTypeGivesMode(t *testing.T) {
	for expected, routeTypes := range map[routing.Mode][]string{
		routing.ModeTrain: {"0", "1", "2", "12", "109", "401", "900"},
		routing.ModeBus:   {"3", "11", "200", "715"},
	} {
		for _, routeType := range routeTypes {
			feed := gtfstest.LoadFeed(t, appendRows("routes.txt", "R2,,S1,,"+routeType))

			assert.Equal(t, feed.Routes[1].Mode, expected)
		}
	}
}

func TestRouteColorIsNormalizedOrDropped(t *testing.T) {
	for color, expected := range map[string]string{"e65100": "#E65100", "#E65100": "#E65100", "orange": "", "": ""} {
		feed := gtfstest.LoadFeed(t, appendRows("routes.txt", "R2,bus,S1,,3,"+color))

		assert.Equal(t, feed.Routes[1].Color, expected)
	}
}

const tripWithShape = "route_id,service_id,trip_id,shape_id\nR1,daily,T1,coast"

func TestShapePointsAreSortedBySequence(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{"trips.txt": tripWithShape, "shapes.txt": gtfstest.JoinRows(
		"shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence,shape_dist_traveled", "coast,35,139,10,7.5", "coast,36,139,9,0",
	)})

	assert.Equal(t, feed.Shapes[feed.Trips[0].Shape], gtfs.Shape{
		ID: "coast", Points: []geo.Point{{Lat: 36, Lng: 139}, {Lat: 35, Lng: 139}},
	})
}

func TestTripWithUnknownShapeStillRuns(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{"trips.txt": tripWithShape})

	assert.Equal(t, feed.Trips[0].Shape, gtfs.None)
	assert.Equal(t, listProblems(feed), []string{`trips.txt row 2: shape_id "coast" is not in shapes.txt`})
}

func TestTransferResolvesStops(t *testing.T) {
	feed := gtfstest.LoadFeed(t,
		appendRows("transfers.txt", "from_stop_id,to_stop_id,transfer_type,min_transfer_time", "B,C,2,300"))

	assert.Equal(t, feed.Transfers, []gtfs.Transfer{{
		FromStop: 1, ToStop: 2, FromRoute: gtfs.None, ToRoute: gtfs.None, FromTrip: gtfs.None, ToTrip: gtfs.None,
		Type: gtfs.TransferMinimumTime, MinTransferSec: 300,
	}})
}

func TestInSeatTransferKeepsItsTripsWhenAnotherIsLeftOut(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"trips.txt":      gtfstest.JoinRows("route_id,service_id,trip_id", "R1,daily,empty", "R1,daily,T1", "R1,daily,T2"),
		"stop_times.txt": gtfstest.AppendRows("stop_times.txt", "T2,10:20,,C,1", "T2,10:40,,A,2"),
		"transfers.txt":  gtfstest.JoinRows("from_trip_id,to_trip_id,transfer_type", "empty,T1,4", "T1,T2,4"),
	})

	assert.Equal(t, len(feed.Transfers), 1)
	transfer := feed.Transfers[0]
	assert.Equal(t, []string{feed.Trips[transfer.FromTrip].ID, feed.Trips[transfer.ToTrip].ID}, []string{"T1", "T2"})
}
