package onboarding

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/memberaccess"
)

const (
	summaryItemCount = 3
	itemsOfMember    = "FROM onboarding_items WHERE member_id = members.id"
)

// Progress counts the steps of one member's checklist.
type Progress struct {
	MemberID     uuid.UUID
	DisplayName  string
	Team         *string
	HireDate     civil.Date
	ItemCount    int
	DoneCount    int
	OverdueCount int
}

// Summary is the onboarding card of Home.
type Summary struct {
	NextItems   []Item
	OpenCount   int64
	OwnProgress Progress
}

// ListProgress returns the actor's direct reports who have a checklist, or everyone who has one for HR.
// Unfinished checklists come first, and within each group the latest hire date.
func (s *Service) ListProgress(ctx context.Context, actor auth.Actor, page database.PageRequest) (database.Page[Progress], error) {
	query := selectProgress(s.db.WithContext(ctx), actor).
		Where("members.status <> 'deactivated' AND EXISTS (SELECT " + itemsOfMember + ")")
	if !actor.IsHR() {
		query = query.Where("members.manager_id = ?", actor.MemberID)
	}
	return database.FetchPage(query, page,
		database.Descending("EXISTS (SELECT "+itemsOfMember+" AND done_at IS NULL)", func(row Progress) bool { return row.DoneCount < row.ItemCount }),
		database.Descending("members.hire_date", func(row Progress) civil.Date { return row.HireDate }),
		database.Descending("members.id", func(row Progress) uuid.UUID { return row.MemberID }))
}

// GetProgress returns one member's counts, which are zero without a checklist.
func (s *Service) GetProgress(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Progress, error) {
	db := s.db.WithContext(ctx)
	if _, err := memberaccess.FetchReadableMember(db, actor, memberID); err != nil {
		return Progress{}, err
	}
	return fetchProgress(db, actor, memberID)
}

// LoadSummary returns nil, after one query, when the actor owns no open step.
func LoadSummary(db *gorm.DB, actor auth.Actor) (*Summary, error) {
	page, err := listOwnedItems(db, actor, database.PageRequest{Limit: summaryItemCount})
	if err != nil || len(page.Items) == 0 {
		return nil, err
	}
	summary := Summary{NextItems: page.Items}
	if err := queryOwnedOpenItems(db, actor).Count(&summary.OpenCount).Error; err != nil {
		return nil, err
	}
	summary.OwnProgress, err = fetchProgress(db, actor, actor.MemberID)
	return &summary, err
}

func fetchProgress(db *gorm.DB, actor auth.Actor, memberID uuid.UUID) (Progress, error) {
	return database.FetchOne[Progress](selectProgress(db, actor).Where("members.id = ?", memberID), "member")
}

// selectProgress counts in scalar subqueries, which PostgreSQL evaluates only for the rows of the page.
func selectProgress(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("members").
		Select(`members.id AS member_id, members.display_name, members.team, members.hire_date,
			(SELECT count(*) `+itemsOfMember+`) AS item_count,
			(SELECT count(done_at) `+itemsOfMember+`) AS done_count,
			(SELECT count(*) `+itemsOfMember+` AND done_at IS NULL AND due_date < ?) AS overdue_count`, actor.Today()).
		Where("members.org_id = ?", actor.OrgID)
}
