package fakerouting

import (
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

// The ids of the fixtures. BusStopID holds the characters that need escaping in a URL.
const (
	AtamiStopID   = "izu:atami"
	ShimodaStopID = "izu:shimoda"
	BusStopID     = "bus:松崎 1/2,100%"
	TrainLegID    = "train-leg"
	AlertID       = "izu:strong-wind"
)

// TrainDelaySec is the train leg's delay at departure.
const TrainDelaySec = 120

// Attribution is the credit line of the one feed.
var Attribution = locale.Text{En: "Sample timetable", Ja: "サンプル時刻表"}

// Alert is the one feed alert. It concerns the train leg.
var Alert = routing.Alert{
	ID:          AlertID,
	Title:       locale.Text{En: "Strong wind", Ja: "強風"},
	Description: locale.Text{En: "Trains run at reduced speed.", Ja: "速度を落として運転しています。"},
}

var (
	atami = routing.Stop{
		ID: AtamiStopID, Name: locale.Text{En: "Atami", Ja: "熱海"},
		Position: geo.Point{Lat: 35.10357, Lng: 139.07768}, Modes: []routing.Mode{routing.ModeTrain},
	}
	shimoda = routing.Stop{
		ID: ShimodaStopID, Name: locale.Text{En: "Izukyu-Shimoda", Ja: "伊豆急下田"},
		Position: geo.Point{Lat: 34.6794, Lng: 138.9446}, Modes: []routing.Mode{routing.ModeBus, routing.ModeTrain},
	}
	matsuzaki = routing.Stop{
		ID: BusStopID, Name: locale.Text{En: "Matsuzaki", Ja: "松崎"},
		Position: geo.Point{Lat: 34.7553, Lng: 138.7803}, Modes: []routing.Mode{routing.ModeBus},
	}
	stops = []routing.Stop{atami, shimoda, matsuzaki}

	trainTrip = routing.Trip{
		ID: "izu:101", Line: locale.Text{En: "Izu Kyuko Line", Ja: "伊豆急行線"}, LineColor: "#2A5F9A", Headsign: shimoda.Name,
	}
	busTrip = routing.Trip{ID: "bus:7", Line: locale.Text{En: "W40", Ja: "W40"}, Headsign: matsuzaki.Name}
)

// newItinerary returns a train from Atami to Shimoda, a bus to Matsuzaki on the west coast, and a
// walk to a position without a name.
func newItinerary(depart time.Time) routing.Itinerary {
	newEndpoint := func(stop routing.Stop, minutes time.Duration) routing.LegEndpoint {
		return routing.LegEndpoint{
			StopID: stop.ID, Name: stop.Name, Position: stop.Position, Time: depart.Add(minutes * time.Minute),
		}
	}
	train := newLeg(routing.ModeTrain, newEndpoint(atami, 0), newEndpoint(shimoda, 90))
	train.ID, train.Trip, train.FareJPY, train.AlertIDs = TrainLegID, trainTrip, new(1980), []string{AlertID}
	train.From.Platform, train.From.DelaySec = "1", new(TrainDelaySec)
	train.IntermediateStops = []routing.IntermediateStop{
		{StopID: "izu:ito", Name: locale.Text{En: "Ito", Ja: "伊東"}, Arrive: depart.Add(25 * time.Minute)},
	}
	bus := newLeg(routing.ModeBus, newEndpoint(shimoda, 100), newEndpoint(matsuzaki, 150))
	bus.ID, bus.Trip = "bus-leg", busTrip
	destination := routing.Stop{Position: geo.Point{Lat: 34.7540, Lng: 138.7775}}
	walk := newLeg(routing.ModeWalk, newEndpoint(matsuzaki, 150), newEndpoint(destination, 155))
	walk.Approximate, walk.DistanceMeters = true, 380

	return routing.Itinerary{
		ID:            "itinerary",
		Depart:        depart.Add(TrainDelaySec * time.Second),
		Arrive:        walk.To.Time,
		TransferCount: 1,
		Legs:          []routing.Leg{train, bus, walk},
	}
}

func newLeg(mode routing.Mode, from, to routing.LegEndpoint) routing.Leg {
	return routing.Leg{Mode: mode, From: from, To: to, Path: []geo.Point{from.Position, to.Position}}
}
