package main

import (
	"encoding/json"
	"net/http"

	"kinme.app/server/api"
)

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json; charset=utf-8")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // A write fails only when the client is gone.
}

func writeValidationError(writer http.ResponseWriter, reason string) {
	writeJSON(writer, http.StatusBadRequest, api.Error{Code: api.ErrorCodeValidationFailed, Reason: reason})
}
