package mailaddress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/mailaddress"
)

func TestUsualAddressesAreValid(t *testing.T) {
	for _, address := range []string{"ana@example.com", "o'brien+hr@mail.example.co.uk", "josé@müller.example"} {
		assert.True(t, mailaddress.IsValid(address), address)
	}
}

func TestAnythingButOneBareAddressIsInvalid(t *testing.T) {
	addresses := []string{
		"", "ana", "ana@example", "ana@example.com.", "Ana <ana@example.com>", "ana@[192.0.2.1]",
		"ana@example.com, ben@example.com", "ana@example.com\r\nBcc: ben@example.com",
	}
	for _, address := range addresses {
		assert.False(t, mailaddress.IsValid(address), address)
	}
}
