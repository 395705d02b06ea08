package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/klauspost/compress/gzhttp"

	"kinme.app/server/api"
	"kinme.app/server/internal/httpapi/middleware"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/routing"
)

// eventWriteTimeout replaces the server's write timeout, and disconnects a client that stops reading.
// It exceeds the heartbeat interval because a deadline that has passed cannot always be extended.
const eventWriteTimeout = 2 * journey.HeartbeatInterval

// departureStreamResponse writes the response itself, since the generated type sets no deadlines.
type departureStreamResponse func(writer http.ResponseWriter) error

func (respond departureStreamResponse) VisitStreamDeparturesResponse(writer http.ResponseWriter) error {
	return respond(writer)
}

func (s *server) StreamDepartures(
	ctx context.Context, request api.StreamDeparturesRequestObject,
) (api.StreamDeparturesResponseObject, error) {
	return departureStreamResponse(func(writer http.ResponseWriter) error {
		stream := &eventStream{writer: writer}
		err := s.Journeys.StreamDepartures(ctx, journey.DepartureSubscription{
			StopID:         request.ID,
			ClientAddress:  middleware.GetClientAddress(ctx),
			ShutdownSignal: s.ShutdownSignal,
			SendDepartures: func(list routing.DepartureList) error {
				return stream.sendEvent("departures", s.encodeDepartureList(list))
			},
			SendHeartbeat: func() error { return stream.sendMessage([]byte(": heartbeat\n\n")) },
		})
		if stream.hasStarted {
			return nil // It is too late for an error response. The client gets it when it reconnects.
		}
		return err
	}), nil
}

// eventStream writes Server-Sent Events. The first message starts the response.
type eventStream struct {
	writer     http.ResponseWriter
	hasStarted bool
}

func (e *eventStream) sendEvent(name string, payload any) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	return e.sendMessage(fmt.Appendf(nil, "event: %s\ndata: %s\n\n", name, data))
}

func (e *eventStream) sendMessage(message []byte) error {
	if !e.hasStarted {
		e.hasStarted = true
		header := e.writer.Header()
		header.Set("Content-Type", "text/event-stream")
		header.Set("X-Accel-Buffering", "no")       // Stops nginx from buffering the events.
		header.Set(gzhttp.HeaderNoCompression, "1") // A compressor would hold its buffers for the whole stream.
	}
	controller := http.NewResponseController(e.writer)
	// A socket deadline is on the system clock, not the injected one.
	err := controller.SetWriteDeadline(time.Now().Add(eventWriteTimeout))
	if err != nil && !errors.Is(err, http.ErrNotSupported) {
		return err
	}
	if _, err := e.writer.Write(message); err != nil {
		return err
	}
	return controller.Flush()
}
