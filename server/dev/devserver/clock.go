package main

import (
	"encoding/json"
	"net/http"
	"sync/atomic"
	"time"

	"kinme.app/server/api"
)

// adjustableClock runs at the system clock's rate, from wherever PUT /dev/clock last set it.
type adjustableClock struct {
	offsetNanoseconds atomic.Int64
}

func (c *adjustableClock) Now() time.Time {
	return time.Now().Round(0).Add(time.Duration(c.offsetNanoseconds.Load()))
}

func addClockRoute(mux *http.ServeMux, devClock *adjustableClock) {
	mux.HandleFunc("PUT /dev/clock", func(writer http.ResponseWriter, request *http.Request) {
		var body api.ServerTime
		if json.NewDecoder(request.Body).Decode(&body) != nil || body.Now.IsZero() {
			writeValidationError(writer, "now must be an RFC 3339 timestamp")
			return
		}
		devClock.offsetNanoseconds.Store(int64(time.Until(body.Now)))
		writeJSON(writer, http.StatusOK, api.ServerTime{Now: devClock.Now()})
	})
}
