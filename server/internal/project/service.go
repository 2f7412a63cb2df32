// Package project manages projects, their members, tasks and comments.
package project

import (
	"gorm.io/gorm"
)

// Service holds the use cases of projects and tasks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
