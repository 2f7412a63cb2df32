package leave

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// CancelRequest withdraws a pending request or refunds an approved one. A second call changes nothing.
func (s *Service) CancelRequest(ctx context.Context, actor auth.Actor, requestID uuid.UUID) (RequestDetail, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (RequestDetail, error) {
		if _, err := FetchReadableRequest(tx, actor, requestID); err != nil {
			return RequestDetail{}, err
		}
		request, err := lockRequest(tx, actor, requestID)
		if err != nil {
			return RequestDetail{}, err
		}
		if err := checkCancellation(actor, request); err != nil {
			return RequestDetail{}, err
		}
		if request.Status != model.LeaveStatusCancelled {
			if err := cancelRequest(tx, actor, request); err != nil {
				return RequestDetail{}, err
			}
		}
		return loadDetail(tx, actor, requestID)
	})
}

// CancelAfter cancels a member's leave that starts after endDate and shortens leave that spans it.
func CancelAfter(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID, endDate civil.Date) error {
	if _, err := database.LockMember(tx, actor.OrgID, memberID); err != nil {
		return err
	}
	var requests []model.LeaveRequest
	if err := tx.Where("member_id = ? AND status IN ? AND end_date > ?", memberID, activeStatuses, endDate).Find(&requests).Error; err != nil {
		return err
	}
	for _, request := range requests {
		var err error
		if request.StartDate.After(endDate) {
			err = cancelRequest(tx, actor, request)
		} else {
			err = shortenRequest(tx, actor, request, endDate)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// cancelRequest takes a pending or approved request whose member is locked.
func cancelRequest(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	if err := updateRequestColumn(tx, actor, request.ID, "status", model.LeaveStatusCancelled); err != nil {
		return err
	}
	if err := approval.Withdraw(tx, actor, request.ID); err != nil {
		return err
	}
	wasApproved := request.Status == model.LeaveStatusApproved
	if wasApproved {
		if err := refundRequest(tx, actor, request); err != nil {
			return err
		}
	}
	if !wasApproved && request.MemberID == actor.MemberID {
		return nil
	}
	if err := notification.Send(tx, actor, newRequestMessage("leaveCancelled", request, request.MemberID)); err != nil {
		return err
	}
	return audit.Record(tx, actor, audit.Entry{
		Action: audit.ActionLeaveCancelled, MemberID: request.MemberID, SubjectType: model.SubjectTypeLeave, SubjectID: request.ID,
		Params: audit.Params{"startDate": request.StartDate, "endDate": request.EndDate},
	})
}

func refundRequest(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	charge, err := loadCharge(tx, request.ID)
	if err != nil {
		return err
	}
	if err := database.InsertRows(tx, newUsageEntries(actor, model.LedgerKindCancellation, request, subtractDays(nil, charge))); err != nil {
		return err
	}
	message, err := newManagerMessage(tx, "reportLeaveCancelled", request)
	if err != nil {
		return err
	}
	if err := notification.Send(tx, actor, message); err != nil {
		return err
	}
	return applyAbsenceChange(tx, actor, request)
}

func shortenRequest(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest, endDate civil.Date) error {
	storedDays, err := loadDays(tx, []model.LeaveRequest{request})
	if err != nil {
		return err
	}
	previousDays := storedDays[request.ID]
	change := revision{request: request, previousDays: previousDays, days: listDaysBefore(previousDays, endDate.AddDays(1))}
	if err := applyRevisions(tx, actor, model.LedgerKindCancellation, []revision{change}); err != nil {
		return err
	}
	return updateRequestColumn(tx, actor, request.ID, "end_date", endDate)
}
