package main

import (
	"context"
	"fmt"

	"kinme.app/server/internal/config"
)

func runKeyGenerate(_ context.Context, call invocation) error {
	_, err := fmt.Fprintf(call.output, "TICKET_SIGNING_KEYS=%s\nAUTH_CODE_KEY=%s\n",
		config.GenerateKey(), config.GenerateKey())
	return err
}
