package conformance_test

import (
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var queryCountPattern = regexp.MustCompile(`queryCount=(\d+)`)

// countPageQueries returns the number of statements that the server logged for one page of list.
func (f *fixture) countPageQueries(list pagedRequest, limit string) int {
	f.fetchPage(list.who, list.request.withParameter("limit", limit))
	matches := queryCountPattern.FindAllStringSubmatch(f.org.ReadLog(), -1)
	queryCount, err := strconv.Atoi(matches[len(matches)-1][1])
	require.NoError(f.t, err)
	return queryCount
}

// The benchmark cannot show this, because a page is full at each of its sizes.
func TestQueryCountOfAListDoesNotGrowWithItsPage(t *testing.T) {
	f := newPagingFixture(t)
	for _, list := range f.listPagedRequests() {
		assert.LessOrEqual(t, f.countPageQueries(list, "200"), f.countPageQueries(list, "1"), list.request.path)
	}
}
