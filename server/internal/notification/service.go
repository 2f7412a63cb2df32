package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// Service serves a member's own notifications and their settings.
type Service struct{ db *gorm.DB }

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// Notification is a stored notification with its text in the reader's language.
type Notification struct {
	model.Notification
	Title string
	Body  string
	// IsMuted tells the app to list the notification without raising an alert.
	IsMuted bool
}

// ListNotifications returns the actor's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor auth.Actor, request database.PageRequest) (database.Page[Notification], error) {
	page, err := database.FetchPage(selectOwnNotifications(s.db.WithContext(ctx), actor), request,
		database.Descending("notifications.created_at", func(row namedNotification) time.Time { return row.CreatedAt }),
		database.Descending("notifications.id", func(row namedNotification) uuid.UUID { return row.ID }))
	items := make([]Notification, len(page.Items))
	for index, row := range page.Items {
		items[index] = renderNotification(row, actor.Language)
	}
	return database.Page[Notification]{Items: items, NextCursor: page.NextCursor}, err
}

// GetNotification returns one of the actor's notifications.
func (s *Service) GetNotification(ctx context.Context, actor auth.Actor, notificationID uuid.UUID) (Notification, error) {
	return fetchNotification(s.db.WithContext(ctx), actor, notificationID)
}

// GetUnreadCount returns the number of the actor's unread notifications.
func (s *Service) GetUnreadCount(ctx context.Context, actor auth.Actor) (int, error) {
	return CountUnread(s.db.WithContext(ctx), actor)
}

// MarkRead marks one of the actor's notifications read.
func (s *Service) MarkRead(ctx context.Context, actor auth.Actor, notificationID uuid.UUID) (Notification, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Notification, error) {
		if err := markRead(tx, actor, selectUnread(tx, actor).Where("id = ?", notificationID), notificationID); err != nil {
			return Notification{}, err
		}
		return fetchNotification(tx, actor, notificationID)
	})
}

// MarkAllRead marks every notification of the actor read. Its live event has the member's id as its subject.
func (s *Service) MarkAllRead(ctx context.Context, actor auth.Actor) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return markRead(tx, actor, selectUnread(tx, actor), actor.MemberID)
	})
}

// CountUnread returns the number of the actor's unread notifications.
func CountUnread(db *gorm.DB, actor auth.Actor) (int, error) {
	var count int64
	err := selectUnread(db, actor).Count(&count).Error
	return int(count), err
}

// EraseMember deletes a member's notifications and settings, and the notifications whose
// subject is that member, since their params can hold an email address.
func EraseMember(tx *gorm.DB, orgID, memberID uuid.UUID) error {
	colleagueIDs := tx.Model(&model.Member{}).Select("id").Where("org_id = ?", orgID)
	err := tx.Where("member_id IN (?) AND (member_id = ? OR subject_id = ?)", colleagueIDs, memberID, memberID).
		Delete(&model.Notification{}).Error
	if err != nil {
		return err
	}
	return tx.Where("member_id = ?", memberID).Delete(&model.MutedCategory{}).Error
}

// markRead updates the rows of unreadQuery and tells the actor's other devices.
func markRead(tx *gorm.DB, actor auth.Actor, unreadQuery *gorm.DB, eventSubjectID uuid.UUID) error {
	result := unreadQuery.Update("read", true)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return live.Publish(tx, newLiveEvent(live.TypeUpdated, actor.OrgID, actor.MemberID, eventSubjectID))
}

func selectUnread(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Model(&model.Notification{}).Where("member_id = ? AND NOT read", actor.MemberID)
}

func selectOwnNotifications(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("notifications").
		Select(`notifications.*,
			(SELECT display_name FROM members WHERE id = notifications.actor_id) AS actor_name,
			(SELECT display_name FROM members WHERE id = notifications.about_member_id) AS member_name,
			category IN (SELECT category FROM muted_categories WHERE member_id = ?) AS is_muted`, actor.MemberID).
		Where("notifications.member_id = ?", actor.MemberID)
}

func fetchNotification(db *gorm.DB, actor auth.Actor, notificationID uuid.UUID) (Notification, error) {
	query := selectOwnNotifications(db, actor).Where("notifications.id = ?", notificationID)
	row, err := database.FetchOne[namedNotification](query, "notification")
	if err != nil {
		return Notification{}, err
	}
	return renderNotification(row, actor.Language), nil
}

func renderNotification(row namedNotification, language model.Language) Notification {
	title, body := row.renderText(language)
	return Notification{Notification: row.Notification, Title: title, Body: body, IsMuted: row.IsMuted}
}
