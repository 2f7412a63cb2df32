package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"crewline/internal/expense"
	"crewline/internal/memberimport"
	"crewline/internal/openapi"
)

const (
	maxJSONBodyBytes = 256 << 10
	// maxMultipartOverheadBytes leaves room for the boundaries and headers around an uploaded file.
	maxMultipartOverheadBytes = 64 << 10
)

var maxFileBytesByOperationID = map[string]int{
	"uploadReceipt": expense.MaxReceiptBytes,
	"importMembers": memberimport.MaxFileBytes,
}

// getUploadConfig raises the body limit for an upload. Any other request keeps the server's, maxJSONBodyBytes.
// fasthttp calls it after the headers, and refuses a Content-Length above the limit without reading the body.
func getUploadConfig(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if len(header.MultipartFormBoundary()) == 0 {
		return fasthttp.RequestConfig{}
	}
	path, _, _ := strings.Cut(string(header.RequestURI()), "?")
	for _, operation := range openapi.Operations {
		if operation.IsUpload && fiber.RoutePatternMatch(path, openapi.BasePath+operation.Path) {
			return fasthttp.RequestConfig{MaxRequestBodySize: maxFileBytesByOperationID[operation.ID] + maxMultipartOverheadBytes}
		}
	}
	return fasthttp.RequestConfig{}
}
