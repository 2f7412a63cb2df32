package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestCommentsAreListedNewestFirst(t *testing.T) {
	f := newFixture(t)
	path := getTaskPath(f.createAssignedTask()) + "/comments"
	first := apitest.Post[openapi.Comment](f.employee, path, apitest.JSON{"body": "Which provider?"})
	second := apitest.Post[openapi.Comment](f.manager, path, apitest.JSON{"body": "The current one."})

	require.Equal(t, []openapi.Comment{second, first}, apitest.Get[openapi.CommentList](f.employee, path).Items)
}
