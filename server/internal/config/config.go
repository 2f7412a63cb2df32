// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds every setting of the server.
type Config struct {
	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	JWTSecret        string     `env:"JWT_SECRET"`
	HTTPAddr         string     `env:"HTTP_ADDR"          envDefault:"127.0.0.1:8080"`
	MetricsAddr      string     `env:"METRICS_ADDR"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	StorageDir       string     `env:"STORAGE_DIR"        envDefault:"storage"`
	SMTPURL          string     `env:"SMTP_URL"`
	MailFrom         string     `env:"MAIL_FROM"`
	AuthRateLimit    int        `env:"AUTH_RATE_LIMIT"    envDefault:"600"`
	LogLevel         slog.Level `env:"LOG_LEVEL"          envDefault:"info"`
}

// Load reads and checks the settings that every command needs.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	// The library's message names the struct field, which an administrator does not know.
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if config.DatabasePoolSize < 2 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE must be at least 2, got %d", config.DatabasePoolSize)
	}
	if config.SMTPURL != "" && config.MailFrom == "" {
		return Config{}, errors.New("MAIL_FROM is required when SMTP_URL is set")
	}
	return config, nil
}

// ValidateForServing checks the settings that only the HTTP server needs.
func (c Config) ValidateForServing() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret))
	}
	if c.AuthRateLimit < 1 {
		return fmt.Errorf("AUTH_RATE_LIMIT must be at least 1, got %d", c.AuthRateLimit)
	}
	_, err := c.ParseTrustedProxies()
	return err
}

// ParseTrustedProxies returns TRUSTED_PROXIES as prefixes. A plain address is a prefix of full length.
func (c Config) ParseTrustedProxies() ([]netip.Prefix, error) {
	prefixes := make([]netip.Prefix, 0, len(c.TrustedProxies))
	for _, entry := range c.TrustedProxies {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR range", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
