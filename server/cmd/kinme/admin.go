package main

import (
	"context"
	"errors"
)

func runAdminAdd(context.Context, invocation) error { return errors.ErrUnsupported }

func runAdminRemove(context.Context, invocation) error { return errors.ErrUnsupported }
