package onboarding

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

// Item is a checklist step as one actor sees it.
type Item struct {
	model.OnboardingItem
	MemberName       string
	CurrentOwnerRole model.Role
	IsOverdue        bool
	CanComplete      bool
}

// ListChecklist returns a member's steps in the order of their templates.
func (s *Service) ListChecklist(ctx context.Context, actor auth.Actor, memberID uuid.UUID, page database.PageRequest) (database.Page[Item], error) {
	db := s.db.WithContext(ctx)
	if _, err := memberaccess.FetchReadableMember(db, actor, memberID); err != nil {
		return database.Page[Item]{}, err
	}
	query := selectItems(queryReadableItems(db, actor), actor).Where("onboarding_items.member_id = ?", memberID)
	return database.FetchPage(query, page, database.Ascending("onboarding_items.position", func(item Item) int { return item.Position }))
}

// ListOwnedItems returns the open steps that the actor owns, of any checklist, by due date.
func (s *Service) ListOwnedItems(ctx context.Context, actor auth.Actor, page database.PageRequest) (database.Page[Item], error) {
	return listOwnedItems(s.db.WithContext(ctx), actor, page)
}

// SetItemDone marks a step done or open. Repeating a call changes nothing.
func (s *Service) SetItemDone(ctx context.Context, actor auth.Actor, itemID uuid.UUID, isDone bool) (Item, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Item, error) {
		item, newHire, err := lockItem(tx, actor, itemID)
		if err != nil {
			return Item{}, err
		}
		if !item.CanComplete {
			return Item{}, apperror.Forbidden("only the owner of a step or HR may complete it")
		}
		if isDone == (item.DoneAt != nil) {
			return item, nil
		}
		changed := model.OnboardingItem{ID: itemID}
		if isDone {
			changed.DoneAt, changed.DoneByID = &actor.Now, &actor.MemberID
		}
		if err := tx.Select("done_at", "done_by_id").Updates(&changed).Error; err != nil {
			return Item{}, err
		}
		if err := notifyIfFinished(tx, actor, newHire); err != nil {
			return Item{}, err
		}
		if err := publishChecklist(tx, newHire); err != nil {
			return Item{}, err
		}
		return fetchItem(tx, actor, itemID)
	})
}

func listOwnedItems(db *gorm.DB, actor auth.Actor, page database.PageRequest) (database.Page[Item], error) {
	return database.FetchPage(selectItems(queryOwnedOpenItems(db, actor), actor), page,
		database.Ascending("onboarding_items.due_date", func(item Item) civil.Date { return item.DueDate }),
		database.Ascending("onboarding_items.id", func(item Item) uuid.UUID { return item.ID }))
}

// lockItem locks the step's new hire, so that exactly one of two concurrent calls completes the last open step.
func lockItem(tx *gorm.DB, actor auth.Actor, itemID uuid.UUID) (Item, model.Member, error) {
	unlockedItem, err := fetchItem(tx, actor, itemID)
	if err != nil {
		return Item{}, model.Member{}, err
	}
	newHire, err := database.LockMember(tx, actor.OrgID, unlockedItem.MemberID)
	if err != nil {
		return Item{}, model.Member{}, err
	}
	item, err := fetchItem(tx, actor, itemID)
	return item, newHire, err
}

func fetchItem(db *gorm.DB, actor auth.Actor, itemID uuid.UUID) (Item, error) {
	return database.FetchOne[Item](selectItems(queryReadableItems(db, actor), actor).Where("onboarding_items.id = ?", itemID), "onboarding item")
}

func selectItems(query *gorm.DB, actor auth.Actor) *gorm.DB {
	return query.Select(`onboarding_items.*, members.display_name AS member_name, `+currentOwnerRole+` AS current_owner_role,
		onboarding_items.done_at IS NULL AND onboarding_items.due_date < ? AS is_overdue, ? OR ? AS can_complete`,
		actor.Today(), actor.IsHR(), buildIsOwner(actor))
}
