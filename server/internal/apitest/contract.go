package apitest

import (
	"errors"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"crewline/api"
)

// LoadContract returns the parsed contract, which callers must not change.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Contract)
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// validateResponse checks the status, headers and JSON body of response against its operation.
func validateResponse(response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(response.request)
	if errors.Is(err, routers.ErrPathNotFound) && response.Status == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(response.request.Context(), input.SetBodyBytes(response.Body))
}
