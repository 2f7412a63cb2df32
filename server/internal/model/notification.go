package model

import (
	"time"

	"github.com/google/uuid"

	"crewline/internal/civil"
)

// NotificationCategory is the category of a Notification.
type NotificationCategory string

// Values of NotificationCategory.
const (
	NotificationCategoryTasks      NotificationCategory = "tasks"
	NotificationCategoryProjects   NotificationCategory = "projects"
	NotificationCategoryRequests   NotificationCategory = "requests"
	NotificationCategoryTime       NotificationCategory = "time"
	NotificationCategoryOnboarding NotificationCategory = "onboarding"
	NotificationCategoryReviews    NotificationCategory = "reviews"
	NotificationCategoryPeople     NotificationCategory = "people"
)

// Notification holds a message type and its parameters, rendered in the reader's language.
type Notification struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	MemberID      uuid.UUID
	Type          string
	Category      NotificationCategory
	Params        map[string]any `gorm:"serializer:json"`
	ActorID       *uuid.UUID
	AboutMemberID *uuid.UUID
	SubjectType   SubjectType
	SubjectID     uuid.UUID
	Read          bool
	CreatedAt     time.Time `gorm:"autoCreateTime:false"`
}

// MutedCategory silences alerts and email of one category for a member.
type MutedCategory struct {
	MemberID uuid.UUID            `gorm:"primaryKey"`
	Category NotificationCategory `gorm:"primaryKey"`
}

// Platform is the platform of a DeviceToken.
type Platform string

// Values of Platform.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// DeviceToken is the push address of one signed-in phone.
type DeviceToken struct {
	Token         string `gorm:"primaryKey"`
	MemberID      uuid.UUID
	AuthSessionID uuid.UUID
	Platform      Platform
}

// OutboxEmail is a message that waits for delivery.
type OutboxEmail struct {
	ID            uuid.UUID
	Recipient     string
	Subject       string
	Body          string
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
	CreatedAt     time.Time `gorm:"autoCreateTime:false"`
}

// Reminder records a scheduled notification, so that it is sent once.
type Reminder struct {
	Kind        string     `gorm:"primaryKey"`
	SubjectID   uuid.UUID  `gorm:"primaryKey"`
	RecipientID uuid.UUID  `gorm:"primaryKey"`
	Date        civil.Date `gorm:"primaryKey"`
}
