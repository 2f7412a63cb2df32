package systemtest_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// workload is a small set of records that all workers change, so that their locks collide.
type workload struct {
	*fixture
	people       []*apitest.Client
	projectIDs   []uuid.UUID
	taskIDs      []uuid.UUID
	calendarPath string
}

// worker sends random operations to one replica.
type worker struct {
	*workload
	random  *rand.Rand
	replica *process
	hr      *apitest.Client
}

func newWorkload(f *fixture) *workload {
	w := &workload{fixture: f, people: []*apitest.Client{f.manager, f.employee}, projectIDs: []uuid.UUID{f.projectID, f.createProject("Shop")}}
	for range 3 {
		w.people = append(w.people, f.AddMember(apitest.MemberOptions{Role: model.RoleManager, Manager: f.manager}))
	}
	for _, projectID := range w.projectIDs {
		for _, person := range w.people {
			body := apitest.JSON{"projectId": projectID, "title": "Task", "assigneeId": person.MemberID}
			w.taskIDs = append(w.taskIDs, apitest.Post[openapi.Task](f.Owner, "/tasks", body).ID)
		}
	}
	w.calendarPath = f.CreateDefaultCalendar()
	f.SetWorkflow("expense", "hr")
	f.SetWorkflow("leave", "hr")
	f.SetWorkflow("timesheet", "directManager", "hr")
	// Reimbursing and reopening need a record whichever operations have run before them.
	f.Owner.Approve(f.createExpense())
	f.employee.Post("/timesheets/"+f.today.WeekStart().AddDays(-7).String()+"/submit", nil).RequireSuccess()
	return w
}

func chooseItem[Item any](w *worker, items []Item) Item { return items[w.random.IntN(len(items))] }

// signIn returns a random person with a new auth session, since a deactivation revokes the earlier ones.
func (w *worker) signIn() *apitest.Client {
	person := w.replica.connect(chooseItem(w, w.people))
	return person.WithToken(apitest.Decode[openapi.Token](person.Post("/auth/sign-in", apitest.JSON{"email": person.Email, "password": apitest.Password})).Token)
}

func (w *worker) chooseMemberID() uuid.UUID { return chooseItem(w, w.people).MemberID }

// chooseRecordID returns the id of a random row that matches condition, or one that the API answers with 404.
func (w *worker) chooseRecordID(table, condition string) string {
	var ids []string
	if err := w.DB.Table(table).Where(condition).Order("id").Pluck("id", &ids).Error; err != nil || len(ids) == 0 {
		return uuid.NewString()
	}
	return chooseItem(w, ids)
}

func (w *worker) choosePendingApprovalPath() string {
	return "/approvals/" + w.chooseRecordID("approvals", "decision = 'pending'")
}

func (w *worker) chooseProjectMemberPath() string {
	return fmt.Sprintf("/projects/%s/members/%s", chooseItem(w, w.projectIDs), w.chooseMemberID())
}

func (w *worker) withRandomProject(body apitest.JSON) apitest.JSON {
	return body.With(apitest.JSON{"projectId": chooseItem(w, w.projectIDs)})
}

func (w *worker) importPeople() *apitest.Response {
	lines := []string{"Email,Team,Vacation (entitled)"}
	for _, index := range w.random.Perm(len(w.people)) {
		lines = append(lines, fmt.Sprintf("%s,Team %d,%d", w.people[index].Email, w.random.IntN(100), 100+w.random.IntN(100)))
	}
	return w.hr.Upload(http.MethodPost, "/member-imports", "people.csv", []byte(strings.Join(lines, "\n")))
}

