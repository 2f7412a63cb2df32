// Package openapi holds the types and request parsers that are generated from api/openapi.yaml.
package openapi

import (
	"reflect"

	"github.com/gofiber/fiber/v2"
)

//go:generate go run ./generator ../../api/openapi.yaml

// BasePath prefixes every path of the contract.
const BasePath = "/api/v1"

// Operation is what the middleware needs to know about one operation of the contract.
type Operation struct {
	ID     string
	Method string
	// Path is in Fiber's syntax, without BasePath.
	Path string
	// IsPublic is set by `security: []`.
	IsPublic bool
	// IsOrganizationOptional is set by `x-organization-optional: true`.
	IsOrganizationOptional bool
	// IsRateLimited is set by `x-rate-limited: true`.
	IsRateLimited bool
	// IsUpload and IsDownload mark a multipart request and a response that is a file.
	IsUpload   bool
	IsDownload bool
	// JSONBodyType is nil for an operation that takes no JSON.
	JSONBodyType reflect.Type
	Handle       func(*ServerInterfaceWrapper, *fiber.Ctx) error
}
