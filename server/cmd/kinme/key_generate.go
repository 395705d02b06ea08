package main

import (
	"context"
	"errors"
)

func runKeyGenerate(context.Context, invocation) error { return errors.ErrUnsupported }
