package timetable

import (
	"encoding/binary"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
)

// Variant is everything about a trip but its times and dates. Many trips share one.
type Variant struct {
	Route RouteIndex
	// Direction is the GTFS direction_id: 0, 1 or gtfs.None.
	Direction int8
	Stops     []TripStop
	// getPath matches the stops to the shape on its first call.
	getPath func() variantPath
}

// TripStop is one stop of a variant.
type TripStop struct {
	ChildStop ChildStopIndex
	// Sequence is the GTFS stop_sequence, which increases along the variant.
	Sequence uint32
	Headsign locale.Text
	// CanBoard is false at the last stop, and CanAlight at the first.
	CanBoard, CanAlight         bool
	BoardingNote, AlightingNote routing.StopNote
	// Approximate marks interpolated times, and those of a frequency without exact times.
	Approximate bool
}

var noteByStopRule = map[gtfs.StopRule]routing.StopNote{
	gtfs.StopRulePhoneAgency: routing.StopNotePhoneAgency,
	gtfs.StopRuleTellDriver:  routing.StopNoteTellDriver,
}

// internVariant returns the variant of trip, and adds it if it is new.
func (c *feedCompiler) internVariant(trip *gtfs.Trip, isApproximate bool) VariantIndex {
	key := appendKey(c.keyBuffer[:0], int32(trip.Route), int32(trip.Shape), int32(trip.Headsign), int32(trip.Direction))
	for _, stopTime := range trip.StopTimes {
		key = appendKey(key, int32(stopTime.Stop), int32(stopTime.Sequence), int32(stopTime.Headsign))
		key = append(key, byte(stopTime.Pickup), byte(stopTime.DropOff), toByte(stopTime.Approximate || isApproximate))
	}
	c.keyBuffer = key
	index, found := c.variantByKey[string(key)]
	if !found {
		index = VariantIndex(len(c.Variants))
		c.variantByKey[string(key)] = index
		c.Variants = append(c.Variants, c.newVariant(trip, isApproximate))
	}
	return index
}

func (c *feedCompiler) newVariant(trip *gtfs.Trip, isApproximate bool) Variant {
	stops := make([]TripStop, len(trip.StopTimes))
	for position, stopTime := range trip.StopTimes {
		stops[position] = TripStop{
			ChildStop:     c.childStopsBySource[stopTime.Stop][0],
			Sequence:      stopTime.Sequence,
			Headsign:      c.getHeadsign(trip, stopTime),
			CanBoard:      stopTime.Pickup != gtfs.StopRuleUnavailable && position < len(stops)-1,
			CanAlight:     stopTime.DropOff != gtfs.StopRuleUnavailable && position > 0,
			BoardingNote:  noteByStopRule[stopTime.Pickup],
			AlightingNote: noteByStopRule[stopTime.DropOff],
			Approximate:   stopTime.Approximate || isApproximate,
		}
	}
	return Variant{Route: RouteIndex(trip.Route), Direction: trip.Direction, Stops: stops, getPath: c.newPathGetter(trip)}
}

// getHeadsign returns the stop's headsign, or else the trip's, or else the name of the last stop.
func (c *feedCompiler) getHeadsign(trip *gtfs.Trip, stopTime gtfs.StopTime) locale.Text {
	switch {
	case stopTime.Headsign != gtfs.None:
		return c.source.Headsigns[stopTime.Headsign]
	case trip.Headsign != gtfs.None:
		return c.source.Headsigns[trip.Headsign]
	default:
		return c.source.Stops[trip.StopTimes[len(trip.StopTimes)-1].Stop].Name
	}
}

// appendKey appends values to a map key.
func appendKey(key []byte, values ...int32) []byte {
	for _, value := range values {
		key = binary.LittleEndian.AppendUint32(key, uint32(value))
	}
	return key
}

func toByte(value bool) byte {
	if value {
		return 1
	}
	return 0
}
