// Package mailaddress defines which email addresses the server accepts and how it compares them.
package mailaddress

import (
	"net/mail"
	"strings"
)

// maxLength is the longest address that SMTP carries.
const maxLength = 254

// Normalize returns the trimmed, lower-case form in which an address is stored and compared.
func Normalize(address string) string { return strings.ToLower(strings.TrimSpace(address)) }

// IsValid reports whether address is a bare address, with no display name, at a dotted domain.
func IsValid(address string) bool {
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxLength {
		return false
	}
	_, domain, _ := strings.Cut(address, "@")
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
