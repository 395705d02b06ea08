package realtime

import (
	"cmp"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// alertSelector is one informed_entity of an alert. Every field that is set must match.
type alertSelector struct {
	alertID string
	periods []routing.AlertPeriod
	feedID  string
	// The ids are made by timetable.FormatID.
	agencyID, routeID, stopID string
	routeType                 *int32
	directionID               *uint32
	serviceDate               clock.Date
}

func newAlertSelector(feedID string, alert routing.Alert, entity *gtfsrt.EntitySelector) alertSelector {
	formatOptionalID := func(id string) string {
		if id == "" {
			return ""
		}
		return timetable.FormatID(feedID, id)
	}
	return alertSelector{
		alertID:     alert.ID,
		periods:     alert.ActivePeriods,
		feedID:      feedID,
		agencyID:    formatOptionalID(entity.GetAgencyId()),
		routeID:     formatOptionalID(cmp.Or(entity.GetRouteId(), entity.GetTrip().GetRouteId())),
		stopID:      formatOptionalID(entity.GetStopId()),
		routeType:   entity.RouteType,
		directionID: entity.DirectionId,
	}
}

func (s *alertSelector) matchesRun(schedule *timetable.Timetable, run timetable.Run) bool {
	route := schedule.GetRoute(run.Trip)
	return s.feedID == schedule.Feeds[route.Feed].ID &&
		// A feed with one agency may leave its agency_id blank.
		(s.agencyID == "" || s.agencyID == route.AgencyID || route.AgencyID == timetable.FormatID(s.feedID, "")) &&
		(s.routeID == "" || s.routeID == route.ID) &&
		(s.routeType == nil || int(*s.routeType) == route.Type) &&
		(s.serviceDate.IsZero() || s.serviceDate == run.ServiceDate) &&
		matchesDirection(s.directionID, schedule.GetVariant(run.Trip))
}

// isActiveDuring reports whether the alert is active at any instant from start to end, both included.
func (s *alertSelector) isActiveDuring(start, end time.Time) bool {
	return len(s.periods) == 0 || slices.ContainsFunc(s.periods, func(period routing.AlertPeriod) bool {
		return !end.Before(period.Start) && !hasEnded(period, start)
	})
}

func hasEnded(period routing.AlertPeriod, instant time.Time) bool {
	return !period.End.IsZero() && !instant.Before(period.End)
}
