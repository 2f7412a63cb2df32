package civil

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.
)

// zoneNamePattern excludes other spellings of a zone file path, which would grow the cache without bound.
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*){0,2}$`)

var locationCache sync.Map

// LoadLocation is time.LoadLocation with a cache. It refuses "" and "Local", which name no IANA zone.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locationCache.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	if !zoneNamePattern.MatchString(name) || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA zone name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationCache.Store(name, location)
	return location, nil
}
