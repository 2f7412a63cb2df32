package report

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/csvfile"
	"crewline/internal/i18n"
)

// ExportHeadcount returns the rows of the headcount report, with one more column for each point of its chart.
func (s *Service) ExportHeadcount(ctx context.Context, actor auth.Actor, filter Filter) (csvfile.File, error) {
	noTeamName := i18n.Translate(actor.Language, "report.noTeam", nil)
	columns := []column[HeadcountRow]{
		{titleKey: "team", getCell: func(row HeadcountRow) csvfile.Cell { return csvfile.Text(cmp.Or(row.Team, noTeamName)) }},
		{titleKey: "headcount", getCell: func(row HeadcountRow) csvfile.Cell { return toIntegerCell(row.Headcount) }},
		{titleKey: "joined", getCell: func(row HeadcountRow) csvfile.Cell { return toIntegerCell(row.JoinedCount) }},
		{titleKey: "left", getCell: func(row HeadcountRow) csvfile.Cell { return toIntegerCell(row.LeftCount) }},
	}
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (csvfile.File, error) {
		rows, err := fetchHeadcountRows(tx, selected)
		if err != nil {
			return csvfile.File{}, err
		}
		chartsByTeam, err := fetchTeamCharts(tx, selected)
		if err != nil {
			return csvfile.File{}, err
		}
		return buildFile(selected, "headcount", append(columns, listPeriodColumns(selected, chartsByTeam)...), rows)
	})
}

// listPeriodColumns titles each column with the last date of its period, at whose close the headcount is taken.
func listPeriodColumns(selected selection, chartsByTeam map[string]Chart) []column[HeadcountRow] {
	periods := buildChart(selected.firstDate, selected.lastDate, nil)
	columns := make([]column[HeadcountRow], len(periods.Points))
	for index, point := range periods.Points {
		endDate := civil.Earliest(periods.Interval.getNextStart(point.StartDate).AddDays(-1), selected.lastDate)
		columns[index] = column[HeadcountRow]{
			titleKey:    "headcount",
			titleSuffix: " " + endDate.String(),
			getCell: func(row HeadcountRow) csvfile.Cell {
				return toIntegerCell(chartsByTeam[row.Team].Points[index].Value.IntPart())
			},
		}
	}
	return columns
}

func fetchTeamCharts(db *gorm.DB, selected selection) (map[string]Chart, error) {
	var rows []struct {
		Team   string
		Change datedValue `gorm:"embedded"`
	}
	err := queryHeadcountChanges(db, selected).Select("coalesce(members.team, '') AS team, changes.date, sum(changes.value) AS value").
		Group("members.team, changes.date").Scan(&rows).Error
	changesByTeam := map[string][]datedValue{}
	for _, row := range rows {
		changesByTeam[row.Team] = append(changesByTeam[row.Team], row.Change)
	}
	chartsByTeam := make(map[string]Chart, len(changesByTeam))
	for team, changes := range changesByTeam {
		chartsByTeam[team] = buildHeadcountChart(selected, changes)
	}
	return chartsByTeam, err
}
