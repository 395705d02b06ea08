// Command kinme runs and administers the Kinme server.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

// invocation is what a command receives from the process.
type invocation struct {
	// argument is the value of the command's parameter, if it has one.
	argument    string
	environment map[string]string
	output      io.Writer
}

type command struct {
	name      string
	parameter string
	summary   string
	run       func(context.Context, invocation) error
}

var commands = []command{
	{"serve", "", "Serve the API and the back office", runServe},
	{"migrate", "", "Apply pending migrations to DATABASE_URL", runMigrate},
	{"admin add", "EMAIL", "Let EMAIL sign in to the back office", runAdminAdd},
	{"admin remove", "EMAIL", "Revoke EMAIL's access to the back office", runAdminRemove},
	{"feed check", "PATH", "Report on a GTFS zip or directory", runFeedCheck},
	{"key generate", "", "Print new TICKET_SIGNING_KEYS and AUTH_CODE_KEY values", runKeyGenerate},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	exitCode := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout, os.Stderr)
	stop()
	os.Exit(exitCode)
}

func runCommand(ctx context.Context, args []string, environment map[string]string, stdout, stderr io.Writer) int {
	if len(args) == 1 && slices.Contains([]string{"help", "-h", "--help"}, args[0]) {
		printUsage(stdout)
		return 0
	}
	for _, candidate := range commands {
		words := strings.Fields(candidate.name)
		argumentCount := len(words) + len(strings.Fields(candidate.parameter))
		if len(args) != argumentCount || !slices.Equal(args[:len(words)], words) {
			continue
		}
		call := invocation{argument: strings.Join(args[len(words):], ""), environment: environment, output: stdout}
		if err := candidate.run(ctx, call); err != nil {
			fmt.Fprintf(stderr, "kinme %s: %v\n", candidate.name, err)
			return exitFailure
		}
		return 0
	}
	printUsage(stderr)
	return exitUsage
}

func printUsage(output io.Writer) {
	fmt.Fprintln(output, "Usage:")
	for _, entry := range commands {
		fmt.Fprintf(output, "  kinme %-20s %s\n", entry.name+" "+entry.parameter, entry.summary)
	}
}
