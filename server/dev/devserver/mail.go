package main

import (
	"net/http"

	"kinme.app/server/test/fakesmtp"
)

func addMailRoute(mux *http.ServeMux, inbox *fakesmtp.Server) {
	mux.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, request *http.Request) {
		writeJSON(writer, http.StatusOK, inbox.ListMessages(request.URL.Query().Get("to")))
	})
}
