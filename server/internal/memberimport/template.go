package memberimport

import (
	"context"

	"crewline/internal/auth"
	"crewline/internal/csvfile"
	"crewline/internal/i18n"
)

var templateFields = []field{fieldEmail, fieldName, fieldRole, fieldTeam, fieldManagerEmail, fieldHireDate}

// BuildTemplate returns a file with the header only, in the actor's language, with columns for each leave type.
func (s *Service) BuildTemplate(ctx context.Context, actor auth.Actor) (csvfile.File, error) {
	if err := actor.RequireHR(); err != nil {
		return csvfile.File{}, err
	}
	leaveTypes, err := fetchLeaveTypes(s.db.WithContext(ctx), actor)
	if err != nil {
		return csvfile.File{}, err
	}
	var titles []string
	addTitle := func(column field, params i18n.Params) {
		titles = append(titles, i18n.Translate(actor.Language, "import.column."+string(column), params))
	}
	for _, column := range templateFields {
		addTitle(column, nil)
	}
	for _, leaveType := range leaveTypes {
		params := i18n.Params{"leaveTypeName": leaveType.Name}
		if leaveType.AnnualDays != nil {
			addTitle(fieldEntitled, params)
		}
		addTitle(fieldUsed, params)
	}
	return csvfile.Build[Row]("people.csv", titles, nil, nil)
}
