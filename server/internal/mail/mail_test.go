package mail_test

import (
	"strings"
	"testing"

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
