package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"crewline/internal/money"
	"crewline/internal/openapi"
	"crewline/internal/report"
)

func (s *Server) GetHoursReport(ctx context.Context, request openapi.GetHoursReportRequestObject) (openapi.GetHoursReportResponseObject, error) {
	params := request.Params
	filter := report.Filter{From: params.From, To: params.To, ProjectID: params.ProjectID, MemberID: params.MemberID, Team: params.Team}
	hours, err := s.reports.GetHours(ctx, getActor(ctx), filter, toGrouping(params.GroupBy), toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.GetHoursReport200JSONResponse{
		Rows:         mapSlice(hours.Items, toHoursRowResponse),
		NextCursor:   hours.NextCursor,
		TotalMinutes: int(hours.TotalMinutes),
		Chart: toChartResponse(hours.Chart, func(minutes decimal.Decimal) float64 {
			return report.ConvertToHours(minutes.IntPart()).InexactFloat64()
		}),
	}, nil
}

func (s *Server) GetLeaveReport(ctx context.Context, request openapi.GetLeaveReportRequestObject) (openapi.GetLeaveReportResponseObject, error) {
	params := request.Params
	filter := report.Filter{From: params.From, To: params.To, ProjectID: params.ProjectID, MemberID: params.MemberID, Team: params.Team}
	leave, err := s.reports.GetLeave(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.GetLeaveReport200JSONResponse{
		Rows:       mapSlice(leave.Items, toLeaveRowResponse),
		NextCursor: leave.NextCursor,
		TotalDays:  leave.TotalDays.InexactFloat64(),
		Chart:      toChartResponse(leave.Chart, decimal.Decimal.InexactFloat64),
	}, nil
}

func (s *Server) GetExpenseReport(ctx context.Context, request openapi.GetExpenseReportRequestObject) (openapi.GetExpenseReportResponseObject, error) {
	expenses, err := s.reports.GetExpenses(ctx, getActor(ctx), toReportFilter(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.GetExpenseReport200JSONResponse{
		Rows:            mapSlice(expenses.Rows, toExpenseRowResponse),
		Totals:          mapSlice(expenses.Totals, toMoneyTotalResponse),
		SubmittedTotals: mapSlice(expenses.SubmittedTotals, toMoneyTotalResponse),
	}, nil
}

func (s *Server) GetHeadcountReport(ctx context.Context, request openapi.GetHeadcountReportRequestObject) (openapi.GetHeadcountReportResponseObject, error) {
	headcount, err := s.reports.GetHeadcount(ctx, getActor(ctx), toReportFilter(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.GetHeadcountReport200JSONResponse{
		Rows:      mapSlice(headcount.Rows, toHeadcountRowResponse),
		Headcount: int(headcount.Headcount),
		Chart:     toChartResponse(headcount.Chart, decimal.Decimal.InexactFloat64),
	}, nil
}

// reportParams lists the generated parameter types that hold the report filter and nothing else.
type reportParams interface {
	openapi.GetExpenseReportParams | openapi.GetHeadcountReportParams |
		openapi.ExportLeaveReportParams | openapi.ExportExpenseReportParams | openapi.ExportHeadcountReportParams
}

func toReportFilter[Params reportParams](params Params) report.Filter { return report.Filter(params) }

func toGrouping(groupBy *openapi.HoursGrouping) report.Grouping {
	return valueOr(convertEnum[report.Grouping](groupBy), report.ByMemberAndProject)
}

func toChartResponse(chart report.Chart, convertValue func(decimal.Decimal) float64) openapi.Chart {
	return openapi.Chart{
		Interval: openapi.ChartInterval(chart.Interval),
		Points: mapSlice(chart.Points, func(point report.Point) openapi.ChartPoint {
			return openapi.ChartPoint{StartDate: point.StartDate, Value: convertValue(point.Value)}
		}),
	}
}

func toHoursRowResponse(row report.HoursRow) openapi.HoursRow {
	return openapi.HoursRow{
		MemberID:    row.MemberID,
		MemberName:  row.MemberName,
		ProjectID:   row.ProjectID,
		ProjectName: row.ProjectName,
		Minutes:     int(row.Minutes),
		Hours:       report.ConvertToHours(row.Minutes).InexactFloat64(),
		PairCount:   row.PairCount,
	}
}

func toLeaveRowResponse(row report.LeaveRow) openapi.LeaveRow {
	return openapi.LeaveRow{
		MemberID:      row.MemberID,
		MemberName:    row.MemberName,
		LeaveTypeID:   row.LeaveTypeID,
		LeaveTypeName: row.LeaveTypeName,
		Days:          row.Days.InexactFloat64(),
	}
}

func toExpenseRowResponse(row report.ExpenseRow) openapi.ExpenseRow {
	return openapi.ExpenseRow{
		Category:        openapi.ExpenseCategory(row.Category),
		Currency:        row.Currency,
		Amount:          money.Format(row.Amount, row.Currency),
		SubmittedAmount: money.Format(row.SubmittedAmount, row.Currency),
		ClaimCount:      int(row.ClaimCount),
	}
}

func toHeadcountRowResponse(row report.HeadcountRow) openapi.HeadcountRow {
	response := openapi.HeadcountRow{Headcount: int(row.Headcount), JoinedCount: int(row.JoinedCount), LeftCount: int(row.LeftCount)}
	if row.Team != "" {
		response.Team = &row.Team
	}
	return response
}
