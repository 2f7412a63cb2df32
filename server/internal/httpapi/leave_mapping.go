package httpapi

import (
	"github.com/shopspring/decimal"

	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func toLeaveTypeInput(body openapi.LeaveTypeInput) leave.TypeInput {
	return leave.TypeInput{
		Name:             body.Name,
		AnnualDays:       mapPointer(body.AnnualDays, roundToHundredths),
		RequiresApproval: valueOr(body.RequiresApproval, true),
		ProratesHireYear: valueOrZero(body.ProratesHireYear),
		CarryOverCap:     mapPointer(body.CarryOverCap, roundToHundredths),
		IsArchived:       valueOrZero(body.Archived),
	}
}

func toLeaveTypeResponse(leaveType model.LeaveType) openapi.LeaveType {
	return openapi.LeaveType{
		ID:               leaveType.ID,
		OrgID:            leaveType.OrgID,
		Name:             leaveType.Name,
		AnnualDays:       mapPointer(leaveType.AnnualDays, decimal.Decimal.InexactFloat64),
		RequiresApproval: leaveType.RequiresApproval,
		ProratesHireYear: leaveType.ProratesHireYear,
		CarryOverCap:     mapPointer(leaveType.CarryOverCap, decimal.Decimal.InexactFloat64),
		Archived:         leaveType.ArchivedAt != nil,
	}
}

func toLeaveBalanceResponse(balance leave.Balance) openapi.LeaveBalance {
	return openapi.LeaveBalance{
		MemberID:      balance.MemberID,
		LeaveTypeID:   balance.LeaveTypeID,
		LeaveTypeName: balance.LeaveTypeName,
		Year:          balance.Year,
		Entitled:      mapPointer(balance.Entitled, decimal.Decimal.InexactFloat64),
		Used:          balance.Used.InexactFloat64(),
		Pending:       balance.Pending.InexactFloat64(),
		Available:     mapPointer(balance.GetAvailable(), decimal.Decimal.InexactFloat64),
	}
}

func toLeaveLedgerEntryResponse(entry leave.LedgerEntry) openapi.LeaveLedgerEntry {
	return openapi.LeaveLedgerEntry{
		ID:             entry.ID,
		Kind:           openapi.LedgerKind(entry.Kind),
		EntitledChange: entry.EntitledChange.InexactFloat64(),
		UsedChange:     entry.UsedChange.InexactFloat64(),
		RequestID:      entry.RequestID,
		StartDate:      entry.StartDate,
		EndDate:        entry.EndDate,
		Reason:         entry.Reason,
		ActorName:      entry.ActorName,
		CreatedAt:      entry.CreatedAt,
	}
}

func toLeaveRequestResponse(request leave.Request) openapi.LeaveRequest {
	return openapi.LeaveRequest{
		ID:            request.ID,
		MemberID:      request.MemberID,
		MemberName:    request.MemberName,
		LeaveTypeID:   request.LeaveTypeID,
		LeaveTypeName: request.LeaveTypeName,
		StartDate:     request.StartDate,
		EndDate:       request.EndDate,
		HalfDay:       request.HalfDay,
		Days:          request.Days.InexactFloat64(),
		Reason:        request.Reason,
		Status:        openapi.LeaveStatus(request.Status),
		CurrentStep:   request.CurrentStep,
		CreatedAt:     request.CreatedAt,
	}
}

func toLeaveRequestDetailResponse(detail leave.RequestDetail) openapi.LeaveRequestDetail {
	return openapi.LeaveRequestDetail{
		ID:            detail.ID,
		MemberID:      detail.MemberID,
		MemberName:    detail.MemberName,
		MemberTeam:    detail.MemberTeam,
		LeaveTypeID:   detail.LeaveTypeID,
		LeaveTypeName: detail.LeaveTypeName,
		StartDate:     detail.StartDate,
		EndDate:       detail.EndDate,
		HalfDay:       detail.HalfDay,
		Days:          detail.Days.InexactFloat64(),
		Years:         mapSlice(detail.Years, toLeaveYearChargeResponse),
		Reason:        detail.Reason,
		Status:        openapi.LeaveStatus(detail.Status),
		CurrentStep:   detail.CurrentStep,
		CanCancel:     detail.CanCancel,
		Approvals:     mapSlice(detail.Approvals, toApprovalStepResponse),
		CreatedAt:     detail.CreatedAt,
	}
}

func toLeaveYearChargeResponse(charge leave.YearCharge) openapi.LeaveYearCharge {
	return openapi.LeaveYearCharge{
		Year:      charge.Year,
		Days:      charge.Days.InexactFloat64(),
		Available: mapPointer(charge.Available, decimal.Decimal.InexactFloat64),
	}
}
