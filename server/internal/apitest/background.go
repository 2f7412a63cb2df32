package apitest

import (
	"github.com/stretchr/testify/require"

	"crewline/internal/model"
	"crewline/internal/scheduler"
)

// RunDueJobs runs one tick of the scheduler at the test's clock.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	require.NoError(s.t, scheduler.New(s.DB, scheduler.Jobs).RunDueJobs(s.t.Context(), s.Clock.Now()))
}

// RunJobs does what the run-jobs command does, at the test's clock.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, scheduler.New(s.DB, scheduler.Jobs).RunAllJobs(s.t.Context(), s.Clock.Now()))
}

// ListEmails returns the emails queued for address, oldest first. No sender empties a test's outbox.
func (s *Server) ListEmails(address string) []model.OutboxEmail {
	s.t.Helper()
	var emails []model.OutboxEmail
	require.NoError(s.t, s.DB.Where("recipient = ?", address).Order("created_at, id").Find(&emails).Error)
	return emails
}
