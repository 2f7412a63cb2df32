package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// ProjectStatus is the status of a Project.
type ProjectStatus string

// Values of ProjectStatus.
const (
	ProjectStatusActive    ProjectStatus = "active"
	ProjectStatusOnHold    ProjectStatus = "onHold"
	ProjectStatusCompleted ProjectStatus = "completed"
	ProjectStatusArchived  ProjectStatus = "archived"
)

// Project groups tasks, time entries and expenses.
type Project struct {
	ID                  uuid.UUID
	OrgID               uuid.UUID
	Name                string
	Description         string
	OwnerID             uuid.UUID
	Status              ProjectStatus
	StatusBeforeArchive *ProjectStatus
	StartDate           civil.Date
	Deadline            *civil.Date
	Budget              *decimal.Decimal
	HourlyRate          *decimal.Decimal
	CreatedAt           time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
}

// ProjectMember joins a member to a project.
type ProjectMember struct {
	ProjectID uuid.UUID `gorm:"primaryKey"`
	MemberID  uuid.UUID `gorm:"primaryKey"`
}

// BudgetAlert records that the project owner was notified of a budget threshold.
type BudgetAlert struct {
	ProjectID        uuid.UUID `gorm:"primaryKey"`
	ThresholdPercent int       `gorm:"primaryKey"`
}

// TaskPriority is the priority of a Task.
type TaskPriority string

// Values of TaskPriority.
const (
	TaskPriorityLow    TaskPriority = "low"
	TaskPriorityMedium TaskPriority = "medium"
	TaskPriorityHigh   TaskPriority = "high"
)

// TaskStatus is the status of a Task.
type TaskStatus string

// Values of TaskStatus.
const (
	TaskStatusTodo       TaskStatus = "todo"
	TaskStatusInProgress TaskStatus = "inProgress"
	TaskStatusReview     TaskStatus = "review"
	TaskStatusDone       TaskStatus = "done"
)

// Task is a unit of work in a project.
type Task struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	ProjectID     uuid.UUID
	Title         string
	Description   string
	CreatorID     uuid.UUID
	AssigneeID    *uuid.UUID
	DueDate       *civil.Date
	Priority      TaskPriority
	EstimateHours *decimal.Decimal
	Status        TaskStatus
	CompletedAt   *time.Time
	CompletedByID *uuid.UUID
	ArchivedAt    *time.Time
	CreatedAt     time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// Comment is a message on a task.
type Comment struct {
	ID        uuid.UUID
	TaskID    uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}
