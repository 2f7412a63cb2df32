package notification

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/model"
)

// reminderRetentionDays must exceed the age of any date that a job passes to SendOnce.
const reminderRetentionDays = 180

// reminderKey identifies a reminder within one date.
type reminderKey struct {
	RecipientID uuid.UUID `json:"recipient_id"`
	Kind        string    `json:"kind"`
	SubjectID   uuid.UUID `json:"subject_id"`
}

// SendOnce is Send for the recipients who have not had a message of the same Type and SubjectID
// under date. A unique row decides, so replicas and restarts send no duplicate.
func SendOnce(tx *gorm.DB, actor auth.Actor, date civil.Date, messages ...Message) error {
	deliveries, members, err := planDeliveries(tx, actor, messages)
	if err != nil || len(deliveries) == 0 {
		return err
	}
	isNew, err := insertReminders(tx, date, deliveries)
	if err != nil {
		return err
	}
	var newDeliveries []delivery
	for _, delivery := range deliveries {
		if key := newReminderKey(delivery); isNew[key] {
			newDeliveries = append(newDeliveries, delivery)
			delete(isNew, key)
		}
	}
	return storeDeliveries(tx, actor, newDeliveries, members)
}

// DeleteOldReminders removes the reminder rows that no job consults any more.
func DeleteOldReminders(db *gorm.DB, now time.Time) error {
	oldestDate := civil.DateIn(now, time.UTC).AddDays(-reminderRetentionDays)
	return db.Where("date < ?", oldestDate).Delete(&model.Reminder{}).Error
}

func newReminderKey(delivery delivery) reminderKey {
	return reminderKey{RecipientID: delivery.recipient.ID, Kind: delivery.message.Type, SubjectID: delivery.message.SubjectID}
}

// insertReminders returns the keys that had no row yet.
func insertReminders(tx *gorm.DB, date civil.Date, deliveries []delivery) (map[reminderKey]bool, error) {
	keys := make([]reminderKey, len(deliveries))
	for index, delivery := range deliveries {
		keys[index] = newReminderKey(delivery)
	}
	encodedKeys, err := json.Marshal(keys)
	if err != nil {
		return nil, err
	}
	var insertedKeys []reminderKey
	// One insertion order keeps two concurrent runs from deadlocking on each other's rows.
	err = tx.Raw(`
		INSERT INTO reminders (recipient_id, kind, subject_id, date)
		SELECT recipient_id, kind, subject_id, ?::date
		FROM json_to_recordset(?::json) AS keys (recipient_id uuid, kind text, subject_id uuid)
		ORDER BY recipient_id, kind, subject_id
		ON CONFLICT (recipient_id, kind, subject_id, date) DO NOTHING
		RETURNING recipient_id, kind, subject_id`, date, string(encodedKeys)).Scan(&insertedKeys).Error
	isNew := make(map[reminderKey]bool, len(insertedKeys))
	for _, key := range insertedKeys {
		isNew[key] = true
	}
	return isNew, err
}
