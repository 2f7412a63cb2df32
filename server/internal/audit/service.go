package audit

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

const (
	memberIDSuffix   = "MemberId"
	memberNameSuffix = "MemberName"
)

// Service reads the audit log.
type Service struct{ db *gorm.DB }

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// Filter narrows the log. From and To are inclusive dates in the organization's time zone.
type Filter struct {
	Kind     *model.AuditKind
	ActorID  *uuid.UUID
	MemberID *uuid.UUID
	From     *civil.Date
	To       *civil.Date
}

// NamedEntry is a stored entry with the current names of the people in it.
type NamedEntry struct {
	model.AuditEntry
	ActorName  *string
	MemberName *string
}

// ListEntries returns the log, newest first.
func (s *Service) ListEntries(ctx context.Context, actor auth.Actor, filter Filter, request database.PageRequest) (database.Page[NamedEntry], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Page[NamedEntry]{}, err
	}
	db := s.db.WithContext(ctx)
	query := db.Table("audit_entries").
		Select("audit_entries.*, actors.display_name AS actor_name, members.display_name AS member_name").
		Joins("LEFT JOIN members actors ON actors.id = audit_entries.actor_id").
		Joins("LEFT JOIN members ON members.id = audit_entries.member_id").
		Where("audit_entries.org_id = ?", actor.OrgID)
	page, err := database.FetchPage(applyFilter(query, filter, actor.Location), request,
		database.Descending("audit_entries.created_at", func(entry NamedEntry) time.Time { return entry.CreatedAt }),
		database.Descending("audit_entries.id", func(entry NamedEntry) uuid.UUID { return entry.ID }))
	if err != nil {
		return page, err
	}
	return page, addMemberNames(db, actor.OrgID, page.Items)
}

func applyFilter(query *gorm.DB, filter Filter, location *time.Location) *gorm.DB {
	if filter.Kind != nil {
		query = query.Where("audit_entries.kind = ?", *filter.Kind)
	}
	if filter.ActorID != nil {
		query = query.Where("audit_entries.actor_id = ?", *filter.ActorID)
	}
	if filter.MemberID != nil {
		query = query.Where("audit_entries.member_id = ?", *filter.MemberID)
	}
	if filter.From != nil {
		query = query.Where("audit_entries.created_at >= ?", filter.From.StartIn(location))
	}
	if filter.To != nil {
		query = query.Where("audit_entries.created_at < ?", filter.To.AddDays(1).StartIn(location))
	}
	return query
}

// nameReference is a param that takes the name of a member.
type nameReference struct {
	params   Params
	nameKey  string
	memberID uuid.UUID
}

// addMemberNames sets "<x>MemberName" beside each param "<x>MemberId", to nil when it names no member.
func addMemberNames(db *gorm.DB, orgID uuid.UUID, entries []NamedEntry) error {
	var references []nameReference
	var memberIDs database.UUIDArray
	for _, entry := range entries {
		for key, value := range entry.Params {
			if prefix, isMemberID := strings.CutSuffix(key, memberIDSuffix); isMemberID {
				text, _ := value.(string)
				memberID, _ := uuid.Parse(text)
				references = append(references, nameReference{entry.Params, prefix + memberNameSuffix, memberID})
				memberIDs = append(memberIDs, memberID)
			}
		}
	}
	if len(references) == 0 {
		return nil
	}
	var members []model.Member
	if err := db.Select("id", "display_name").Where("org_id = ? AND id = ANY(?)", orgID, memberIDs).Find(&members).Error; err != nil {
		return err
	}
	nameByID := map[uuid.UUID]any{}
	for _, member := range members {
		nameByID[member.ID] = member.DisplayName
	}
	for _, reference := range references {
		reference.params[reference.nameKey] = nameByID[reference.memberID]
	}
	return nil
}
