package httpapi

import (
	"cmp"
	"errors"
	"reflect"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/gofiber/fiber/v2"
	"github.com/shopspring/decimal"

	"crewline/internal/apperror"
	"crewline/internal/civil"
	"crewline/internal/mailaddress"
	"crewline/internal/openapi"
)

// maxFieldErrors keeps the answer to a long list of invalid items short.
const maxFieldErrors = 50

var requestValidator = newRequestValidator()

// indexReplacer rewrites validator's "steps[0].title" as "steps.0.title".
var indexReplacer = strings.NewReplacer("[", ".", "]", "")

var fieldCodesByRule = map[string]string{
	"required": apperror.FieldRequired,
	"notblank": apperror.FieldRequired,
	"min":      apperror.FieldTooShort,
	"max":      apperror.FieldTooLong,
	"gt":       apperror.FieldTooSmall,
	"gte":      apperror.FieldTooSmall,
	"lt":       apperror.FieldTooLarge,
	"lte":      apperror.FieldTooLarge,
	"unique":   apperror.FieldDuplicate,
}

// newRequestValidator registers the custom rules that the tags of package openapi use.
func newRequestValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(getJSONName)
	rules := map[string]validator.Func{
		"text":         isStorableText,
		"notblank":     validators.NotBlank,
		"trimmedemail": isEmailAddress,
		"pattern":      matchesPattern,
		"instant":      isSupportedInstant,
		"multipleof":   isMultiple,
	}
	for name, rule := range rules {
		if err := validate.RegisterValidation(name, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

// validateRequest is the strict middleware that checks a parsed request against its validator tags.
func validateRequest(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *fiber.Ctx, request any) (any, error) {
		err := requestValidator.Struct(request)
		if violations, isInvalid := errors.AsType[validator.ValidationErrors](err); isInvalid {
			return nil, apperror.InvalidFields(mapSlice(violations[:min(len(violations), maxFieldErrors)], toFieldError))
		}
		if err != nil {
			return nil, err
		}
		return next(c, request)
	}
}

func toFieldError(violation validator.FieldError) apperror.FieldError {
	// The namespace is "CreateTaskRequestObject.Body.title", with "Params" for a query and neither for a path.
	_, path, _ := strings.Cut(violation.Namespace(), ".")
	path = strings.TrimPrefix(strings.TrimPrefix(path, "Body."), "Params.")
	return apperror.FieldError{
		Field: indexReplacer.Replace(path),
		Code:  cmp.Or(fieldCodesByRule[violation.Tag()], apperror.FieldInvalid),
	}
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

// isStorableText refuses what PostgreSQL's text type cannot hold.
func isStorableText(field validator.FieldLevel) bool {
	text := field.Field().String()
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func isEmailAddress(field validator.FieldLevel) bool {
	return mailaddress.IsValid(mailaddress.Normalize(field.Field().String()))
}

func matchesPattern(field validator.FieldLevel) bool {
	index, err := strconv.Atoi(field.Param())
	return err == nil && openapi.Patterns[index].MatchString(field.Field().String())
}

func isSupportedInstant(field validator.FieldLevel) bool {
	instant, isInstant := field.Field().Interface().(time.Time)
	return isInstant && instant.Year() >= civil.MinYear && instant.Year() <= civil.MaxYear
}

func isMultiple(field validator.FieldLevel) bool {
	value := field.Field().Convert(reflect.TypeFor[float64]()).Float()
	return decimal.NewFromFloat(value).Mod(decimal.RequireFromString(field.Param())).IsZero()
}
