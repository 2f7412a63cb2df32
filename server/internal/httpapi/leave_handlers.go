package httpapi

import (
	"context"

	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListLeaveTypes(ctx context.Context, request openapi.ListLeaveTypesRequestObject) (openapi.ListLeaveTypesResponseObject, error) {
	leaveTypes, err := s.leave.ListTypes(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	page, err := slicePage(leaveTypes, request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListLeaveTypes200JSONResponse{Items: mapSlice(page.Items, toLeaveTypeResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateLeaveType(ctx context.Context, request openapi.CreateLeaveTypeRequestObject) (openapi.CreateLeaveTypeResponseObject, error) {
	leaveType, err := s.leave.CreateType(ctx, getActor(ctx), toLeaveTypeInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateLeaveType201JSONResponse(toLeaveTypeResponse(leaveType)), nil
}

func (s *Server) UpdateLeaveType(ctx context.Context, request openapi.UpdateLeaveTypeRequestObject) (openapi.UpdateLeaveTypeResponseObject, error) {
	leaveType, err := s.leave.UpdateType(ctx, getActor(ctx), request.ID, toLeaveTypeInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateLeaveType200JSONResponse(toLeaveTypeResponse(leaveType)), nil
}

func (s *Server) ListLeaveBalances(ctx context.Context, request openapi.ListLeaveBalancesRequestObject) (openapi.ListLeaveBalancesResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	balances, err := s.leave.ListBalances(ctx, actor, valueOr(params.MemberID, actor.MemberID), valueOr(params.Year, actor.Today().Year()))
	if err != nil {
		return nil, err
	}
	page, err := slicePage(balances, params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListLeaveBalances200JSONResponse{Items: mapSlice(page.Items, toLeaveBalanceResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListLeaveLedger(ctx context.Context, request openapi.ListLeaveLedgerRequestObject) (openapi.ListLeaveLedgerResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	entries, err := s.leave.ListLedger(ctx, actor, valueOr(params.MemberID, actor.MemberID), params.LeaveTypeID, params.Year)
	if err != nil {
		return nil, err
	}
	return openapi.ListLeaveLedger200JSONResponse{Items: mapSlice(entries, toLeaveLedgerEntryResponse)}, nil
}

func (s *Server) AdjustLeaveBalance(ctx context.Context, request openapi.AdjustLeaveBalanceRequestObject) (openapi.AdjustLeaveBalanceResponseObject, error) {
	body := request.Body
	balance, err := s.leave.AdjustBalance(ctx, getActor(ctx), leave.Adjustment{
		ID: valueOr(body.ID, model.NewID()), MemberID: body.MemberID, LeaveTypeID: body.LeaveTypeID,
		Year: body.Year, Days: roundToHundredths(body.Days), Reason: body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return openapi.AdjustLeaveBalance200JSONResponse(toLeaveBalanceResponse(balance)), nil
}

func (s *Server) ListLeaveRequests(ctx context.Context, request openapi.ListLeaveRequestsRequestObject) (openapi.ListLeaveRequestsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := leave.RequestFilter{MemberID: valueOr(params.MemberID, actor.MemberID), Status: convertEnum[model.LeaveStatus](params.Status)}
	page, err := s.leave.ListRequests(ctx, actor, filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListLeaveRequests200JSONResponse{Items: mapSlice(page.Items, toLeaveRequestResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateLeaveRequest(ctx context.Context, request openapi.CreateLeaveRequestRequestObject) (openapi.CreateLeaveRequestResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	created, err := s.leave.CreateRequest(ctx, actor, leave.RequestInput{
		ID:          body.ID,
		MemberID:    valueOr(body.OnBehalfOfID, actor.MemberID),
		LeaveTypeID: body.LeaveTypeID,
		StartDate:   body.StartDate,
		EndDate:     body.EndDate,
		HalfDay:     valueOrZero(body.HalfDay),
		Reason:      valueOrZero(body.Reason),
	})
	if err != nil {
		return nil, err
	}
	response := toLeaveRequestDetailResponse(created.RequestDetail)
	if created.IsReplay {
		return openapi.CreateLeaveRequest200JSONResponse(response), nil
	}
	return openapi.CreateLeaveRequest201JSONResponse(response), nil
}

func (s *Server) GetLeaveRequest(ctx context.Context, request openapi.GetLeaveRequestRequestObject) (openapi.GetLeaveRequestResponseObject, error) {
	detail, err := s.leave.GetRequest(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetLeaveRequest200JSONResponse(toLeaveRequestDetailResponse(detail)), nil
}

func (s *Server) CancelLeaveRequest(ctx context.Context, request openapi.CancelLeaveRequestRequestObject) (openapi.CancelLeaveRequestResponseObject, error) {
	detail, err := s.leave.CancelRequest(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelLeaveRequest200JSONResponse(toLeaveRequestDetailResponse(detail)), nil
}
