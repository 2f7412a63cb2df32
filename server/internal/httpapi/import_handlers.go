package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"crewline/internal/memberimport"
	"crewline/internal/openapi"
)

func (s *Server) ImportMembers(ctx context.Context, request openapi.ImportMembersRequestObject) (openapi.ImportMembersResponseObject, error) {
	content, err := readUpload(request.Body, memberimport.MaxFileBytes)
	if err != nil {
		return nil, err
	}
	result, err := s.memberImports.Import(ctx, getActor(ctx), content, memberimport.Options{
		IsDryRun:     valueOrZero(request.Params.DryRun),
		SendsInvites: valueOrZero(request.Params.SendInvites),
		DateOrder:    memberimport.DateOrder(valueOrZero(request.Params.DateOrder)),
	})
	if err != nil {
		return nil, err
	}
	rows := mapSlice(result.Rows, toImportRowResponse)
	counts := map[openapi.ImportChange]int{}
	for _, row := range rows {
		counts[row.Change]++
	}
	return openapi.ImportMembers200JSONResponse{
		Rows:           rows,
		Errors:         mapSlice(result.Errors, toImportErrorResponse),
		IgnoredColumns: result.IgnoredColumns,
		CreatedCount:   counts[openapi.ImportChangeCreate],
		UpdatedCount:   counts[openapi.ImportChangeUpdate],
		UnchangedCount: counts[openapi.ImportChangeUnchanged],
	}, nil
}

func (s *Server) GetImportTemplate(ctx context.Context, _ openapi.GetImportTemplateRequestObject) (openapi.GetImportTemplateResponseObject, error) {
	file, err := s.memberImports.BuildTemplate(ctx, getActor(ctx))
	return csvResponse(file), err
}

func toImportRowResponse(row memberimport.Row) openapi.ImportRow {
	change := openapi.ImportChangeUnchanged
	if row.Previous == nil {
		change = openapi.ImportChangeCreate
	} else if len(row.ChangedFields) > 0 {
		change = openapi.ImportChangeUpdate
	}
	return openapi.ImportRow{
		Row:           row.Number,
		Change:        change,
		ChangedFields: row.ChangedFields,
		Email:         row.Member.Email,
		DisplayName:   row.Member.DisplayName,
		Role:          openapi.Role(row.Member.Role),
		Team:          row.Member.Team,
		ManagerEmail:  row.ManagerEmail,
		HireDate:      &row.Member.HireDate,
		Balances:      mapSlice(row.Balances, toImportBalanceResponse),
	}
}

func toImportBalanceResponse(balance memberimport.Balance) openapi.ImportBalance {
	return openapi.ImportBalance{
		LeaveTypeID:   balance.LeaveType.ID,
		LeaveTypeName: balance.LeaveType.Name,
		Entitled:      mapPointer(balance.Entitled, decimal.Decimal.InexactFloat64),
		Used:          mapPointer(balance.Used, decimal.Decimal.InexactFloat64),
	}
}

func toImportErrorResponse(rowError memberimport.RowError) openapi.ImportError {
	return openapi.ImportError{Row: rowError.Row, Column: rowError.Column, Code: rowError.Code, Value: rowError.Value}
}
