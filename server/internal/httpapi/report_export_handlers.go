package httpapi

import (
	"context"

	"crewline/internal/openapi"
	"crewline/internal/report"
)

func (s *Server) ExportHoursReport(ctx context.Context, request openapi.ExportHoursReportRequestObject) (openapi.ExportHoursReportResponseObject, error) {
	params := request.Params
	filter := report.Filter{From: params.From, To: params.To, ProjectID: params.ProjectID, MemberID: params.MemberID, Team: params.Team}
	file, err := s.reports.ExportHours(ctx, getActor(ctx), filter, toGrouping(params.GroupBy))
	return csvResponse(file), err
}

func (s *Server) ExportLeaveReport(ctx context.Context, request openapi.ExportLeaveReportRequestObject) (openapi.ExportLeaveReportResponseObject, error) {
	file, err := s.reports.ExportLeave(ctx, getActor(ctx), toReportFilter(request.Params))
	return csvResponse(file), err
}

func (s *Server) ExportExpenseReport(ctx context.Context, request openapi.ExportExpenseReportRequestObject) (openapi.ExportExpenseReportResponseObject, error) {
	file, err := s.reports.ExportExpenses(ctx, getActor(ctx), toReportFilter(request.Params))
	return csvResponse(file), err
}

func (s *Server) ExportHeadcountReport(ctx context.Context, request openapi.ExportHeadcountReportRequestObject) (openapi.ExportHeadcountReportResponseObject, error) {
	file, err := s.reports.ExportHeadcount(ctx, getActor(ctx), toReportFilter(request.Params))
	return csvResponse(file), err
}
