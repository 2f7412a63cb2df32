package conformance_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

// input is one query parameter or body property of a request. setValue takes JSON.
type input struct {
	name     string
	schema   *openapi3.Schema
	setValue func(rawValue string) request
}

func listInputs(base request) []input {
	var inputs []input
	for _, parameter := range listQueryParameters(base.operation) {
		inputs = append(inputs, input{parameter.Name, parameter.Schema.Value, func(rawValue string) request {
			text := rawValue
			// A value that is no JSON string stays as it is written.
			_ = json.Unmarshal([]byte(rawValue), &text)
			return base.withParameter(parameter.Name, text)
		}})
	}
	for name, property := range listBodyProperties(base.operation) {
		inputs = append(inputs, input{name, property.Value, func(rawValue string) request { return base.withProperty(name, rawValue) }})
	}
	return inputs
}

var (
	wrongTypeValues = []string{`null`, `{"a": []}`, `"a\u0000"`}
	extremeNumbers  = []string{`0`, `0.0000001`, `1e308`, `99999999999999999999`, `"NaN"`}
	extremeValues   = map[string][]string{
		"uuid":      {`""`, `"00000000-0000-0000-0000-000000000000"`},
		"date":      {`""`, `"0001-01-01"`, `"1900-01-01"`, `"2199-12-31"`, `"9999-12-31"`, `"2027-02-30"`},
		"date-time": {`"0001-01-01T00:00:00Z"`, `"1900-01-01T00:00:00+23:59"`, `"2199-12-31T23:59:59.999999999-23:59"`, `"9999-12-31T23:59:59Z"`},
		"decimal":   {`""`, `"-1"`, `"1e999999999"`, `"NaN"`, `"999999999999999999999999"`, `"1000000000000"`, `"0.0000000000000000000001"`},
	}
)

// listExtremeValues returns JSON values at and beyond the edges of schema, also for the values nested in it.
func listExtremeValues(schema *openapi3.Schema) []string {
	values := slices.Concat(wrongTypeValues, extremeValues[schema.Format])
	switch {
	case schema.MaxLength != nil && extremeValues[schema.Format] == nil:
		values = append(values, `" "`, `"%_\\'?@a{{.}}\r\n\ud800"`, encodeJSON(strings.Repeat("𠮷", int(*schema.MaxLength))))
	case schema.Min != nil && schema.Max != nil:
		values = append(append(values, extremeNumbers...), formatNumber(*schema.Min), formatNumber(*schema.Max))
	case schema.Items != nil:
		values = append(values, `[]`)
		for _, item := range listExtremeValues(schema.Items.Value) {
			values = append(values, "["+item+"]", "["+item+","+item+"]")
		}
	case schema.AdditionalProperties.Schema != nil:
		values = append(values, `{}`, `{"\u0000": 1}`, `{"": 1}`)
		for _, item := range listExtremeValues(schema.AdditionalProperties.Schema.Value) {
			values = append(values, `{"Quality": `+item+`}`)
		}
	}
	for name, property := range schema.Properties {
		// The one nested object of the contract is a step of an onboarding template.
		step := request{body: `{"title": "Step", "ownerRole": "hr", "dueOffsetDays": 0}`}
		for _, item := range listExtremeValues(property.Value) {
			values = append(values, step.withProperty(name, item).body)
		}
	}
	return values
}

func assertHandled(t *testing.T, response *apitest.Response, description ...string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%.100q: %s", description, response)
	assert.NotEmpty(t, getOutcome(response), "%.100q: %s", description, response)
}

func (f *fixture) assertExtremeValuesHandled(who caller, base request) {
	for _, input := range listInputs(base) {
		for _, value := range listExtremeValues(input.schema) {
			assertHandled(f.t, f.tryRequest(who, input.setValue(value)), input.name, value)
		}
	}
}

func TestExtremeValueGivesNoServerError(t *testing.T) {
	for name, isWrite := range map[string]bool{"reads": false, "writes": true} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			for _, r := range f.listFirstRows() {
				if request := f.buildRequest(r); request.isWrite() == isWrite {
					f.assertExtremeValuesHandled(r.chooseCaller(), request)
				}
			}
		})
	}
}

func TestMalformedPathGivesNoServerError(t *testing.T) {
	values := []string{uuid.Nil.String(), "x", "\x00\xff", "0001-01-01", "1900-01-01", "2199-12-30"}
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		for _, placeholder := range placeholderPattern.FindAllString(r.getPath(), -1) {
			for _, value := range values {
				assertHandled(t, f.tryRequest(r.chooseCaller(), f.buildRequestWith(r, placeholder[1:], url.PathEscape(value))))
			}
		}
	}
}

func TestBodyThatIsNoJSONObjectIsMalformed(t *testing.T) {
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		request := f.buildRequest(r)
		if getBodySchema(request.operation, jsonContentType) == nil {
			continue
		}
		for _, body := range []string{" ", "null", "[]", "a=b", request.body[:len(request.body)-1], "{\"a\": \"\xff\"}", `{"a": ` + strings.Repeat("[", 20_000)} {
			request.body = body
			assert.Equal(t, http.StatusBadRequest, f.tryRequest(r.chooseCaller(), request).Status, "%s with %.40q", r.route, body)
		}
	}
}

func TestMalformedUploadIsRefused(t *testing.T) {
	const (
		contentType = multipartContentType + "; boundary=b"
		partHeader  = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\n"
	)
	uploads := map[string]struct{ contentType, body string }{
		"no body":     {contentType, ""},
		"no part":     {contentType, "--b--\r\n"},
		"empty file":  {contentType, partHeader + "\r\n--b--\r\n"},
		"truncated":   {contentType, partHeader + "Email"},
		"no boundary": {multipartContentType, partHeader},
		"JSON":        {jsonContentType, "{}"},
	}
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		if request := f.buildRequest(r); request.isUpload() {
			for name, upload := range uploads {
				response := f.clients[r.chooseCaller()].Send(request.method, request.path, upload.contentType, []byte(upload.body))
				assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status, "%s: %s", name, response)
			}
		}
	}
}

// listEditedCursors returns cursor with each of its sort values replaced by extreme ones.
func listEditedCursors(cursor string) []string {
	replacements := []string{`null`, `""`, `"x"`, `"\u0000"`, `-2147483648`, `9223372036854775807`, `"0000-01-01T00:00:00Z"`, `"9999-12-31T23:59:59Z"`, `"2199-12-31"`}
	decoded, _ := base64.RawURLEncoding.DecodeString(cursor)
	var sortValues []json.RawMessage
	_ = json.Unmarshal(decoded, &sortValues)
	cursors := []string{cursor[1:]}
	for index := range sortValues {
		for _, replacement := range replacements {
			edited := slices.Clone(sortValues)
			edited[index] = json.RawMessage(replacement)
			cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(encodeJSON(edited))))
		}
	}
	return cursors
}

func TestEditedCursorGivesNoServerError(t *testing.T) {
	f := newPagingFixture(t)
	for _, list := range f.listPagedRequests() {
		cursor := f.fetchPage(list.who, list.request.withParameter("limit", "1")).NextCursor
		if assert.NotNil(t, cursor, list.request.path) {
			for _, edited := range listEditedCursors(*cursor) {
				assertHandled(t, f.sendRequest(list.who, list.request.withParameter("cursor", edited)))
			}
		}
	}
}
