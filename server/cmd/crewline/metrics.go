package main

import (
	"context"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"
)

const metricsReadTimeout = 10 * time.Second

// serveMetrics serves metrics and profiles on their own address, which keeps them off the public API.
func serveMetrics(ctx context.Context, address string, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	if err := prometheus.Register(collectors.NewDBStatsCollector(pool, "crewline")); err != nil {
		return err
	}
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.Handler())
	router.HandleFunc("GET /debug/pprof/", pprof.Index)
	router.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return listenAndServe(ctx, "metrics", address, &http.Server{Handler: router, ReadTimeout: metricsReadTimeout})
}
