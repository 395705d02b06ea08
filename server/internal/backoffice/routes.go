package backoffice

import "kinme.app/server/internal/apperror"

const (
	homePath   = "/admin"
	signInPath = "/admin/sign-in"
)

type handlerFunc func(c *requestContext) error

// routeTable maps ServeMux patterns to handlers.
type routeTable map[string]handlerFunc

// publicPatterns lists the only routes that need no session.
var publicPatterns = []string{"GET /admin/sign-in", "POST /admin/sign-in", "GET /admin/static/{name}"}

func (s *server) listRoutes() routeTable {
	routes := routeTable{
		"GET /admin/static/{name}": serveStaticFile,
		"GET /admin/sign-in":       showSignIn,
		"POST /admin/sign-in":      s.submitSignIn,
		"POST /admin/sign-out":     s.signOut,

		"GET /admin":                 s.showOverview,
		"GET /admin/{$}":             s.showOverview,
		"GET /admin/orders":          s.showOrders,
		"POST /admin/orders":         s.searchOrders,
		"GET /admin/orders/{id}":     s.showOrder,
		"GET /admin/unresolved":      s.showUnresolved,
		"GET /admin/reports":         s.showReports,
		"GET /admin/reports/{month}": s.downloadReport,

		"GET /admin/products":                           s.showProducts,
		"GET /admin/areas":                              s.showAreas,
		"GET /admin/pois":                               s.showPOIs,
		"GET /admin/pois/{id}/photos":                   s.showPhotos,
		"POST /admin/pois/{id}/photos":                  s.addPhoto,
		"POST /admin/pois/{id}/photos/{photoID}/delete": s.deletePhoto,
		"GET /admin/stations":                           s.showStations,

		"GET /admin/schedule":                 s.showSchedule,
		"POST /admin/bookings/{id}/picked-up": s.newProgressHandler("pickedUp", s.Shuttles.MarkPickedUp),
		"POST /admin/bookings/{id}/completed": s.newProgressHandler("completed", s.Shuttles.MarkCompleted),
		"POST /admin/bookings/{id}/no-show":   s.newProgressHandler("noShow", s.Shuttles.MarkNoShow),
		"GET /admin/bookings/{id}/cancel":     s.showCancellation,
		"POST /admin/bookings/{id}/cancel":    s.cancelBooking,
		"GET /admin/vehicles":                 s.showVehicles,

		"GET /admin/feedback":               s.showFeedback,
		"POST /admin/feedback/{id}/resolve": s.newFeedbackHandler("resolved", true),
		"POST /admin/feedback/{id}/reopen":  s.newFeedbackHandler("reopened", false),
		"GET /admin/notices":                s.showNotices,
		"GET /admin/feeds":                  s.showFeeds,
		"GET /admin/audit":                  s.showAuditLog,

		"/admin/": func(*requestContext) error { return apperror.ErrNotFound },
	}
	s.newProductEditor().addRoutes(routes, "/admin/products/{id}")
	s.newAreaEditor().addRoutes(routes, "/admin/areas/{id}")
	s.newPOIEditor().addRoutes(routes, "/admin/pois/{id}")
	s.newPOIImport().addRoutes(routes, "/admin/pois/import")
	s.newStationEditor().addRoutes(routes, "/admin/stations/{id}")
	s.newStationImport().addRoutes(routes, "/admin/stations/import")
	s.newPartnerEditor().addRoutes(routes, "/admin/partners/{id}")
	s.newVehicleEditor().addRoutes(routes, "/admin/vehicles/{id}")
	s.newZoneEditor().addRoutes(routes, "/admin/zone")
	s.newNoticeEditor().addRoutes(routes, "/admin/notices/{id}")
	s.newSellerEditor().addRoutes(routes, "/admin/seller")
	return routes
}
