package mail

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// errInvalidSMTPURL omits the URL, which can hold a password.
var errInvalidSMTPURL = errors.New("SMTP_URL must have the form smtp://[user:password@]host[:port] or smtps://[user:password@]host[:port]")

// newSMTPClient reads smtps:// as implicit TLS and smtp:// as STARTTLS, which is mandatory when a
// password would cross the network. A relay on loopback is used without TLS.
func newSMTPClient(smtpURL string) (*gomail.Client, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errInvalidSMTPURL
	}
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	switch {
	case address.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case isLoopback(address.Hostname()):
		authType = gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	case address.User != nil:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	if address.Port() != "" {
		if port, err = strconv.Atoi(address.Port()); err != nil {
			return nil, errInvalidSMTPURL
		}
	}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(address.Hostname(), append(options, gomail.WithPort(port))...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return client, nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// isRecipientRefused reports whether the SMTP server said that the recipient's mailbox does not exist (RFC 3463,
// 5.1.x). Other permanent errors, such as a denied relay, are retried because an administrator can correct them.
func isRecipientRefused(err error) bool {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	return isSendError && sendError.Reason == gomail.ErrSMTPRcptTo && strings.HasPrefix(sendError.EnhancedStatusCode(), "5.1.")
}
