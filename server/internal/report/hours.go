package report

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/csvfile"
	"crewline/internal/database"
)

// Grouping says what one row of the hours report stands for.
type Grouping string

// Values of Grouping.
const (
	ByMemberAndProject Grouping = "memberAndProject"
	ByProject          Grouping = "project"
	ByMember           Grouping = "member"
)

func (g Grouping) hasMember() bool  { return g != ByProject }
func (g Grouping) hasProject() bool { return g != ByMember }

// HoursRow is the time of one group. The id and name that the grouping leaves out are nil.
type HoursRow struct {
	MemberID    *uuid.UUID
	MemberName  *string
	ProjectID   *uuid.UUID
	ProjectName *string
	Minutes     int64
	// PairCount is the number of people in a project's row, and of projects in a person's row.
	PairCount int
}

// HoursReport is a page of rows, largest first. Its chart is in minutes.
type HoursReport struct {
	database.Page[HoursRow]
	TotalMinutes int64
	Chart        Chart
}

// ConvertToHours is the one place where summed minutes are rounded, to two decimals.
func ConvertToHours(minutes int64) decimal.Decimal {
	return decimal.NewFromInt(minutes).DivRound(decimal.NewFromInt(60), 2)
}

// GetHours returns one page of the hours report.
func (s *Service) GetHours(ctx context.Context, actor auth.Actor, filter Filter, grouping Grouping, page database.PageRequest) (HoursReport, error) {
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (HoursReport, error) {
		rows, err := database.FetchPage(queryHoursRows(tx, selected, grouping), page, listHoursSortKeys(grouping)...)
		if err != nil {
			return HoursReport{}, err
		}
		var dailyMinutes []datedValue
		err = queryCountedMinutes(tx, selected).Select("date, sum(minutes) AS value").Group("date").Scan(&dailyMinutes).Error
		chart := buildChart(selected.firstDate, selected.lastDate, dailyMinutes)
		return HoursReport{Page: rows, TotalMinutes: chart.sumValues().IntPart(), Chart: chart}, err
	})
}

// ExportHours returns every row of the hours report, by name.
func (s *Service) ExportHours(ctx context.Context, actor auth.Actor, filter Filter, grouping Grouping) (csvfile.File, error) {
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (csvfile.File, error) {
		query := queryHoursRows(tx, selected, grouping)
		var columns []column[HoursRow]
		if grouping.hasMember() {
			query = query.Order("members.display_name, member_id")
			columns = append(columns, column[HoursRow]{titleKey: "person", getCell: func(row HoursRow) csvfile.Cell { return csvfile.Text(*row.MemberName) }})
		}
		if grouping.hasProject() {
			query = query.Order("projects.name, project_id")
			columns = append(columns, column[HoursRow]{titleKey: "project", getCell: func(row HoursRow) csvfile.Cell { return csvfile.Text(*row.ProjectName) }})
		}
		columns = append(columns,
			column[HoursRow]{titleKey: "hours", getCell: func(row HoursRow) csvfile.Cell { return csvfile.Literal(ConvertToHours(row.Minutes).StringFixed(2)) }},
			column[HoursRow]{titleKey: "minutes", getCell: func(row HoursRow) csvfile.Cell { return toIntegerCell(row.Minutes) }},
		)
		var rows []HoursRow
		if err := query.Find(&rows).Error; err != nil {
			return csvfile.File{}, err
		}
		return buildFile(selected, "hours", columns, rows)
	})
}

func queryHoursRows(db *gorm.DB, selected selection, grouping Grouping) *gorm.DB {
	var idColumns, nameColumns, joins []string
	if grouping.hasMember() {
		idColumns = append(idColumns, "member_id")
		nameColumns = append(nameColumns, "members.display_name AS member_name")
		joins = append(joins, "JOIN members ON members.id = totals.member_id")
	}
	if grouping.hasProject() {
		idColumns = append(idColumns, "project_id")
		nameColumns = append(nameColumns, "projects.name AS project_name")
		joins = append(joins, "JOIN projects ON projects.id = totals.project_id")
	}
	groupColumns := strings.Join(idColumns, ", ")
	pairs := queryCountedMinutes(db, selected).Select("member_id, project_id, sum(minutes) AS minutes").Group("member_id, project_id")
	totals := db.Table("(?) AS pairs", pairs).Select(groupColumns + ", sum(minutes)::bigint AS minutes, count(*) AS pair_count").Group(groupColumns)
	return db.Table("(?) AS totals", totals).Select("totals.*, " + strings.Join(nameColumns, ", ")).Joins(strings.Join(joins, " "))
}

func listHoursSortKeys(grouping Grouping) []database.SortKey[HoursRow] {
	keys := []database.SortKey[HoursRow]{database.Descending("totals.minutes", func(row HoursRow) int64 { return row.Minutes })}
	if grouping.hasMember() {
		keys = append(keys, database.Descending("totals.member_id", func(row HoursRow) uuid.UUID { return *row.MemberID }))
	}
	if grouping.hasProject() {
		keys = append(keys, database.Descending("totals.project_id", func(row HoursRow) uuid.UUID { return *row.ProjectID }))
	}
	return keys
}
