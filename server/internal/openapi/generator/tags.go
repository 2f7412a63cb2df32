package main

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	extraTagsExtension = "x-oapi-codegen-extra-tags"
	// maxMapKeyLength applies to every map, since OpenAPI 3.0 cannot constrain keys.
	maxMapKeyLength = 200
)

// validatorTagger adds `validate` struct tags to the schemas of requests.
// Package httpapi registers the rules that validator does not have built in.
type validatorTagger struct {
	patterns []string
}

func (t *validatorTagger) tagOperation(operation routedOperation) {
	for _, parameter := range operation.parameters {
		addTag(&parameter.Value.Extensions, t.deriveRules(parameter.Value.Schema.Value))
	}
	if body := operation.GetBody("application/json"); body != nil {
		t.tagProperties(body.Schema.Value)
	}
}

func (t *validatorTagger) tagProperties(schema *openapi3.Schema) {
	for _, part := range schema.AllOf {
		t.tagProperties(part.Value)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		property := schema.Properties[name].Value
		rules := t.deriveRules(property)
		if name == "id" {
			// GORM treats the nil UUID as "no primary key".
			rules = append(rules, "required")
		}
		addTag(&property.Extensions, rules)
	}
}

func addTag(extensions *map[string]any, rules []string) {
	if len(rules) == 0 {
		return
	}
	if *extensions == nil {
		*extensions = map[string]any{}
	}
	(*extensions)[extraTagsExtension] = map[string]any{"validate": "omitnil," + strings.Join(rules, ",")}
}

func (t *validatorTagger) deriveRules(schema *openapi3.Schema) []string {
	switch {
	case len(schema.AllOf) == 1:
		// A nullable reference is written as an allOf with one element.
		return t.deriveRules(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return []string{"oneof=" + strings.Trim(fmt.Sprint(slices.DeleteFunc(slices.Clone(schema.Enum), isNil)), "[]")}
	case schema.Type.Is(openapi3.TypeString):
		return t.deriveStringRules(schema)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return deriveNumberRules(schema)
	case schema.Type.Is(openapi3.TypeArray):
		rules := deriveSizeRules(schema.MinItems, schema.MaxItems)
		if schema.UniqueItems {
			rules = append(rules, "unique")
		}
		return slices.Concat(rules, []string{"dive"}, t.deriveRules(schema.Items.Value))
	case schema.AdditionalProperties.Schema != nil:
		keyRules := []string{"dive", "keys", "text", fmt.Sprint("max=", maxMapKeyLength), "endkeys"}
		return slices.Concat(deriveSizeRules(schema.MinProps, schema.MaxProps), keyRules, t.deriveRules(schema.AdditionalProperties.Schema.Value))
	default:
		t.tagProperties(schema)
		return nil
	}
}

func isNil(value any) bool { return value == nil }

func (t *validatorTagger) deriveStringRules(schema *openapi3.Schema) []string {
	switch schema.Format {
	case "date", "uuid":
		// Parsing the value has checked it.
		return nil
	case "date-time":
		return []string{"instant"}
	}

	rules := []string{"text"}
	if schema.MinLength > 0 && schema.Format != "password" {
		rules = append(rules, "notblank")
	}
	rules = append(rules, deriveSizeRules(schema.MinLength, schema.MaxLength)...)
	if schema.Format == "email" {
		rules = append(rules, "trimmedemail")
	}
	if schema.Pattern != "" {
		if !slices.Contains(t.patterns, schema.Pattern) {
			t.patterns = append(t.patterns, schema.Pattern)
		}
		rules = append(rules, fmt.Sprint("pattern=", slices.Index(t.patterns, schema.Pattern)))
	}
	return rules
}

func deriveSizeRules(minSize uint64, maxSize *uint64) []string {
	var rules []string
	if minSize > 0 {
		rules = append(rules, fmt.Sprint("min=", minSize))
	}
	if maxSize != nil {
		rules = append(rules, fmt.Sprint("max=", *maxSize))
	}
	return rules
}

// deriveNumberRules bounds an open range by the range of PostgreSQL's integer type.
func deriveNumberRules(schema *openapi3.Schema) []string {
	lowerRule, lowerBound := "gte", float64(math.MinInt32)
	if schema.Min != nil {
		lowerBound = *schema.Min
	}
	if schema.ExclusiveMin.IsTrue() {
		lowerRule = "gt"
	}
	upperRule, upperBound := "lte", float64(math.MaxInt32)
	if schema.Max != nil {
		upperBound = *schema.Max
	}
	if schema.ExclusiveMax.IsTrue() {
		upperRule = "lt"
	}

	rules := []string{formatNumberRule(lowerRule, lowerBound), formatNumberRule(upperRule, upperBound)}
	if schema.MultipleOf != nil {
		rules = append(rules, formatNumberRule("multipleof", *schema.MultipleOf))
	}
	return rules
}

func formatNumberRule(name string, value float64) string {
	return name + "=" + strconv.FormatFloat(value, 'f', -1, 64)
}
