package database

import (
	"context"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
)

type queryCounterKey struct{}

// WithQueryCounter returns a context and the number of statements that have run under it, BEGIN and COMMIT included.
func WithQueryCounter(ctx context.Context) (context.Context, *atomic.Int64) {
	queryCount := new(atomic.Int64)
	return context.WithValue(ctx, queryCounterKey{}, queryCount), queryCount
}

// queryTracer feeds the counter of WithQueryCounter.
type queryTracer struct{}

func (queryTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if queryCount, ok := ctx.Value(queryCounterKey{}).(*atomic.Int64); ok {
		queryCount.Add(1)
	}
	return ctx
}

func (queryTracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
