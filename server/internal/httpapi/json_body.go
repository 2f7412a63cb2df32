package httpapi

import (
	"bytes"
	"encoding"
	"encoding/json"
	"reflect"
	"strconv"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"crewline/internal/apperror"
)

var textUnmarshalerType = reflect.TypeFor[encoding.TextUnmarshaler]()

// checkJSONBody names the fields that are missing or have the wrong type. The generated parser cannot:
// it reads a missing number as 0, and reports an invalid date or id without its field.
func checkJSONBody(c *fiber.Ctx, bodyType reflect.Type) error {
	// The generated parser would also accept form and XML bodies.
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	if len(c.Body()) == 0 {
		c.Request().SetBodyString("{}")
	}

	body := bytes.TrimSpace(c.Body())
	if !utf8.Valid(body) || !json.Valid(body) || body[0] != '{' {
		return apperror.Malformed("the request body is not a JSON object in UTF-8")
	}
	if fieldErrors := findTypeErrors(body, bodyType, ""); len(fieldErrors) > 0 {
		return apperror.InvalidFields(fieldErrors[:min(len(fieldErrors), maxFieldErrors)])
	}
	return nil
}

// findTypeErrors relies on the generated types, in which exactly the optional and nullable values are pointers.
func findTypeErrors(raw json.RawMessage, valueType reflect.Type, path string) []apperror.FieldError {
	isAbsent := raw == nil || string(raw) == "null"
	switch {
	case isAbsent && valueType.Kind() == reflect.Pointer:
		return nil
	case isAbsent:
		return []apperror.FieldError{{Field: path, Code: apperror.FieldRequired}}
	case valueType.Kind() == reflect.Pointer:
		return findTypeErrors(raw, valueType.Elem(), path)
	}

	var fieldErrors []apperror.FieldError
	var err error
	switch {
	case valueType.Kind() == reflect.Struct && !reflect.PointerTo(valueType).Implements(textUnmarshalerType):
		var properties map[string]json.RawMessage
		if err = json.Unmarshal(raw, &properties); err == nil {
			for field := range valueType.Fields() {
				name := getJSONName(field)
				fieldErrors = append(fieldErrors, findTypeErrors(properties[name], field.Type, joinPath(path, name))...)
			}
		}
	case valueType.Kind() == reflect.Slice:
		var items []json.RawMessage
		err = json.Unmarshal(raw, &items)
		for index, item := range items {
			fieldErrors = append(fieldErrors, findTypeErrors(item, valueType.Elem(), joinPath(path, strconv.Itoa(index)))...)
		}
	default:
		err = json.Unmarshal(raw, reflect.New(valueType).Interface())
	}
	if err != nil {
		return []apperror.FieldError{{Field: path, Code: apperror.FieldInvalid}}
	}
	return fieldErrors
}

func joinPath(parent, name string) string {
	if parent == "" {
		return name
	}
	return parent + "." + name
}
