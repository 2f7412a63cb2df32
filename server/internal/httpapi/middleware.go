package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"crewline/internal/database"
)

type operationIDKey struct{}

func newRequestDurationMetric(registerer prometheus.Registerer) *prometheus.HistogramVec {
	return promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "crewline_http_request_duration_seconds",
		Help: "Time to answer an API request.",
	}, []string{"operation", "status"})
}

// observeRequest logs and measures a request. It records the operation and never the URL,
// headers or body, which can hold tokens, codes and personal data.
func (s *Server) observeRequest(c *fiber.Ctx) error {
	start := time.Now()
	ctx, queryCount := database.WithQueryCounter(c.UserContext())
	c.SetUserContext(ctx)
	handlerErr := c.Next()
	if handlerErr != nil {
		if err := writeProblem(c, handlerErr); err != nil {
			return err
		}
	}

	duration, status := time.Since(start), c.Response().StatusCode()
	operationID, _ := c.Locals(operationIDKey{}).(string)
	operationID = cmp.Or(operationID, "other")
	s.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("operation", operationID),
		slog.Int("status", status),
		slog.Float64("durationMs", float64(duration)/float64(time.Millisecond)),
		slog.Int64("queryCount", queryCount.Load()),
	}
	if actor := getActor(c.UserContext()); actor.HasOrganization() {
		attributes = append(attributes, slog.String("memberId", actor.MemberID.String()))
	}
	if status >= fiber.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", handlerErr))
	}
	s.logger.LogAttrs(c.UserContext(), level, "request", attributes...)
	return nil
}

// recoverPanic turns a panic into an internal error that carries its stack trace to the request log.
func recoverPanic(c *fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}

func setResponseHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
