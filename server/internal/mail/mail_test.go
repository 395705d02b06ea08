package mail_test

import (
	"context"
	"net"
	"net/textproto"
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/mail"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakesmtp"
)

const sender = "Kinme <no-reply@example.com>"

func startClientAndServer(t *testing.T) (*mail.Client, *fakesmtp.Server) {
	t.Helper()
	server, err := fakesmtp.Start(t.Context())
	assert.NoError(t, err)
	t.Cleanup(server.Close)
	client, err := mail.NewClient(server.URL, sender)
	assert.NoError(t, err)
	return client, server
}

func TestSendDeliversJapaneseText(t *testing.T) {
	client, server := startClientAndServer(t)

	err := client.Send(t.Context(), mail.Message{To: "a@example.com", Subject: "確認コード", Text: "コード: 123456\n"})

	assert.NoError(t, err)
	assert.Equal(t, server.ListMessages("a@example.com"), []fakesmtp.Message{{Subject: "確認コード", Text: "コード: 123456\n"}})
}

func TestSendRejectsHeaderInRecipient(t *testing.T) {
	client, _ := startClientAndServer(t)

	if client.Send(t.Context(), mail.Message{To: "a@example.com\r\nBcc: b@example.com"}) == nil {
		t.Error("Send returned no error")
	}
}

func TestSendFailsWhenServerIsDown(t *testing.T) {
	client, server := startClientAndServer(t)
	server.Close()

	if client.Send(t.Context(), mail.Message{To: "a@example.com"}) == nil {
		t.Error("Send returned no error")
	}
}

func TestInvalidURLErrorOmitsPassword(t *testing.T) {
	_, err := mail.NewClient("imap://user:secret@localhost", sender)

	if err == nil || strings.Contains(err.Error(), "secret") {
		t.Errorf("NewClient error = %v, expected one without the password", err)
	}
}

// newScriptedClient returns a client whose one connection is passed to serve.
func newScriptedClient(t *testing.T, serve func(connection *textproto.Conn)) *mail.Client {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	assert.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			serve(textproto.NewConn(connection))
		}
	}()
	client, err := mail.NewClient("smtp://"+listener.Addr().String(), sender)
	assert.NoError(t, err)
	return client
}

func TestSendSucceedsWhenServerDisconnectsAfterAcceptingMessage(t *testing.T) {
	client := newScriptedClient(t, func(connection *textproto.Conn) {
		_ = connection.PrintfLine("220 Ready")
		for command, err := connection.ReadLine(); err == nil && command != "DATA"; command, err = connection.ReadLine() {
			_ = connection.PrintfLine("250 OK")
		}
		_ = connection.PrintfLine("354 Continue")
		_, _ = connection.ReadDotBytes()
		_ = connection.PrintfLine("250 Queued")
	})

	assert.NoError(t, client.Send(t.Context(), mail.Message{To: "a@example.com"}))
}

func TestSendReturnsWhenContextEndsBeforeServerGreets(t *testing.T) {
	client := newScriptedClient(t, func(*textproto.Conn) { <-t.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, client.Send(ctx, mail.Message{To: "a@example.com"}), context.DeadlineExceeded)
}
