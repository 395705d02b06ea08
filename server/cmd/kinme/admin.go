package main

import (
	"context"
	"fmt"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/postgres"
)

type adminChange func(ctx context.Context, querier postgres.Querier, emailText string) (email string, err error)

func runAdminAdd(ctx context.Context, call invocation) error {
	return changeAdmin(ctx, call, admin.Add, "can sign in at /admin.")
}

func runAdminRemove(ctx context.Context, call invocation) error {
	return changeAdmin(ctx, call, admin.Remove, "is signed out and is no longer an admin.")
}

func changeAdmin(ctx context.Context, call invocation, change adminChange, resultText string) error {
	pool, err := connectDatabase(ctx, call)
	if err != nil {
		return err
	}
	defer pool.Close()
	email, err := change(ctx, pool, call.argument)
	if err != nil {
		return err
	}
	fmt.Fprintln(call.output, email, resultText)
	return nil
}
