package auth

import (
	"crypto/sha256"
	"fmt"
	"math"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/model"
)

// RetryAfterParam names the error parameter that holds the seconds until a rate limit ends.
const RetryAfterParam = "retryAfterSeconds"

// ipv6PrefixLength is the network that one subscriber typically controls.
const ipv6PrefixLength = 64

// countAttemptQuery counts in fixed windows. Attempts past the limit do not extend a window.
const countAttemptQuery = `
	INSERT INTO rate_limits AS counter (key, attempt_count, expires_at) VALUES (@key, 1, @expiresAt)
	ON CONFLICT (key) DO UPDATE SET
		attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
		expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
	RETURNING *`

// RateLimit allows MaxAttempts per Window under Key. The count is in PostgreSQL, so it holds across replicas.
type RateLimit struct {
	Key         string
	MaxAttempts int
	Window      time.Duration
}

// CountAttempt records an attempt and returns a rate-limit error when it is past the limit.
// db must not be a transaction that a refusal rolls back.
func (limit RateLimit) CountAttempt(db *gorm.DB, now time.Time) error {
	var counter model.RateLimit
	arguments := map[string]any{"key": hashKey(limit.Key), "now": now, "expiresAt": now.Add(limit.Window)}
	if err := db.Raw(countAttemptQuery, arguments).Scan(&counter).Error; err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if counter.AttemptCount <= limit.MaxAttempts {
		return nil
	}
	return apperror.New(apperror.KindRateLimited, apperror.CodeRateLimited, "too many attempts").
		WithParams(apperror.Params{RetryAfterParam: int(math.Ceil(counter.ExpiresAt.Sub(now).Seconds()))})
}

// hashKey keeps email and IP addresses out of the table.
func hashKey(key string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(key))) }

// LimitClientAddress counts one request against the per-minute limit of the actor's address.
func LimitClientAddress(db *gorm.DB, actor Actor, maxPerMinute int) error {
	return RateLimit{"address " + formatNetwork(actor.ClientAddress), maxPerMinute, time.Minute}.CountAttempt(db, actor.Now)
}

func formatNetwork(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return address.String()
}
