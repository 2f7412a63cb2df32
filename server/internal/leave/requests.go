package leave

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

// Request is a leave request with the names that a list shows.
type Request struct {
	model.LeaveRequest
	MemberName    string
	LeaveTypeName string
}

// RequestDetail is a request with its effect on the balance and its approval steps.
type RequestDetail struct {
	Request
	MemberTeam *string
	Years      []YearCharge
	CanCancel  bool
	Approvals  []approval.Step
}

// YearCharge is the part of a request that falls in one year.
type YearCharge struct {
	Year int
	Days decimal.Decimal
	// Available is nil for an uncapped type, and for an approver who may not read the balance.
	Available *decimal.Decimal
}

// RequestFilter selects the requests of one member.
type RequestFilter struct {
	MemberID uuid.UUID
	Status   *model.LeaveStatus
}

// ListRequests returns a member's requests, latest start first.
func (s *Service) ListRequests(ctx context.Context, actor auth.Actor, filter RequestFilter, page database.PageRequest) (database.Page[Request], error) {
	db := s.db.WithContext(ctx)
	if _, err := memberaccess.FetchReadableMember(db, actor, filter.MemberID); err != nil {
		return database.Page[Request]{}, err
	}
	query := selectRequests(db).Where("leave_requests.member_id = ?", filter.MemberID)
	if filter.Status != nil {
		query = query.Where("leave_requests.status = ?", *filter.Status)
	}
	return database.FetchPage(query, page,
		database.Descending("leave_requests.start_date", func(request Request) civil.Date { return request.StartDate }),
		database.Descending("leave_requests.id", func(request Request) uuid.UUID { return request.ID }),
	)
}

// GetRequest returns a request that the actor may read.
func (s *Service) GetRequest(ctx context.Context, actor auth.Actor, requestID uuid.UUID) (RequestDetail, error) {
	return loadDetail(s.db.WithContext(ctx), actor, requestID)
}

func selectRequests(db *gorm.DB) *gorm.DB {
	return db.Table("leave_requests").
		Select("leave_requests.*, requester.display_name AS member_name, leave_types.name AS leave_type_name").
		Joins("JOIN members requester ON requester.id = leave_requests.member_id").
		Joins("JOIN leave_types ON leave_types.id = leave_requests.leave_type_id")
}

func loadDetail(db *gorm.DB, actor auth.Actor, requestID uuid.UUID) (RequestDetail, error) {
	query := selectRequests(db).Where(IsReadableBy(actor)).Where("leave_requests.id = ?", requestID)
	request, err := database.FetchOne[Request](query, "leave request")
	if err != nil {
		return RequestDetail{}, err
	}
	member, err := database.FetchMember(db, actor.OrgID, request.MemberID)
	if err != nil {
		return RequestDetail{}, err
	}
	years, err := loadYearCharges(db, actor, member, request.LeaveRequest)
	if err != nil {
		return RequestDetail{}, err
	}
	steps, err := approval.ListSteps(db, actor, requestID)
	canCancel := request.Status != model.LeaveStatusCancelled && checkCancellation(actor, request.LeaveRequest) == nil
	return RequestDetail{Request: request, MemberTeam: member.Team, Years: years, CanCancel: canCancel, Approvals: steps}, err
}

func loadYearCharges(db *gorm.DB, actor auth.Actor, member model.Member, request model.LeaveRequest) ([]YearCharge, error) {
	charge, err := loadCharge(db, request.ID)
	if err != nil {
		return nil, err
	}
	leaveAccount, err := loadAccount(db, actor, member, request.LeaveTypeID)
	if err != nil {
		return nil, err
	}
	var years []YearCharge
	for _, year := range slices.Sorted(maps.Keys(charge)) {
		yearCharge := YearCharge{Year: year, Days: charge[year]}
		if actor.CanReadRecordsOf(member) {
			yearCharge.Available = leaveAccount.getBalance(year).GetAvailable()
		}
		years = append(years, yearCharge)
	}
	return years, nil
}

// loadCharge returns the days that a request charges to each year.
func loadCharge(db *gorm.DB, requestID uuid.UUID) (daysByYear, error) {
	var days []model.LeaveDay
	err := db.Where("request_id = ?", requestID).Find(&days).Error
	return sumDaysByYear(days), err
}

func fetchRequest(db *gorm.DB, actor auth.Actor, requestID uuid.UUID) (model.LeaveRequest, error) {
	return database.FetchOne[model.LeaveRequest](db.Where("org_id = ? AND id = ?", actor.OrgID, requestID), "leave request")
}

// lockRequest locks the member of a request and returns the request as it is under that lock.
func lockRequest(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID) (model.LeaveRequest, error) {
	request, err := fetchRequest(tx, actor, requestID)
	if err != nil {
		return request, err
	}
	if _, err := database.LockMember(tx, actor.OrgID, request.MemberID); err != nil {
		return request, err
	}
	return fetchRequest(tx, actor, requestID)
}
