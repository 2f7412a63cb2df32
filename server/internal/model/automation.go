package model

import (
	"time"

	"github.com/google/uuid"
)

// Trigger is the trigger of an AutomationRule.
type Trigger string

// Values of Trigger.
const (
	TriggerTaskOverdue      Trigger = "taskOverdue"
	TriggerLeaveApproved    Trigger = "leaveApproved"
	TriggerNewHireAdded     Trigger = "newHireAdded"
	TriggerTimesheetMissing Trigger = "timesheetMissing"
)

// Action is the action of an AutomationRule.
type Action string

// Values of Action.
const (
	ActionNotify          Action = "notify"
	ActionAssignChecklist Action = "assignChecklist"
)

// AutomationRule runs Action on Target when Trigger occurs.
type AutomationRule struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Trigger   Trigger
	Action    Action
	Target    string
	Enabled   bool
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}
