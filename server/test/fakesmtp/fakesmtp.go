// Package fakesmtp is an SMTP server on loopback that keeps the messages it receives.
package fakesmtp

import (
	"context"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is a received message, decoded.
type Message struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Server is a running SMTP server.
type Server struct {
	// URL is the value for SMTP_URL.
	URL string

	listener            net.Listener
	mutex               sync.Mutex
	messagesByRecipient map[string][]Message
}

// Start listens on a free loopback port.
func Start(ctx context.Context) (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	server := &Server{
		URL:                 "smtp://" + listener.Addr().String(),
		listener:            listener,
		messagesByRecipient: map[string][]Message{},
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }() // Serve returns when Close closes the listener.
	return server, nil
}

// Close stops accepting connections.
func (s *Server) Close() {
	_ = s.listener.Close()
}

// ListMessages returns the messages sent to recipient, newest first.
func (s *Server) ListMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messagesByRecipient[strings.ToLower(recipient)]...)
}

type session struct {
	server     *Server
	recipients []string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (*session) Logout() error { return nil }

func (s *session) Reset() { s.recipients = nil }

// Rcpt refuses the reserved top-level domain "invalid", as a server does for an unknown domain.
func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 2}, Message: "Domain not found"}
	}
	s.recipients = append(s.recipients, strings.ToLower(recipient))
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.server.messagesByRecipient[recipient] = slices.Insert(s.server.messagesByRecipient[recipient], 0, message)
	}
	return nil
}

func decodeMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return Message{}, err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	return Message{Subject: subject, Text: strings.ReplaceAll(string(text), "\r\n", "\n")}, err
}

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// GetLatestCode returns the one-time code in recipient's newest message, or "" if there is none.
func (s *Server) GetLatestCode(recipient string) string {
	messages := s.ListMessages(recipient)
	if len(messages) == 0 {
		return ""
	}
	return codePattern.FindString(messages[0].Text)
}
