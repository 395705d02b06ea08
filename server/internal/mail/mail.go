// Package mail sends plain-text messages over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"kinme.app/server/internal/config"
)

// sendTimeout is shorter than the app's request timeout, so the app gets a definite refusal.
const sendTimeout = 10 * time.Second

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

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

	client, err := gomail.NewClient(c.host, c.options...)
	if err != nil {
		return fmt.Errorf("create the SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err = client.DialAndSendWithContext(ctx, envelope)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
