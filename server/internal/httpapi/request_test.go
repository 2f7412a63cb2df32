package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func postRawInvite(client *apitest.Client, body string) *apitest.Response {
	return client.Send(http.MethodPost, "/invites", "application/json", []byte(body))
}

func TestInvalidFieldIsNamed(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner
	cases := []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"email", nil, "required"},
		{"email", "   ", "required"},
		{"email", "ana", "invalid"},
		{"email", 7, "invalid"},
		{"displayName", strings.Repeat("明", 81), "too_long"},
		{"displayName", "A\x00na", "invalid"},
		{"role", "admin", "invalid"},
		{"managerId", "7", "invalid"},
		{"hireDate", "2027-02-30", "invalid"},
		{"hireDate", "0000-01-01", "invalid"},
	}
	for _, testCase := range cases {
		body := apitest.JSON{"email": "ana@example.com"}
		body[testCase.field] = testCase.value
		owner.Post("/invites", body).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestEveryMissingFieldIsReported(t *testing.T) {
	actual := apitest.NewServer(t).Anonymous().Post("/auth/sign-in", nil).RequireCode(422, "validation_failed").Problem().Errors

	assert.Equal(t, []openapi.FieldError{{Field: "email", Code: "required"}, {Field: "password", Code: "required"}}, actual)
}

func TestInvalidArrayItemIsNamedByIndex(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	owner.Put("/workflows/leave", apitest.JSON{"steps": []any{"hr", "nobody"}}).RequireFieldError("steps.1", "invalid")
	owner.Put("/workflows/leave", apitest.JSON{"steps": []any{"hr", nil}}).RequireFieldError("steps.1", "required")
}

func TestFieldInAnotherLetterCaseIsValidatedToo(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	postRawInvite(owner, `{"email": "ana@example.com", "TEAM": "\u0000"}`).RequireFieldError("team", "invalid")
}

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	owner.Get("/members?limit=0").RequireFieldError("limit", "too_small")
	owner.Get("/members?limit=201").RequireFieldError("limit", "too_large")
	owner.Get("/members?status=retired").RequireFieldError("status", "invalid")
	owner.Get("/members?search=%00").RequireFieldError("search", "invalid")
	owner.Get("/members?search=%FF").RequireFieldError("search", "invalid")
}

func TestUnparsableParameterIsMalformed(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	for _, path := range []string{"/members/7", "/members?limit=many", "/members?managerId=7", "/members?cursor=x", "/audit-entries?from=yesterday"} {
		owner.Get(path).RequireStatus(400)
	}
}

func TestCompressedBodyIsRefused(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	owner.WithHeader("Content-Encoding", "gzip").Post("/invites", nil).RequireCode(400, "malformed_request")
}

func TestUnknownRouteIsProblem(t *testing.T) {
	response := apitest.NewServer(t).Anonymous().Get("/nowhere").RequireCode(404, "not_found")

	assert.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
}

func TestUnknownDeviceTimeZoneIsIgnored(t *testing.T) {
	apitest.NewOrganization(t).Owner.WithHeader("X-Time-Zone", "Mars/Olympus").Get("/me").RequireStatus(200)
}
