package main

import (
	"net/http"

	"kinme.app/server/internal/app"
)

// addPaymentRoutes serves the fake gateway under gatewayPathPrefix, and the routes that control it.
func addPaymentRoutes(*http.ServeMux, *app.App) {}
