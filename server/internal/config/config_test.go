package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/config"
)

func loadWithSetting(t *testing.T, name, value string) (config.Config, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres:///crewline")
	t.Setenv("JWT_SECRET", strings.Repeat("s", 32))
	t.Setenv("MAIL_FROM", "")
	t.Setenv(name, value)
	settings, err := config.Load()
	if err != nil {
		return settings, err
	}
	return settings, settings.ValidateForServing()
}

func TestInvalidSettingIsNamed(t *testing.T) {
	invalidValuesByName := map[string]string{
		"DATABASE_URL":       "",
		"DATABASE_POOL_SIZE": "1",
		"JWT_SECRET":         strings.Repeat("s", 31),
		"AUTH_RATE_LIMIT":    "0",
		"TRUSTED_PROXIES":    "proxy.example.com",
		"SMTP_URL":           "smtp://mail.example.com",
	}
	for name, value := range invalidValuesByName {
		t.Run(name, func(t *testing.T) {
			_, err := loadWithSetting(t, name, value)
			assert.ErrorContains(t, err, name)
		})
	}
}

func TestTrustedProxiesAreAddressesOrRanges(t *testing.T) {
	settings, err := loadWithSetting(t, "TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")
	require.NoError(t, err)

	actual, err := settings.ParseTrustedProxies()

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("10.0.0.0/8")}, actual)
}
