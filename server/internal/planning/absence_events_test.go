package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/live"
	"crewline/internal/model"
)

func (f fixture) newAbsenceMessage() live.Message {
	return live.Message{Type: live.TypeUpdated, SubjectType: model.SubjectTypeAbsence, SubjectID: f.employee.MemberID}
}

func TestColleagueGetsOnlyAnAbsenceEventForApprovedLeave(t *testing.T) {
	f := newFixture(t)
	stream := f.AddEmployee().OpenEvents()

	f.takeLeave(f.employee, monday, friday)

	assert.Equal(t, []live.Message{f.newAbsenceMessage()}, stream.Drain())
}

func TestColleagueGetsAnAbsenceEventForCancelledLeave(t *testing.T) {
	f := newFixture(t)
	requestID := f.takeLeave(f.employee, monday, friday)
	stream := f.AddEmployee().OpenEvents()

	f.employee.Post("/leave-requests/"+requestID.String()+"/cancel", nil).RequireSuccess()

	assert.Contains(t, stream.Drain(), f.newAbsenceMessage())
}

func TestColleagueGetsNoEventForPendingLeave(t *testing.T) {
	f := newFixture(t)
	stream := f.AddEmployee().OpenEvents()

	f.requestLeave(f.employee, monday, friday)

	assert.Empty(t, stream.Drain())
}
