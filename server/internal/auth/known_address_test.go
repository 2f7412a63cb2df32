package auth

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAddressHashDependsOnTheSecret(t *testing.T) {
	actor := Actor{ClientAddress: netip.MustParseAddr("192.0.2.1")}

	assert.NotEqual(t, NewAuthenticator(nil, "first").hashAddress(actor), NewAuthenticator(nil, "second").hashAddress(actor))
}
