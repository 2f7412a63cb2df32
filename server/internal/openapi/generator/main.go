// Command generator writes the *.gen.go files of package openapi. It runs oapi-codegen after adding
// validator tags that it derives from the schemas, so the contract is the only place that states a limit.
package main

import (
	"fmt"
	"log"
	"os"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/codegen"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/util"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: generator OPENAPI_FILE")
	}
	if err := generateFiles(os.Args[1]); err != nil {
		log.Fatal(err)
	}
}

func generateFiles(specPath string) error {
	spec, err := util.LoadSwagger(specPath)
	if err != nil {
		return fmt.Errorf("load %s: %w", specPath, err)
	}

	var tagger validatorTagger
	operations := listOperations(spec)
	for _, operation := range operations {
		tagger.tagOperation(operation)
	}

	apiSource, err := codegen.Generate(spec, buildConfiguration())
	if err != nil {
		return fmt.Errorf("generate api.gen.go: %w", err)
	}
	operationsSource, err := renderOperations(operations, tagger.patterns)
	if err != nil {
		return fmt.Errorf("generate operations.gen.go: %w", err)
	}
	if err := os.WriteFile("api.gen.go", []byte(apiSource), 0o644); err != nil {
		return err
	}
	return os.WriteFile("operations.gen.go", operationsSource, 0o644)
}

func buildConfiguration() codegen.Configuration {
	return codegen.Configuration{
		PackageName:       "openapi",
		Generate:          codegen.GenerateOptions{FiberServer: true, Strict: true, Models: true},
		Compatibility:     codegen.CompatibilityOptions{AlwaysPrefixEnumValues: true},
		AdditionalImports: []codegen.AdditionalImport{{Package: "crewline/internal/civil"}},
		OutputOptions: codegen.OutputOptions{
			SkipPrune:             true,
			NameNormalizer:        string(codegen.NameNormalizerFunctionToCamelCaseWithInitialisms),
			AdditionalInitialisms: []string{"CSV", "HR"},
			TypeMapping: &codegen.TypeMapping{
				Number: codegen.FormatMapping{Default: codegen.SimpleTypeSpec{Type: "float64"}},
				String: codegen.FormatMapping{Formats: map[string]codegen.SimpleTypeSpec{
					"date":  {Type: "civil.Date"},
					"email": {Type: openapi3.TypeString},
				}},
			},
		},
	}
}
