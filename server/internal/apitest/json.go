package apitest

import (
	"maps"
)

// JSON is a request body for which the generated type is too strict or too long.
type JSON map[string]any

// With returns a copy of j in which the fields of overrides are replaced or added, in order.
func (j JSON) With(overrides ...JSON) JSON {
	merged := JSON{}
	maps.Copy(merged, j)
	for _, fields := range overrides {
		maps.Copy(merged, fields)
	}
	return merged
}
