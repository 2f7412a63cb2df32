package report

import (
	"context"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// HeadcountRow is a team at the end of the range, with its changes inside the range. Team is "" for people without one.
type HeadcountRow struct {
	Team        string
	Headcount   int64
	JoinedCount int64
	LeftCount   int64
}

// HeadcountReport counts at the close of a day: a person counts from their hire date and no longer on their end date.
// Each chart point is the headcount at the end of its period.
type HeadcountReport struct {
	Rows      []HeadcountRow
	Headcount int64
	Chart     Chart
}

// GetHeadcount returns the headcount report.
func (s *Service) GetHeadcount(ctx context.Context, actor auth.Actor, filter Filter) (HeadcountReport, error) {
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (HeadcountReport, error) {
		rows, err := fetchHeadcountRows(tx, selected)
		if err != nil {
			return HeadcountReport{}, err
		}
		var changes []datedValue
		err = queryHeadcountChanges(tx, selected).Select("changes.date, sum(changes.value) AS value").Group("changes.date").Scan(&changes).Error
		chart := buildHeadcountChart(selected, changes)
		return HeadcountReport{Rows: rows, Headcount: chart.Points[len(chart.Points)-1].Value.IntPart(), Chart: chart}, err
	})
}

// buildHeadcountChart gives each period the sum of all changes up to its end.
func buildHeadcountChart(selected selection, changes []datedValue) Chart {
	chart := buildChart(selected.firstDate, selected.lastDate, changes)
	for index := 1; index < len(chart.Points); index++ {
		chart.Points[index].Value = chart.Points[index].Value.Add(chart.Points[index-1].Value)
	}
	return chart
}

// queryHeadcountChanges has a row of +1 for each hire and of -1 for each departure, up to the end of the range.
// A person who was deactivated before their hire date never counts.
func queryHeadcountChanges(db *gorm.DB, selected selection) *gorm.DB {
	return selected.queryMembers(db).
		Joins("CROSS JOIN LATERAL (VALUES (members.hire_date, 1), (members.end_date, -1)) AS changes (date, value)").
		Where("members.status <> ?", model.MemberStatusInvited).
		Where("(members.end_date IS NULL OR members.end_date >= members.hire_date)").
		Where("changes.date <= ?", selected.lastDate)
}

func fetchHeadcountRows(db *gorm.DB, selected selection) ([]HeadcountRow, error) {
	teams := queryHeadcountChanges(db, selected).
		Select(`coalesce(members.team, '') AS team, sum(changes.value) AS headcount,
			count(*) FILTER (WHERE changes.value > 0 AND changes.date >= ?) AS joined_count,
			count(*) FILTER (WHERE changes.value < 0 AND changes.date >= ?) AS left_count`, selected.firstDate, selected.firstDate).
		Group("members.team")
	var rows []HeadcountRow
	err := db.Table("(?) AS teams", teams).Where("headcount > 0 OR left_count > 0").Order("headcount DESC, team").Scan(&rows).Error
	return rows, err
}
