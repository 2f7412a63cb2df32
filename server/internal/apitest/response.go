package apitest

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"

	"github.com/stretchr/testify/require"

	"crewline/internal/openapi"
)

// StatusDisconnected is the Status of a request that got no complete response.
const StatusDisconnected = 0

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	server  *Server
	request *http.Request
}

// receive sends the request. After an error, Status is StatusDisconnected.
func (r *Response) receive() error {
	httpResponse, err := r.server.httpClient.Do(r.request)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()
	if r.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return err
	}
	r.Status, r.Header = httpResponse.StatusCode, httpResponse.Header
	return nil
}

// String describes the exchange for a failure message. The cause of a 5xx is only in the server's log.
func (r *Response) String() string {
	description := fmt.Sprintf("%s %s answered %d %.2000s", r.request.Method, r.request.URL.RequestURI(), r.Status, r.Body)
	if r.Status >= http.StatusInternalServerError {
		description += "\n" + r.server.readErrorLog()
	}
	return description
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.server.t.Helper()
	require.Equal(r.server.t, expected, r.Status, r)
	return r
}

// RequireSuccess stops the test unless the response has a 2xx status.
func (r *Response) RequireSuccess() *Response {
	r.server.t.Helper()
	require.True(r.server.t, r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices, r)
	return r
}

// RequireCode stops the test unless the response is a problem with the expected status and code.
func (r *Response) RequireCode(expectedStatus int, expectedCode string) *Response {
	r.server.t.Helper()
	require.Equal(r.server.t, expectedCode, r.RequireStatus(expectedStatus).Problem().Code, r)
	return r
}

// RequireFieldError stops the test unless the response is a 422 that reports expectedCode at field.
func (r *Response) RequireFieldError(field, expectedCode string) *Response {
	r.server.t.Helper()
	problem := r.RequireStatus(http.StatusUnprocessableEntity).Problem()
	require.Contains(r.server.t, problem.Errors, openapi.FieldError{Field: field, Code: expectedCode}, r)
	return r
}

// Problem is an error response. Numbers in Params are float64.
type Problem struct {
	Code   string
	Errors []openapi.FieldError
	Params map[string]any
}

// Problem decodes the body of an error response.
func (r *Response) Problem() Problem {
	r.server.t.Helper()
	return Decode[Problem](r)
}

// Decode returns the JSON body of response.
func Decode[Body any](response *Response) Body {
	response.server.t.Helper()
	var body Body
	require.NoError(response.server.t, json.Unmarshal(response.Body, &body), response)
	return body
}

// SortedStatuses returns the statuses of responses in ascending order.
func SortedStatuses(responses []*Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	slices.Sort(statuses)
	return statuses
}
