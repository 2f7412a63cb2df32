package account

import (
	"cmp"
	"context"
	"strings"

	"github.com/bojanz/currency"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/member"
	"crewline/internal/model"
)

const defaultCurrency = "USD"

// Organization is an organization with the UTC offsets of its time zone around the present.
type Organization struct {
	model.Organization
	UTCOffsets []UTCOffsetPeriod
}

// OrganizationInput holds the settings of an organization. An empty Currency keeps the current or default one.
type OrganizationInput struct {
	Name     string
	TimeZone string
	Currency string
}

// CreateOrganization creates an organization and makes the actor its owner.
func (s *Service) CreateOrganization(ctx context.Context, actor auth.Actor, input OrganizationInput) (Organization, error) {
	organization := model.Organization{ID: model.NewID(), Currency: defaultCurrency, CreatedAt: actor.Now}
	if err := input.applyTo(&organization); err != nil {
		return Organization{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Organization, error) {
		user, err := fetchOwnUser(tx, actor)
		if err != nil {
			return Organization{}, err
		}
		if err := tx.Create(&organization).Error; err != nil {
			return Organization{}, err
		}
		systemActor := auth.NewSystemActor(organization, actor.Now)
		if err := member.CreateFirstOwner(tx, systemActor, user); err != nil {
			return Organization{}, err
		}
		if err := automation.CreateDefaultRules(tx, systemActor); err != nil {
			return Organization{}, err
		}
		return loadOrganization(tx, systemActor)
	})
}

// UpdateOrganization changes the name, time zone and currency of the actor's organization.
func (s *Service) UpdateOrganization(ctx context.Context, actor auth.Actor, input OrganizationInput) (Organization, error) {
	if err := actor.RequireHR(); err != nil {
		return Organization{}, err
	}
	organization := model.Organization{ID: actor.OrgID, Currency: actor.Currency}
	if err := input.applyTo(&organization); err != nil {
		return Organization{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Organization, error) {
		if err := tx.Select("name", "time_zone", "currency").Updates(&organization).Error; err != nil {
			return Organization{}, err
		}
		event := live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeOrganization, SubjectID: actor.OrgID, Audience: live.Everyone()}
		if err := live.Publish(tx, event); err != nil {
			return Organization{}, err
		}
		return loadOrganization(tx, actor)
	})
}

func (input OrganizationInput) applyTo(organization *model.Organization) error {
	if _, err := civil.LoadLocation(input.TimeZone); err != nil {
		return apperror.InvalidField("timeZone", apperror.FieldInvalid)
	}
	currencyCode := cmp.Or(strings.ToUpper(input.Currency), organization.Currency)
	if !currency.IsValid(currencyCode) {
		return apperror.InvalidField("currency", apperror.FieldInvalid)
	}
	organization.Name = strings.TrimSpace(input.Name)
	organization.TimeZone = input.TimeZone
	organization.Currency = currencyCode
	return nil
}

func loadOrganization(db *gorm.DB, actor auth.Actor) (Organization, error) {
	organization, err := database.FetchOrganization(db, actor.OrgID)
	if err != nil {
		return Organization{}, err
	}
	location, err := civil.LoadLocation(organization.TimeZone)
	if err != nil {
		return Organization{}, err
	}
	return Organization{Organization: organization, UTCOffsets: listUTCOffsets(location, actor.Now)}, nil
}
