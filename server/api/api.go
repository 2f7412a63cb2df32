// Package api embeds the OpenAPI contract, against which the tests validate every response.
package api

import _ "embed"

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
