package project

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// Comment is a comment with its author's name.
type Comment struct {
	model.Comment
	AuthorName string
}

// ListComments returns the comments of a readable task, newest first.
func (s *Service) ListComments(ctx context.Context, actor auth.Actor, taskID uuid.UUID, request database.PageRequest) (database.Page[Comment], error) {
	db := s.db.WithContext(ctx)
	readableTask := db.Select("id").Scopes(projectaccess.ReadableTasks(actor)).Where("tasks.id = ?", taskID)
	if _, err := database.FetchOne[model.Task](readableTask, "task"); err != nil {
		return database.Page[Comment]{}, err
	}
	return database.FetchPage(selectComments(db, taskID), request,
		database.Descending("comments.created_at", func(comment Comment) time.Time { return comment.CreatedAt }),
		database.Descending("comments.id", func(comment Comment) uuid.UUID { return comment.ID }),
	)
}

// CreateComment adds a comment to a task. A repeated clientID has no second effect.
func (s *Service) CreateComment(ctx context.Context, actor auth.Actor, clientID *uuid.UUID, taskID uuid.UUID, body string) (database.Created[Comment], error) {
	return database.CreateOnce(ctx, s.db, database.Creation[Comment]{
		Table:    "comments",
		ClientID: clientID,
		Insert:   func(tx *gorm.DB, id uuid.UUID) (Comment, error) { return insertComment(tx, actor, id, taskID, body) },
		Fetch: func(tx *gorm.DB, id uuid.UUID) (Comment, error) {
			query := selectComments(tx, taskID).Where("comments.id = ? AND comments.author_id = ?", id, actor.MemberID)
			return database.FetchOne[Comment](query, "comment")
		},
	})
}

func insertComment(tx *gorm.DB, actor auth.Actor, id, taskID uuid.UUID, body string) (Comment, error) {
	task, err := fetchTask(tx, actor, taskID)
	if err != nil {
		return Comment{}, err
	}
	if !task.CanComment(actor) {
		return Comment{}, apperror.Forbidden("an employee can comment only on tasks assigned to them")
	}
	if err := task.requireUnarchived(); err != nil {
		return Comment{}, err
	}
	comment := model.Comment{ID: id, TaskID: taskID, AuthorID: actor.MemberID, Body: strings.TrimSpace(body), CreatedAt: actor.Now}
	if err := tx.Create(&comment).Error; err != nil {
		return Comment{}, err
	}
	return Comment{Comment: comment, AuthorName: actor.DisplayName}, announceComment(tx, actor, task)
}

func selectComments(db *gorm.DB, taskID uuid.UUID) *gorm.DB {
	return db.Table("comments").Select("comments.*, members.display_name AS author_name").
		Joins("JOIN members ON members.id = comments.author_id").Where("comments.task_id = ?", taskID)
}
