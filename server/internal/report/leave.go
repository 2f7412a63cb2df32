package report

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/csvfile"
	"crewline/internal/database"
	"crewline/internal/model"
)

// LeaveRow is the approved leave of one type that one member has inside the range.
type LeaveRow struct {
	MemberID      uuid.UUID
	MemberName    string
	LeaveTypeID   uuid.UUID
	LeaveTypeName string
	Days          decimal.Decimal
}

// LeaveReport is a page of rows, by name.
type LeaveReport struct {
	database.Page[LeaveRow]
	TotalDays decimal.Decimal
	Chart     Chart
}

var leaveColumns = []column[LeaveRow]{
	{titleKey: "person", getCell: func(row LeaveRow) csvfile.Cell { return csvfile.Text(row.MemberName) }},
	{titleKey: "leaveType", getCell: func(row LeaveRow) csvfile.Cell { return csvfile.Text(row.LeaveTypeName) }},
	{titleKey: "days", getCell: func(row LeaveRow) csvfile.Cell { return csvfile.Literal(row.Days.String()) }},
}

// GetLeave returns one page of the leave report.
func (s *Service) GetLeave(ctx context.Context, actor auth.Actor, filter Filter, page database.PageRequest) (LeaveReport, error) {
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (LeaveReport, error) {
		rows, err := database.FetchPage(queryLeaveRows(tx, selected), page,
			database.Ascending("members.display_name", func(row LeaveRow) string { return row.MemberName }),
			database.Ascending("members.id", func(row LeaveRow) uuid.UUID { return row.MemberID }),
			database.Ascending("leave_types.name", func(row LeaveRow) string { return row.LeaveTypeName }),
		)
		if err != nil {
			return LeaveReport{}, err
		}
		var dailyDays []datedValue
		err = queryApprovedDays(tx, selected).Select("leave_days.date, sum(leave_days.days) AS value").Group("leave_days.date").Scan(&dailyDays).Error
		chart := buildChart(selected.firstDate, selected.lastDate, dailyDays)
		return LeaveReport{Page: rows, TotalDays: chart.sumValues(), Chart: chart}, err
	})
}

// ExportLeave returns every row of the leave report.
func (s *Service) ExportLeave(ctx context.Context, actor auth.Actor, filter Filter) (csvfile.File, error) {
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (csvfile.File, error) {
		var rows []LeaveRow
		if err := queryLeaveRows(tx, selected).Order("members.display_name, members.id, leave_types.name").Find(&rows).Error; err != nil {
			return csvfile.File{}, err
		}
		return buildFile(selected, "leave", leaveColumns, rows)
	})
}

func queryApprovedDays(db *gorm.DB, selected selection) *gorm.DB {
	return selected.queryMembers(db).
		Joins("JOIN leave_requests ON leave_requests.member_id = members.id AND leave_requests.org_id = members.org_id").
		Joins("JOIN leave_days ON leave_days.request_id = leave_requests.id").
		Where("leave_requests.status = ?", model.LeaveStatusApproved).
		Where("leave_requests.end_date >= ? AND leave_requests.start_date <= ?", selected.firstDate, selected.lastDate).
		Where("leave_days.date BETWEEN ? AND ?", selected.firstDate, selected.lastDate)
}

func queryLeaveRows(db *gorm.DB, selected selection) *gorm.DB {
	return queryApprovedDays(db, selected).
		Joins("JOIN leave_types ON leave_types.id = leave_requests.leave_type_id").
		Select(`members.id AS member_id, members.display_name AS member_name,
			leave_types.id AS leave_type_id, leave_types.name AS leave_type_name, sum(leave_days.days) AS days`).
		Group("members.id, leave_types.id")
}
