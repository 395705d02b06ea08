package faultrun

import (
	"encoding/json"
	"io"
	"os/exec"
	"path/filepath"
	"sync/atomic"
	"testing"

	"kinme.app/server/test/assert"
)

// serverProcess is one `kinme serve` process that can be killed and started again.
type serverProcess struct {
	binaryPath  string
	environment []string
	command     *exec.Cmd
	// baseURL is nil while the process is not listening.
	baseURL atomic.Pointer[string]
}

func buildBinary(t *testing.T) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "kinme")
	command := exec.CommandContext(t.Context(), "go", "build", "-buildvcs=false", "-o", path, "kinme.app/server/cmd/kinme")
	command.Stderr = t.Output()
	assert.NoError(t, command.Run())
	return path
}

// startProcess returns when the process has logged the port that the system gave it.
func (p *serverProcess) startProcess(t *testing.T) {
	t.Helper()
	command := exec.CommandContext(t.Context(), p.binaryPath, "serve")
	command.Env, command.Stderr = p.environment, t.Output()
	log, err := command.StdoutPipe()
	assert.NoError(t, err)
	assert.NoError(t, command.Start())
	p.command = command

	var entry struct{ Msg, Address string }
	for decoder := json.NewDecoder(log); entry.Msg != "listening"; {
		assert.NoError(t, decoder.Decode(&entry))
	}
	go func() { _, _ = io.Copy(io.Discard, log) }() // The copy ends when the process does.
	p.baseURL.Store(new("http://" + entry.Address))
}

// killProcess sends SIGKILL, so the process finishes nothing that is in progress.
func (p *serverProcess) killProcess() {
	p.baseURL.Store(nil)
	// Kill fails only if the process has exited, and Wait reports the signal as an error.
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
