// Package apperror defines the errors that the API reports to its clients.
// Any other error is an internal failure, whose text never leaves the server.
package apperror

import (
	"errors"
	"fmt"
)

// Kind is the class of an Error. Each kind has one HTTP status.
type Kind int

const (
	KindMalformed Kind = iota + 1
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRefused
	KindRateLimited
	KindUnavailable
)

// Codes that are not specific to a feature.
const (
	CodeMalformed        = "malformed_request"
	CodeUnauthenticated  = "unauthenticated"
	CodeForbidden        = "forbidden"
	CodeNotFound         = "not_found"
	CodeStale            = "stale_record"
	CodeTooLarge         = "too_large"
	CodeValidationFailed = "validation_failed"
	CodeRateLimited      = "rate_limited"
	CodeUnavailable      = "unavailable"
	CodeInternal         = "internal_error"
)

// Codes of a FieldError that are not specific to a feature.
const (
	FieldRequired  = "required"
	FieldInvalid   = "invalid"
	FieldTooShort  = "too_short"
	FieldTooLong   = "too_long"
	FieldTooSmall  = "too_small"
	FieldTooLarge  = "too_large"
	FieldDuplicate = "duplicate"
	FieldNotFound  = "not_found"
)

// Params holds the values that the app inserts into its translation of a code.
type Params map[string]any

// FieldError names an invalid input by its JSON path, such as "steps.0.title".
type FieldError struct {
	Field string
	Code  string
}

// Error is a refusal that the client may see.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
	Fields []FieldError
	Params Params
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// WithParams returns a copy of e that carries params.
func (e Error) WithParams(params Params) *Error {
	e.Params = params
	return &e
}

// WithField returns a copy of e that also reports its code at field.
func (e Error) WithField(field string) *Error {
	e.Fields = []FieldError{{Field: field, Code: e.Code}}
	return &e
}

// New returns an error of any kind.
func New(kind Kind, code, detail string) *Error {
	return &Error{Kind: kind, Code: code, Detail: detail}
}

// Malformed reports a request that cannot be parsed.
func Malformed(detail string) *Error { return New(KindMalformed, CodeMalformed, detail) }

// NotFound reports a resource that is absent or that the caller may not read.
func NotFound(resource string) *Error { return New(KindNotFound, CodeNotFound, resource+" not found") }

// Forbidden reports an action that the caller may not take.
func Forbidden(detail string) *Error { return New(KindForbidden, CodeForbidden, detail) }

// Conflict reports a request that an earlier change has overtaken.
func Conflict(code, detail string) *Error { return New(KindConflict, code, detail) }

// Stale reports an edit that is based on an outdated updatedAt.
func Stale(resource string) *Error {
	return Conflict(CodeStale, resource+" changed after the given updatedAt")
}

// TooLarge reports a body or upload above its limit.
func TooLarge(detail string) *Error { return New(KindTooLarge, CodeTooLarge, detail) }

// Refused reports a well-formed request that breaks a business rule.
func Refused(code, detail string) *Error { return New(KindRefused, code, detail) }

// InvalidField reports one invalid input.
func InvalidField(field, code string) *Error {
	return InvalidFields([]FieldError{{Field: field, Code: code}})
}

// InvalidFields reports several invalid inputs at once.
func InvalidFields(fields []FieldError) *Error {
	err := Refused(CodeValidationFailed, fmt.Sprintf("invalid fields: %v", fields))
	err.Fields = fields
	return err
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, isAppError := errors.AsType[*Error](err)
	return isAppError && appError.Kind == kind
}
