// Package notification stores members' notifications and announces them live and by email.
package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/mail"
	"crewline/internal/model"
)

// HRRoles are the roles that hold HR's rights.
var HRRoles = []model.Role{model.RoleHR, model.RoleOwner}

// Message is one notification for several recipients. Its text is the i18n messages
// "notification.<Type>.title" and "notification.<Type>.body".
type Message struct {
	Type        string
	Category    model.NotificationCategory
	SubjectType model.SubjectType
	SubjectID   uuid.UUID
	// Params appear on lock screens and in email, so they never hold a leave type, a reason or a score.
	Params i18n.Params
	// AboutMemberID gives the text the param memberName. Like actorName, it is read when
	// the text is shown, so the name of a deleted account does not remain.
	AboutMemberID uuid.UUID

	RecipientIDs   []uuid.UUID
	RecipientRoles []model.Role
	ExcludedIDs    []uuid.UUID
	SendsEmail     bool
}

// delivery is one message for one recipient.
type delivery struct {
	message   Message
	recipient addressee
}

// Send notifies the active recipients of messages, except the actor, when tx commits.
func Send(tx *gorm.DB, actor auth.Actor, messages ...Message) error {
	deliveries, members, err := planDeliveries(tx, actor, messages)
	if err != nil {
		return err
	}
	return storeDeliveries(tx, actor, deliveries, members)
}

func planDeliveries(tx *gorm.DB, actor auth.Actor, messages []Message) ([]delivery, addresseeIndex, error) {
	for _, message := range messages {
		if !i18n.HasMessage(formatTitleKey(message.Type)) {
			return nil, addresseeIndex{}, fmt.Errorf("notification type %q has no message %q", message.Type, formatTitleKey(message.Type))
		}
	}
	members, err := loadAddressees(tx, actor, messages)
	if err != nil {
		return nil, addresseeIndex{}, err
	}
	var deliveries []delivery
	for _, message := range messages {
		for _, recipient := range members.listRecipients(message, actor.MemberID) {
			deliveries = append(deliveries, delivery{message, recipient})
		}
	}
	return deliveries, members, nil
}

func storeDeliveries(tx *gorm.DB, actor auth.Actor, deliveries []delivery, members addresseeIndex) error {
	if len(deliveries) == 0 {
		return nil
	}
	rows := make([]model.Notification, len(deliveries))
	events := make([]live.Event, len(deliveries))
	var emails []mail.Email
	for index, delivery := range deliveries {
		row := newNotificationRow(actor, delivery)
		rows[index] = row
		events[index] = newLiveEvent(live.TypeCreated, actor.OrgID, row.MemberID, row.ID)
		if delivery.message.SendsEmail && !delivery.recipient.hasMuted(row.Category) {
			memberName := members.byID[delivery.message.AboutMemberID].DisplayName
			emails = append(emails, newEmail(delivery.recipient, namedNotification{Notification: row, ActorName: actor.DisplayName, MemberName: memberName}))
		}
	}
	if err := database.InsertRows(tx, rows); err != nil {
		return err
	}
	if err := mail.Queue(tx, actor.Now, emails...); err != nil {
		return err
	}
	return live.Publish(tx, events...)
}

func newNotificationRow(actor auth.Actor, delivery delivery) model.Notification {
	message := delivery.message
	if message.Params == nil {
		message.Params = i18n.Params{}
	}
	return model.Notification{
		ID:            model.NewID(),
		OrgID:         actor.OrgID,
		MemberID:      delivery.recipient.ID,
		Type:          message.Type,
		Category:      message.Category,
		Params:        message.Params,
		ActorID:       model.OptionalID(actor.MemberID),
		AboutMemberID: model.OptionalID(message.AboutMemberID),
		SubjectType:   message.SubjectType,
		SubjectID:     message.SubjectID,
		CreatedAt:     actor.Now,
	}
}

func newLiveEvent(eventType live.Type, orgID, memberID, notificationID uuid.UUID) live.Event {
	return live.Event{
		OrgID:       orgID,
		Type:        eventType,
		SubjectType: model.SubjectTypeNotification,
		SubjectID:   notificationID,
		Audience:    live.Members(memberID),
	}
}

func newEmail(recipient addressee, notification namedNotification) mail.Email {
	title, body := notification.renderText(recipient.Language)
	params := i18n.Params{"title": title, "body": body, "recipientName": recipient.DisplayName}
	return mail.NewEmail(recipient.Email, recipient.Language, "email.notification", params)
}
