// Package mail sends plain-text messages over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"slices"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"kinme.app/server/internal/config"
)

// sendTimeout is shorter than the app's request timeout, so the app gets a definite refusal.
const sendTimeout = 10 * time.Second

// ErrRecipientRefused reports that the SMTP server knows the recipient's address to be undeliverable.
var ErrRecipientRefused = errors.New("send mail: the SMTP server refused the recipient's address")

var (
	defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}
	// recipientStatusCodes are the enhanced status codes for an unknown mailbox, an unknown domain,
	// invalid syntax and an unsupported non-ASCII address.
	recipientStatusCodes = []string{"5.1.1", "5.1.2", "5.1.3", "5.6.7"}
)

// Message is one plain-text message.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Client sends messages through one SMTP server. It is safe for concurrent use.
type Client struct {
	host    string
	options []gomail.Option
	from    string
}

// NewClient parses smtpURL, which is smtp://[USER:PASSWORD@]HOST[:PORT] for STARTTLS or smtps://…
// for implicit TLS. Only a loopback host is reached without TLS.
func NewClient(smtpURL, from string) (*Client, error) {
	errInvalidURL := errors.New("SMTP_URL must have the form smtp[s]://[USER:PASSWORD@]HOST[:PORT]")
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || defaultPortByScheme[address.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.ParseUint(cmp.Or(address.Port(), defaultPortByScheme[address.Scheme]), 10, 16)
	if err != nil {
		return nil, errInvalidURL
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address, got %q", from)
	}

	options := []gomail.Option{gomail.WithPort(int(port)), gomail.WithTimeout(sendTimeout)}
	authenticationType := gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case config.IsLoopbackHost(address.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authenticationType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authenticationType),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return &Client{host: address.Hostname(), options: options, from: from}, nil
}

// Send delivers message to the SMTP server. Its error never holds the recipient's address, so it
// can be logged.
func (c *Client) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if errors.Join(envelope.From(c.from), envelope.To(message.To)) != nil {
		return errors.New("send mail: the recipient is not an email address")
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)

	// go-mail applies ctx only to the dial, and restarts its own timeout at each later stage.
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- c.deliverEnvelope(ctx, envelope) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("send mail: %w", ctx.Err())
	}
}

func (c *Client) deliverEnvelope(ctx context.Context, envelope *gomail.Msg) error {
	client, err := gomail.NewClient(c.host, c.options...)
	if err != nil {
		return fmt.Errorf("create the SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case envelope.IsDelivered():
		return nil // A failed RSET or QUIT does not undo the delivery.
	case !isSendError:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && slices.Contains(recipientStatusCodes, sendError.EnhancedStatusCode()):
		return ErrRecipientRefused
	default:
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
}
