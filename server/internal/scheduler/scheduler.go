// Package scheduler runs each organization's recurring jobs in its own local time.
package scheduler

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const (
	tickSchedule   = "*/5 * * * *"
	dailyStartHour = 8
	jobTimeout     = 2 * time.Minute
)

// Scheduler runs jobs. Any number of replicas may run one on the same database.
type Scheduler struct {
	db   *gorm.DB
	jobs []Job
}

// New returns a scheduler of jobs.
func New(db *gorm.DB, jobs []Job) *Scheduler { return &Scheduler{db: db, jobs: jobs} }

// Run ticks at once, which catches up after downtime, and then every five minutes until ctx ends.
func (s *Scheduler) Run(ctx context.Context) error {
	tick := cron.NewChain(cron.SkipIfStillRunning(cron.DiscardLogger)).Then(cron.FuncJob(func() {
		if err := s.RunDueJobs(ctx, database.Now()); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "run scheduled jobs", "error", err)
		}
		slog.DebugContext(ctx, "scheduler tick finished")
	}))
	runner := cron.New(cron.WithLocation(time.UTC))
	if _, err := runner.AddJob(tickSchedule, tick); err != nil {
		return err
	}
	runner.Start()
	tick.Run()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunDueJobs is one tick. A daily job runs where it is 08:00 or later and the job has not completed that day.
func (s *Scheduler) RunDueJobs(ctx context.Context, now time.Time) error {
	return s.runForAllOrganizations(ctx, now, runIfDue)
}

// RunAllJobs runs every job whatever the hour. The jobs themselves skip what they have already done.
func (s *Scheduler) RunAllJobs(ctx context.Context, now time.Time) error {
	return s.runForAllOrganizations(ctx, now, runAlways)
}

// runPolicy decides whether job runs for actor's organization, and runs it in a transaction on db.
type runPolicy func(ctx context.Context, db *gorm.DB, actor auth.Actor, job Job) error

// runForAllOrganizations runs the jobs and then deletes expired rows. It continues after a failure and returns all of them.
func (s *Scheduler) runForAllOrganizations(ctx context.Context, now time.Time, policy runPolicy) error {
	var organizations []model.Organization
	if err := s.db.WithContext(ctx).Order("id").Find(&organizations).Error; err != nil {
		return fmt.Errorf("list organizations: %w", err)
	}
	var failures []error
	for _, organization := range organizations {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		actor := auth.NewSystemActor(organization, now)
		for _, job := range s.jobs {
			if err := s.runIsolated(ctx, actor, job, policy); err != nil {
				failures = append(failures, fmt.Errorf("job %s of organization %s: %w", job.Name, organization.ID, err))
			}
		}
	}
	db := s.db.WithContext(ctx)
	failures = append(failures, auth.DeleteExpired(db, now), notification.DeleteOldReminders(db, now))
	return errors.Join(failures...)
}

// runIsolated bounds a job's time and turns its panic into an error.
func (s *Scheduler) runIsolated(ctx context.Context, actor auth.Actor, job Job, policy runPolicy) (err error) {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return policy(ctx, s.db, actor, job)
}

func runAlways(ctx context.Context, db *gorm.DB, actor auth.Actor, job Job) error {
	return database.RunTransaction(ctx, db, func(tx *gorm.DB) error { return job.Run(tx, actor) })
}

// runIfDue records a daily run in the job's own transaction. A failed run is therefore
// repeated at the next tick, and a second replica waits for the row and then skips the job.
func runIfDue(ctx context.Context, db *gorm.DB, actor auth.Actor, job Job) error {
	if !job.IsDaily {
		return runAlways(ctx, db, actor, job)
	}
	if actor.Now.In(actor.Location).Hour() < dailyStartHour {
		return nil
	}
	return database.RunTransaction(ctx, db, func(tx *gorm.DB) error {
		claim := tx.Exec(`
			INSERT INTO job_runs (org_id, job_name, date) VALUES (?, ?, ?)
			ON CONFLICT (org_id, job_name) DO UPDATE SET date = excluded.date WHERE job_runs.date <> excluded.date`,
			actor.OrgID, job.Name, actor.Today())
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		return job.Run(tx, actor)
	})
}
