package report_test

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

const march = "?from=2027-03-01&to=2027-03-31"

func addProject(owner *apitest.Client, name string, members ...*apitest.Client) uuid.UUID {
	projectID := apitest.Post[openapi.Project](owner, "/projects", apitest.JSON{"name": name, "startDate": "2026-01-01"}).ID
	for _, member := range members {
		owner.Put("/projects/"+projectID.String()+"/members/"+member.MemberID.String(), nil).RequireSuccess()
	}
	return projectID
}

func logMinutes(member *apitest.Client, projectID uuid.UUID, date string, minutes int) {
	start := civil.MustParseDate(date).StartIn(time.UTC).Add(8 * time.Hour)
	end := start.Add(time.Duration(minutes) * time.Minute)
	member.Post("/time-entries", apitest.JSON{"id": uuid.New(), "projectId": projectID, "start": start, "end": end}).RequireSuccess()
}

// getCSVLines drops the byte order mark.
func getCSVLines(client *apitest.Client, path string) []string {
	content := string(client.Get(path).RequireSuccess().Body)
	return strings.Split(strings.TrimSpace(strings.TrimPrefix(content, "\uFEFF")), "\n")
}

func mapPointsByDate(chart openapi.Chart) map[string]float64 {
	values := map[string]float64{}
	for _, point := range chart.Points {
		values[point.StartDate.String()] = point.Value
	}
	return values
}

const firstQuarter = "?from=2027-01-01&to=2027-03-31"
