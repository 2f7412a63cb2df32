package httpapi

import (
	"strconv"

	"crewline/internal/database"
)

// slicePage pages a list that a service returns whole, for an operation marked x-short-list.
// Its cursor is the index of the next item.
func slicePage[Item any](items []Item, limit *int, cursor *string) (database.Page[Item], error) {
	start := 0
	if valueOrZero(cursor) != "" {
		index, err := strconv.ParseUint(*cursor, 10, 16)
		if err != nil {
			return database.Page[Item]{}, database.ErrInvalidCursor
		}
		start = min(int(index), len(items))
	}
	end := start + valueOr(limit, database.DefaultPageLimit)
	if end >= len(items) {
		return database.Page[Item]{Items: items[start:]}, nil
	}
	return database.Page[Item]{Items: items[start:end], NextCursor: new(strconv.Itoa(end))}, nil
}
