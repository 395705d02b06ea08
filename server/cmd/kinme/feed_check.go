package main

import (
	"context"
	"errors"
)

func runFeedCheck(context.Context, invocation) error { return errors.ErrUnsupported }
