package scheduler_test

import (
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/scheduler"
)

// berlinEightOClock is 08:00 in the default organization's time zone.
var berlinEightOClock = time.Date(2027, time.March, 10, 7, 0, 0, 0, time.UTC)

func newCountingScheduler(db *gorm.DB, isDaily bool) (*scheduler.Scheduler, *atomic.Int32) {
	var runCount atomic.Int32
	job := scheduler.Job{Name: "count", IsDaily: isDaily, Run: func(*gorm.DB, auth.Actor) error {
		runCount.Add(1)
		return nil
	}}
	return scheduler.New(db, []scheduler.Job{job}), &runCount
}

func TestRunCountForTicks(t *testing.T) {
	cases := map[string]struct {
		isDaily     bool
		tickOffsets []time.Duration
		expected    int32
	}{
		"daily job waits for 08:00":           {true, []time.Duration{-time.Minute}, 0},
		"daily job runs at 08:00":             {true, []time.Duration{0}, 1},
		"daily job runs once a day":           {true, []time.Duration{0, 5 * time.Minute, 15 * time.Hour}, 1},
		"daily job catches up after downtime": {true, []time.Duration{15 * time.Hour}, 1},
		"daily job runs again the next day":   {true, []time.Duration{0, 24 * time.Hour}, 2},
		"other job runs at every tick":        {false, []time.Duration{-time.Hour, 0, 5 * time.Minute}, 3},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			jobs, runCount := newCountingScheduler(apitest.NewOrganization(t).DB, testCase.isDaily)

			for _, offset := range testCase.tickOffsets {
				require.NoError(t, jobs.RunDueJobs(t.Context(), berlinEightOClock.Add(offset)))
			}

			require.Equal(t, testCase.expected, runCount.Load())
		})
	}
}

func TestEachOrganizationUsesItsOwnLocalTime(t *testing.T) {
	berlin := apitest.NewOrganization(t)
	auckland := berlin.AddOrganization(apitest.OrganizationOptions{TimeZone: "Pacific/Auckland"})
	actual := map[uuid.UUID]string{}
	job := scheduler.Job{Name: "record", IsDaily: true, Run: func(_ *gorm.DB, actor auth.Actor) error {
		actual[actor.OrgID] = actor.Today().String()
		return nil
	}}

	err := scheduler.New(berlin.DB, []scheduler.Job{job}).RunDueJobs(t.Context(), time.Date(2027, time.March, 9, 23, 30, 0, 0, time.UTC))

	require.NoError(t, err)
	require.Equal(t, map[uuid.UUID]string{auckland.ID: "2027-03-10"}, actual)
}

func TestConcurrentReplicasRunDailyJobOnce(t *testing.T) {
	jobs, runCount := newCountingScheduler(apitest.NewOrganization(t).DB, true)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return jobs.RunDueJobs(t.Context(), berlinEightOClock) })
	}

	require.NoError(t, group.Wait())
	require.EqualValues(t, 1, runCount.Load())
}

func TestRunAllJobsIgnoresHour(t *testing.T) {
	jobs, runCount := newCountingScheduler(apitest.NewOrganization(t).DB, true)

	require.NoError(t, jobs.RunAllJobs(t.Context(), berlinEightOClock.Add(-5*time.Hour)))

	require.EqualValues(t, 1, runCount.Load())
}

func TestFailedDailyJobIsRetriedAtNextTick(t *testing.T) {
	errFirstRun := errors.New("first run fails")
	results := []error{errFirstRun, nil}
	jobs := scheduler.New(apitest.NewOrganization(t).DB, []scheduler.Job{{Name: "flaky", IsDaily: true, Run: func(*gorm.DB, auth.Actor) (err error) {
		err, results = results[0], results[1:]
		return err
	}}})

	require.ErrorIs(t, jobs.RunDueJobs(t.Context(), berlinEightOClock), errFirstRun)
	require.NoError(t, jobs.RunDueJobs(t.Context(), berlinEightOClock.Add(5*time.Minute)))

	require.Empty(t, results)
}

func TestPanicInOneOrganizationDoesNotStopNext(t *testing.T) {
	first := apitest.NewOrganization(t)
	second := first.AddOrganization(apitest.OrganizationOptions{})
	var completedIDs []uuid.UUID
	job := scheduler.Job{Name: "panics", Run: func(_ *gorm.DB, actor auth.Actor) error {
		if actor.OrgID == first.ID {
			panic("defect in a job")
		}
		completedIDs = append(completedIDs, actor.OrgID)
		return nil
	}}

	err := scheduler.New(first.DB, []scheduler.Job{job}).RunDueJobs(t.Context(), berlinEightOClock)

	require.ErrorContains(t, err, "defect in a job")
	require.Equal(t, []uuid.UUID{second.ID}, completedIDs)
}

func TestTickDeletesOnlyExpiredSessions(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Anonymous().Post("/auth/sign-in", apitest.JSON{"email": org.Owner.Email, "password": apitest.Password}).RequireSuccess()
	org.Clock.SetDate("2030-01-01")

	org.RunDueJobs()

	var sessionIDs []uuid.UUID
	require.NoError(t, org.DB.Model(&model.AuthSession{}).Pluck("id", &sessionIDs).Error)
	require.Equal(t, []uuid.UUID{org.NewActor(org.Owner).SessionID}, sessionIDs)
}
