package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// activeStatuses are those in which a request occupies its dates and counts against the balance.
var activeStatuses = []model.LeaveStatus{model.LeaveStatusPending, model.LeaveStatusApproved}

// RequestInput is a new request. Its ID comes from the client, and only HR may name another member.
type RequestInput struct {
	ID          uuid.UUID
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	StartDate   civil.Date
	EndDate     civil.Date
	HalfDay     bool
	Reason      string
}

// CreatedRequest is the result of CreateRequest. IsReplay is true when an earlier call stored the request.
type CreatedRequest struct {
	RequestDetail
	IsReplay bool
}

// CreateRequest stores a request and starts its approval. A repeated ID has no second effect.
func (s *Service) CreateRequest(ctx context.Context, actor auth.Actor, input RequestInput) (CreatedRequest, error) {
	if input.MemberID != actor.MemberID {
		if err := actor.RequireHR(); err != nil {
			return CreatedRequest{}, err
		}
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (CreatedRequest, error) {
		if err := calendar.LockShared(tx, actor.OrgID); err != nil {
			return CreatedRequest{}, err
		}
		member, err := database.LockMember(tx, actor.OrgID, input.MemberID)
		if err != nil {
			return CreatedRequest{}, err
		}
		isReplay, err := database.Exists(tx.Model(&model.LeaveRequest{}).Where("id = ? AND member_id = ?", input.ID, member.ID))
		if err != nil {
			return CreatedRequest{}, err
		}
		if !isReplay {
			if err := submitRequest(tx, actor, member, newRequest(actor, input)); err != nil {
				return CreatedRequest{}, err
			}
		}
		detail, err := loadDetail(tx, actor, input.ID)
		return CreatedRequest{RequestDetail: detail, IsReplay: isReplay}, err
	})
}

func newRequest(actor auth.Actor, input RequestInput) model.LeaveRequest {
	return model.LeaveRequest{
		ID:          input.ID,
		OrgID:       actor.OrgID,
		MemberID:    input.MemberID,
		LeaveTypeID: input.LeaveTypeID,
		StartDate:   input.StartDate,
		EndDate:     input.EndDate,
		HalfDay:     input.HalfDay,
		Reason:      strings.TrimSpace(input.Reason),
		Status:      model.LeaveStatusPending,
		CurrentStep: 1,
		CreatedAt:   actor.Now,
	}
}

func submitRequest(tx *gorm.DB, actor auth.Actor, member model.Member, request model.LeaveRequest) error {
	if err := validateDates(request); err != nil {
		return err
	}
	if member.EndDate != nil && request.EndDate.After(*member.EndDate) {
		return errAfterEndDate
	}
	leaveAccount, err := loadAccount(tx, actor, member, request.LeaveTypeID)
	if err != nil {
		return err
	}
	if leaveAccount.leaveType.ArchivedAt != nil {
		return errTypeArchived
	}
	if err := requireLedgerCapacity(tx, accountKey{member.ID, request.LeaveTypeID}, request.StartDate.Year()); err != nil {
		return err
	}
	workCalendar, err := calendar.LoadWorkCalendar(tx, actor.OrgID, member.ID, request.StartDate, request.EndDate)
	if err != nil {
		return err
	}
	days := listChargedDays(request, workCalendar, request.StartDate)
	if len(days) == 0 {
		return errNoWorkingDays
	}

	// The insert comes before the balance check, so that an overlap is reported as such.
	request.Days = sumDays(days)
	if err := insertRequest(tx, request, days); err != nil {
		return err
	}
	if shortfall, exists := leaveAccount.findShortfall(sumDaysByYear(days)); exists {
		return newInsufficientBalanceError(shortfall)
	}
	if err := notification.Send(tx, actor, newRequestMessage("leaveEntered", request, member.ID)); err != nil {
		return err
	}
	if leaveAccount.leaveType.RequiresApproval {
		return startApproval(tx, actor, request)
	}
	return approveWithoutWorkflow(tx, actor, request)
}

func insertRequest(tx *gorm.DB, request model.LeaveRequest, days []model.LeaveDay) error {
	isFree, err := approval.ReserveRequestID(tx, request.ID)
	if err != nil {
		return err
	}
	if !isFree {
		return errIDInUse
	}
	err = tx.Create(&request).Error
	if database.ViolatesConstraint(err, "leave_requests_no_overlap") {
		return errOverlap
	}
	if err != nil {
		return err
	}
	return database.InsertRows(tx, days)
}

func startApproval(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	err := approval.Start(tx, actor, approval.Request{SubjectType: model.SubjectTypeLeave, SubjectID: request.ID, RequesterID: request.MemberID})
	if err != nil {
		return err
	}
	return publishRequest(tx, request)
}

// approveWithoutWorkflow approves at once and tells the manager, or HR when the manager is missing.
func approveWithoutWorkflow(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	if err := approveRequest(tx, actor, request); err != nil {
		return err
	}
	message, err := newManagerMessage(tx, "leaveBooked", request)
	if err != nil {
		return err
	}
	return notification.Send(tx, actor, message)
}