var workloadOperations = map[string]func(w *worker) *apitest.Response{
	"request leave": func(w *worker) *apitest.Response {
		return w.signIn().Post("/leave-requests", w.newLeaveBody(w.random.IntN(20)))
	},
	"cancel leave": func(w *worker) *apitest.Response {
		return w.hr.Post("/leave-requests/"+w.chooseRecordID("leave_requests", "status <> 'rejected'")+"/cancel", nil)
	},
	"claim expense": func(w *worker) *apitest.Response {
		return w.signIn().Post("/expenses", w.withRandomProject(w.newExpenseBody()))
	},
	"reimburse": func(w *worker) *apitest.Response {
		return w.hr.Post("/reimbursements", apitest.JSON{"expenseIds": []string{w.chooseRecordID("expenses", "status IN ('approved', 'reimbursed')")}})
	},
	"log time": func(w *worker) *apitest.Response {
		return w.signIn().Post("/time-entries", w.withRandomProject(w.newTimeEntryBody(1+w.random.IntN(50))))
	},
	"start timer": func(w *worker) *apitest.Response {
		return w.signIn().Post("/time-entries", w.withRandomProject(apitest.JSON{"id": uuid.New(), "start": w.Clock.Now()}))
	},
	"submit week": func(w *worker) *apitest.Response {
		return w.signIn().Post("/timesheets/"+w.today.WeekStart().AddDays(-7*(1+w.random.IntN(6))).String()+"/submit", nil)
	},
	"reopen week": func(w *worker) *apitest.Response {
		return w.hr.Post("/submitted-timesheets/"+w.chooseRecordID("timesheets", "submitted_at IS NOT NULL")+"/reopen", nil)
	},
	"approve": func(w *worker) *apitest.Response { return w.hr.Post(w.choosePendingApprovalPath()+"/approve", nil) },
	"reject": func(w *worker) *apitest.Response {
		return w.hr.Post(w.choosePendingApprovalPath()+"/reject", apitest.JSON{"comment": "No"})
	},
	"reassign approval": func(w *worker) *apitest.Response {
		return w.hr.Post(w.choosePendingApprovalPath()+"/reassign", apitest.JSON{"approverId": w.Owner.MemberID})
	},
	"deactivate and reactivate": func(w *worker) *apitest.Response {
		path := "/members/" + w.chooseMemberID().String()
		if response := w.hr.Post(path+"/deactivate", nil); response.Status != http.StatusOK {
			return response
		}
		return w.hr.Post(path+"/reactivate", nil)
	},
	"change manager": func(w *worker) *apitest.Response {
		return w.hr.Put("/members/"+w.chooseMemberID().String(), apitest.JSON{"displayName": "Ana", "role": "manager", "managerId": w.chooseMemberID()})
	},
	"set delegate": func(w *worker) *apitest.Response {
		return w.signIn().Put("/me/delegate", apitest.JSON{"delegateId": w.chooseMemberID()})
	},
	"rename": func(w *worker) *apitest.Response {
		return w.signIn().Put("/me", apitest.JSON{"displayName": "Ben", "language": "en"})
	},
	"import people": (*worker).importPeople,
	"add holiday": func(w *worker) *apitest.Response {
		return w.hr.Post(w.calendarPath+"/holidays", apitest.JSON{"date": w.today.AddDays(w.random.IntN(140)), "name": "Holiday"})
	},
	"set schedule": func(w *worker) *apitest.Response {
		return w.hr.Post("/work-schedules", apitest.JSON{"weekdays": []int{1 + w.random.IntN(2), 3, 4, 5}, "hoursPerDay": 8})
	},
	"adjust balance": func(w *worker) *apitest.Response {
		body := apitest.JSON{"memberId": w.chooseMemberID(), "leaveTypeId": w.leaveTypeID, "year": w.today.Year(), "days": 1, "reason": "Overtime"}
		return w.hr.Post("/leave-balances/adjust", body)
	},
	"assign task": func(w *worker) *apitest.Response {
		return w.hr.Post("/tasks/"+chooseItem(w, w.taskIDs).String()+"/assign", apitest.JSON{"assigneeId": w.chooseMemberID()})
	},
	"change budget and owner": func(w *worker) *apitest.Response {
		body := apitest.JSON{
			"name": "Project", "startDate": w.today.AddDays(-60), "ownerId": w.chooseMemberID(),
			"budget": fmt.Sprint(100 + w.random.IntN(5000)), "hourlyRate": "50",
		}
		return w.hr.Put("/projects/"+chooseItem(w, w.projectIDs).String(), body)
	},
	"add project member":    func(w *worker) *apitest.Response { return w.hr.Put(w.chooseProjectMemberPath(), nil) },
	"remove project member": func(w *worker) *apitest.Response { return w.hr.Delete(w.chooseProjectMemberPath()) },
}
