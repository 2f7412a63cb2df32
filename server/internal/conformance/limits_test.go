package conformance_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/apperror"
	"crewline/internal/openapi"
)

// fixedLengthFormats need no maxLength.
var fixedLengthFormats = []string{"uuid", "date", "date-time"}

// listUnboundedValues returns the paths within schema whose size has no limit.
func listUnboundedValues(path string, schema *openapi3.Schema) []string {
	var unbounded []string
	isBounded := len(schema.Enum) > 0
	switch {
	case schema.Type.Is(openapi3.TypeString):
		isBounded = isBounded || schema.MaxLength != nil || slices.Contains(fixedLengthFormats, schema.Format)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		isBounded = isBounded || schema.Min != nil && schema.Max != nil
	case schema.Type.Is(openapi3.TypeBoolean):
		isBounded = true
	case schema.Type.Is(openapi3.TypeArray):
		isBounded, unbounded = schema.MaxItems != nil, listUnboundedValues(path+"[]", schema.Items.Value)
	case schema.AdditionalProperties.Schema != nil:
		isBounded, unbounded = schema.MaxProps != nil, listUnboundedValues(path+"{}", schema.AdditionalProperties.Schema.Value)
	case schema.Type.Is(openapi3.TypeObject):
		isBounded = schema.AdditionalProperties.Has == nil || !*schema.AdditionalProperties.Has
		for name, property := range schema.Properties {
			unbounded = append(unbounded, listUnboundedValues(path+"."+name, property.Value)...)
		}
	}
	if !isBounded {
		unbounded = append(unbounded, path)
	}
	return unbounded
}

func TestEveryRequestValueHasAStatedLimit(t *testing.T) {
	for _, operation := range loadOperations(t) {
		for _, parameter := range operation.Parameters {
			assert.Empty(t, listUnboundedValues(parameter.Value.Name, parameter.Value.Schema.Value), operation.OperationID)
		}
		if schema := getBodySchema(operation, jsonContentType); schema != nil {
			assert.Empty(t, listUnboundedValues("body", schema), operation.OperationID)
		}
	}
}

func formatNumber(number float64) string { return strconv.FormatFloat(number, 'f', -1, 64) }

// listValuesPastLimits returns JSON values that each break one limit of schema.
func listValuesPastLimits(schema *openapi3.Schema) []string {
	var values []string
	if schema.MaxLength != nil {
		values = append(values, encodeJSON(strings.Repeat("1", int(*schema.MaxLength)+1)))
	}
	if schema.Min != nil {
		values = append(values, formatNumber(*schema.Min-1))
	}
	if schema.Max != nil {
		values = append(values, formatNumber(*schema.Max+1))
	}
	if schema.MaxItems != nil {
		values = append(values, "["+strings.Repeat("0,", int(*schema.MaxItems))+"0]")
	}
	if schema.MaxProps != nil {
		properties := map[uint64]int{}
		for index := range *schema.MaxProps + 1 {
			properties[index] = 1
		}
		values = append(values, encodeJSON(properties))
	}
	return values
}

func hasFieldError(response *apitest.Response, name string) bool {
	return response.Status == http.StatusUnprocessableEntity && slices.ContainsFunc(response.Problem().Errors, func(e openapi.FieldError) bool {
		field, _, _ := strings.Cut(e.Field, ".")
		return field == name
	})
}

func TestValuePastItsLimitIsRefusedAtItsField(t *testing.T) {
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		for _, input := range listInputs(f.buildRequest(r)) {
			for _, value := range listValuesPastLimits(input.schema) {
				response := f.tryRequest(r.chooseCaller(), input.setValue(value))
				assert.True(t, hasFieldError(response, input.name), "%s of %s = %.40s: %s", input.name, r.route, value, response)
			}
		}
	}
}

func TestBodyPastItsLimitIsRefused(t *testing.T) {
	const jsonBytes, uploadBytes = 256<<10 + 1, 5<<20 + 1
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		if request := f.buildRequest(r); request.operation.RequestBody != nil {
			request.body += strings.Repeat(" ", jsonBytes)
			if request.isUpload() {
				request.body += strings.Repeat(" ", uploadBytes)
			}
			assert.Equal(t, apperror.CodeTooLarge, getOutcome(f.tryRequest(r.chooseCaller(), request)), r.route)
		}
	}
}

// A range may be of any width only where it filters stored rows, and the server does no work per date.
func TestDateRangeIsBoundedUnlessItIsOnlyAFilter(t *testing.T) {
	filterOperations := []string{"listProjects", "listTasks", "listTimeEntries", "listApprovals", "listAuditEntries", "getDashboard"}
	endsByStart := map[string]string{"from": "to", "dueFrom": "dueTo", "startDate": "endDate", "periodStart": "periodEnd"}
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		request := f.buildRequest(r)
		for _, start := range listInputs(request) {
			for _, end := range listInputs(start.setValue(`"2000-01-03"`)) {
				if end.name == endsByStart[start.name] && !slices.Contains(filterOperations, request.operation.OperationID) {
					response := f.tryRequest(r.chooseCaller(), end.setValue(`"2100-01-04"`))
					assert.Equal(t, http.StatusUnprocessableEntity, response.Status, response)
				}
			}
		}
	}
}
