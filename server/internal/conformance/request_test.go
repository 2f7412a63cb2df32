package conformance_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

// row is one valid request and who may make it. $name stands for fixture.values[name].
// The body of an upload is the content of its file.
type row struct {
	route  string
	body   string
	policy policy
}

var (
	rowsByArea = map[string][]row{
		"account": accountRows,
		"people":  slices.Concat(peopleRows, notificationRows, onboardingRows, reviewRows),
		"work":    slices.Concat(projectRows, timeRows, expenseRows, reportRows),
		"leave":   slices.Concat(calendarRows, leaveRows, planningRows, approvalRows),
	}
	// featureRows end no session of a caller, unlike accountRows.
	featureRows = slices.Concat(rowsByArea["people"], rowsByArea["work"], rowsByArea["leave"])
	allRows     = slices.Concat(accountRows, featureRows)
)

var (
	placeholderPattern   = regexp.MustCompile(`\$\w+`)
	pathParameterPattern = regexp.MustCompile(`\{\w+\}`)
)

// getPath returns the method and path of r, without its query.
func (r row) getPath() string {
	path, _, _ := strings.Cut(r.route, "?")
	return path
}

// getRouteKey returns the method and path of r, with "*" for each path parameter.
func (r row) getRouteKey() string { return placeholderPattern.ReplaceAllString(r.getPath(), "*") }

// loadOperations returns the contract's operations by the key of row.getRouteKey.
func loadOperations(t require.TestingT) map[string]*openapi3.Operation {
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	operations := map[string]*openapi3.Operation{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+pathParameterPattern.ReplaceAllString(path, "*")] = operation
		}
	}
	return operations
}

// getBodySchema returns nil when operation takes no body of contentType.
func getBodySchema(operation *openapi3.Operation, contentType string) *openapi3.Schema {
	if operation.RequestBody == nil || operation.RequestBody.Value.Content[contentType] == nil {
		return nil
	}
	return operation.RequestBody.Value.Content[contentType].Schema.Value
}

const (
	jsonContentType      = "application/json"
	multipartContentType = "multipart/form-data"
)

// request is a row with its placeholders replaced.
type request struct {
	operation *openapi3.Operation
	method    string
	path      string
	query     url.Values
	body      string
}

func (f *fixture) buildRequest(r row) request {
	operation := f.operations[r.getRouteKey()]
	require.NotNil(f.t, operation, "the contract has no operation for %s", r.route)
	method, target, _ := strings.Cut(f.expandPlaceholders(r.route), " ")
	path, rawQuery, _ := strings.Cut(target, "?")
	query, err := url.ParseQuery(rawQuery)
	require.NoError(f.t, err)
	return request{operation: operation, method: method, path: path, query: query, body: f.expandPlaceholders(r.body)}
}

func (f *fixture) expandPlaceholders(text string) string {
	return os.Expand(text, func(name string) string {
		value, isDefined := f.values[name]
		require.True(f.t, isDefined, "the fixture has no value for $%s", name)
		return value
	})
}

func (r request) withParameter(name, value string) request {
	r.query = maps.Clone(r.query)
	r.query.Set(name, value)
	return r
}

// withProperty returns r with one property of its JSON body set to rawValue.
func (r request) withProperty(name, rawValue string) request {
	var properties map[string]json.RawMessage
	if err := json.Unmarshal([]byte(r.body), &properties); err != nil {
		panic(err)
	}
	properties[name] = json.RawMessage(rawValue)
	r.body = encodeJSON(properties)
	return r
}

func encodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}

func (r request) isUpload() bool { return getBodySchema(r.operation, multipartContentType) != nil }

func (r request) isWrite() bool { return r.method != http.MethodGet }

func (r request) isWebSocket() bool { return r.operation.OperationID == "streamEvents" }

func (f *fixture) sendRequest(who caller, r request) *apitest.Response {
	f.t.Helper()
	target := strings.TrimSuffix(r.path+"?"+r.query.Encode(), "?")
	if r.isUpload() {
		return f.clients[who].Upload(r.method, target, "file", []byte(r.body))
	}
	return f.clients[who].Send(r.method, target, jsonContentType, []byte(r.body))
}

// tryRequest sends r and undoes what it changed.
func (f *fixture) tryRequest(who caller, r request) *apitest.Response {
	f.t.Helper()
	response := f.sendRequest(who, r)
	if r.isWrite() && response.Status < http.StatusMultipleChoices {
		f.snapshot.restore()
	}
	return response
}

// listFirstRows returns one row for each operation but the WebSocket.
func (f *fixture) listFirstRows() []row {
	var rows []row
	isListed := map[string]bool{}
	for _, r := range allRows {
		if !isListed[r.getRouteKey()] && !f.buildRequest(r).isWebSocket() {
			rows, isListed[r.getRouteKey()] = append(rows, r), true
		}
	}
	return rows
}

// chooseCaller prefers HR, whose requests pass the most permission checks.
func (r row) chooseCaller() caller {
	if slices.Contains(r.policy.allowed, hr) {
		return hr
	}
	return r.policy.allowed[0]
}

// buildRequestWith is buildRequest with another value for one placeholder.
func (f *fixture) buildRequestWith(r row, name, value string) request {
	changed := *f
	changed.values = maps.Clone(f.values)
	changed.values[name] = value
	return changed.buildRequest(r)
}

func listQueryParameters(operation *openapi3.Operation) []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

func listBodyProperties(operation *openapi3.Operation) openapi3.Schemas {
	if schema := getBodySchema(operation, jsonContentType); schema != nil {
		return schema.Properties
	}
	return nil
}
