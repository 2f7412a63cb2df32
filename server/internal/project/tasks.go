package project

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// TaskInput is the task form.
type TaskInput struct {
	ProjectID     uuid.UUID
	Title         string
	Description   string
	AssigneeID    *uuid.UUID
	DueDate       *civil.Date
	Priority      model.TaskPriority
	EstimateHours *decimal.Decimal
	UpdatedAt     *time.Time
}

func (i TaskInput) copyTo(task *model.Task) {
	task.Title = strings.TrimSpace(i.Title)
	task.Description = strings.TrimSpace(i.Description)
	task.AssigneeID = i.AssigneeID
	task.DueDate = i.DueDate
	task.Priority = i.Priority
	task.EstimateHours = i.EstimateHours
}

// CreateTask creates a task with the status todo. A repeated clientID has no second effect.
func (s *Service) CreateTask(ctx context.Context, actor auth.Actor, clientID *uuid.UUID, input TaskInput) (database.Created[Task], error) {
	if err := actor.RequireManagerOrAbove(); err != nil {
		return database.Created[Task]{}, err
	}
	return database.CreateOnce(ctx, s.db, database.Creation[Task]{
		Table:    "tasks",
		ClientID: clientID,
		Insert:   func(tx *gorm.DB, id uuid.UUID) (Task, error) { return insertTask(tx, actor, id, input) },
		Fetch:    func(tx *gorm.DB, id uuid.UUID) (Task, error) { return fetchTask(tx, actor, id) },
	})
}

func insertTask(tx *gorm.DB, actor auth.Actor, id uuid.UUID, input TaskInput) (Task, error) {
	project, err := projectaccess.FetchProject(tx, actor, input.ProjectID)
	if err != nil {
		return Task{}, err
	}
	if project.Status == model.ProjectStatusArchived {
		return Task{}, errProjectArchived
	}
	row := model.Task{
		ID: id, OrgID: actor.OrgID, ProjectID: project.ID, CreatorID: actor.MemberID,
		Status: model.TaskStatusTodo, CreatedAt: actor.Now, UpdatedAt: actor.Now,
	}
	input.copyTo(&row)
	if row.AssigneeID != nil {
		if err := addAssignee(tx, actor, project.ID, *row.AssigneeID); err != nil {
			return Task{}, err
		}
	}
	if err := tx.Create(&row).Error; err != nil {
		return Task{}, err
	}
	task, err := fetchTask(tx, actor, id)
	if err != nil {
		return Task{}, err
	}
	return task, announceNewTask(tx, actor, task)
}

// UpdateTask saves the task form.
func (s *Service) UpdateTask(ctx context.Context, actor auth.Actor, id uuid.UUID, input TaskInput) (Task, error) {
	return s.changeTask(ctx, actor, id, input.AssigneeID, func(task *Task) error {
		if err := database.RequireCurrentVersion("task", input.UpdatedAt, task.UpdatedAt); err != nil {
			return err
		}
		// Time entries name the task together with its project, and approved weeks cannot change.
		if input.ProjectID != task.ProjectID {
			return apperror.InvalidField("projectId", "task_project_fixed")
		}
		input.copyTo(&task.Task)
		return task.requireUnarchived()
	})
}

// AssignTask changes a task's assignee. A nil assigneeID unassigns it.
func (s *Service) AssignTask(ctx context.Context, actor auth.Actor, id uuid.UUID, assigneeID *uuid.UUID) (Task, error) {
	return s.changeTask(ctx, actor, id, assigneeID, func(task *Task) error {
		task.AssigneeID = assigneeID
		return task.requireUnarchived()
	})
}

// SetTaskArchived archives or restores a task.
func (s *Service) SetTaskArchived(ctx context.Context, actor auth.Actor, id uuid.UUID, isArchived bool) (Task, error) {
	return s.changeTask(ctx, actor, id, nil, func(task *Task) error {
		switch {
		case task.IsProjectArchived:
			return errProjectArchived
		case !isArchived:
			task.ArchivedAt = nil
		case task.ArchivedAt == nil:
			task.ArchivedAt = &actor.Now
		}
		return nil
	})
}

// changeTask locks an editable task, applies change and stores the result with its side effects.
// assigneeID is the member whom change assigns, if any. They are locked before the task, as in a deactivation.
func (s *Service) changeTask(ctx context.Context, actor auth.Actor, id uuid.UUID, assigneeID *uuid.UUID, change func(*Task) error) (Task, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Task, error) {
		if assigneeID != nil {
			if _, err := database.LockMember(tx, actor.OrgID, *assigneeID); err != nil {
				return Task{}, err
			}
		}
		previous, err := lockEditableTask(tx, actor, id)
		if err != nil {
			return Task{}, err
		}
		task := previous
		if err := change(&task); err != nil {
			return Task{}, err
		}
		if task.AssigneeID != nil && !previous.isAssignedTo(*task.AssigneeID) {
			if err := addAssignee(tx, actor, task.ProjectID, *task.AssigneeID); err != nil {
				return Task{}, err
			}
		}
		task.UpdatedAt = database.GetNextUpdatedAt(actor.Now, previous.UpdatedAt)
		if err := tx.Select("*").Updates(&task.Task).Error; err != nil {
			return Task{}, err
		}
		if err := announceTaskChange(tx, actor, previous, task); err != nil {
			return Task{}, err
		}
		return fetchTask(tx, actor, id)
	})
}
