package httpapi

import (
	"errors"
	"fmt"
	"io/fs"

	"github.com/gofiber/fiber/v2"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/openapi"
)

const problemContentType = "application/problem+json"

var errUnavailable = apperror.New(apperror.KindUnavailable, apperror.CodeUnavailable, "the database or the receipt directory failed; retry the request")

var statusesByKind = map[apperror.Kind]int{
	apperror.KindMalformed:       fiber.StatusBadRequest,
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindRefused:         fiber.StatusUnprocessableEntity,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	apperror.KindUnavailable:     fiber.StatusServiceUnavailable,
}

// writeProblem replaces the response with the problem document for err.
func writeProblem(c *fiber.Ctx, err error) error {
	problem := toProblem(err)
	if seconds, hasDelay := valueOrZero(problem.Params)[auth.RetryAfterParam]; hasDelay {
		c.Set(fiber.HeaderRetryAfter, fmt.Sprint(seconds))
	}
	c.Response().Header.Del(fiber.HeaderContentDisposition)
	return c.Status(problem.Status).JSON(problem, problemContentType)
}

func toProblem(err error) openapi.Problem {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		problem := openapi.Problem{Status: statusesByKind[appError.Kind], Code: appError.Code, Detail: appError.Detail}
		if len(appError.Fields) > 0 {
			problem.Errors = new(mapSlice(appError.Fields, toFieldErrorResponse))
		}
		if len(appError.Params) > 0 {
			problem.Params = new(map[string]any(appError.Params))
		}
		return problem
	}
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError && fiberError.Code < fiber.StatusInternalServerError {
		return openapi.Problem{Status: fiberError.Code, Code: getCodeForStatus(fiberError.Code), Detail: fiberError.Message}
	}
	// Services check references before they write, so this is a record that a concurrent request deleted.
	if database.ViolatesForeignKey(err) {
		return toProblem(apperror.Stale("a referenced record"))
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError || database.IsTransient(err) {
		return toProblem(errUnavailable)
	}
	return openapi.Problem{Status: fiber.StatusInternalServerError, Code: apperror.CodeInternal, Detail: "internal error"}
}

// getCodeForStatus serves the refusals of Fiber and of the generated parsers, which have no code.
func getCodeForStatus(status int) string {
	switch status {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		return apperror.CodeNotFound
	case fiber.StatusRequestEntityTooLarge, fiber.StatusRequestHeaderFieldsTooLarge:
		return apperror.CodeTooLarge
	default:
		return apperror.CodeMalformed
	}
}

func toFieldErrorResponse(fieldError apperror.FieldError) openapi.FieldError {
	return openapi.FieldError{Field: fieldError.Field, Code: fieldError.Code}
}
