package calendar

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// HolidayCalendar is a calendar with the number of members, deactivated ones aside, who follow it.
type HolidayCalendar struct {
	model.HolidayCalendar
	MemberCount int
}

// HolidayCalendarInput holds the editable fields of a holiday calendar.
type HolidayCalendarInput struct {
	Name      string
	IsDefault bool
}

// ListHolidayCalendars returns the organization's calendars, the default one first.
func (s *Service) ListHolidayCalendars(ctx context.Context, actor auth.Actor) ([]HolidayCalendar, error) {
	var calendars []HolidayCalendar
	err := selectHolidayCalendars(s.db.WithContext(ctx), actor).Order("is_default DESC, name").Find(&calendars).Error
	return calendars, err
}

// CreateHolidayCalendar adds a calendar with no holidays.
func CreateHolidayCalendar(tx *gorm.DB, actor auth.Actor, input HolidayCalendarInput) (HolidayCalendar, error) {
	if err := requireBelowLimit(tx.Model(&model.HolidayCalendar{}).Where("org_id = ?", actor.OrgID), maxCalendarCount); err != nil {
		return HolidayCalendar{}, err
	}
	return storeHolidayCalendar(tx, actor, model.NewID(), input)
}

// UpdateHolidayCalendar renames a calendar or changes whether it is the default.
func UpdateHolidayCalendar(tx *gorm.DB, actor auth.Actor, calendarID uuid.UUID, input HolidayCalendarInput) (updated HolidayCalendar, wasDefault bool, err error) {
	previous, err := fetchHolidayCalendar(tx, actor, calendarID)
	if err != nil {
		return HolidayCalendar{}, false, err
	}
	updated, err = storeHolidayCalendar(tx, actor, calendarID, input)
	return updated, previous.IsDefault, err
}

// DeleteHolidayCalendar deletes a calendar. Its members then follow the default calendar, if any.
func DeleteHolidayCalendar(tx *gorm.DB, actor auth.Actor, calendarID uuid.UUID) error {
	calendar, err := fetchHolidayCalendar(tx, actor, calendarID)
	if err != nil {
		return err
	}
	return tx.Delete(&calendar).Error
}

// AssignHolidayCalendar makes a member follow calendarID, or the default calendar when it is nil.
func AssignHolidayCalendar(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID, calendarID *uuid.UUID) error {
	if _, err := database.FetchMember(tx, actor.OrgID, memberID); err != nil {
		return err
	}
	if calendarID == nil {
		return tx.Delete(&model.CalendarAssignment{MemberID: memberID}).Error
	}
	if _, err := fetchHolidayCalendar(tx, actor, *calendarID); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&model.CalendarAssignment{MemberID: memberID, CalendarID: *calendarID}).Error
}

func storeHolidayCalendar(tx *gorm.DB, actor auth.Actor, calendarID uuid.UUID, input HolidayCalendarInput) (HolidayCalendar, error) {
	if input.IsDefault {
		err := tx.Model(&model.HolidayCalendar{}).Where("org_id = ? AND is_default", actor.OrgID).Update("is_default", false).Error
		if err != nil {
			return HolidayCalendar{}, err
		}
	}
	row := model.HolidayCalendar{ID: calendarID, OrgID: actor.OrgID, Name: strings.TrimSpace(input.Name), IsDefault: input.IsDefault}
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	if database.ViolatesConstraint(err, "holiday_calendars_unique_name") {
		return HolidayCalendar{}, apperror.InvalidField("name", apperror.FieldDuplicate)
	}
	if err != nil {
		return HolidayCalendar{}, err
	}
	return database.FetchOne[HolidayCalendar](selectHolidayCalendars(tx, actor).Where("id = ?", calendarID), "holiday calendar")
}

func selectHolidayCalendars(db *gorm.DB, actor auth.Actor) *gorm.DB {
	followers := joinFollowedCalendar(db, actor.OrgID).Select("followed.id AS calendar_id, count(*) AS member_count").
		Where("members.status <> 'deactivated'").Group("followed.id")
	return db.Table("holiday_calendars").Select("holiday_calendars.*, COALESCE(followers.member_count, 0) AS member_count").
		Joins("LEFT JOIN (?) followers ON followers.calendar_id = holiday_calendars.id", followers).
		Where("org_id = ?", actor.OrgID)
}

func fetchHolidayCalendar(db *gorm.DB, actor auth.Actor, calendarID uuid.UUID) (model.HolidayCalendar, error) {
	return database.FetchOne[model.HolidayCalendar](db.Where("org_id = ? AND id = ?", actor.OrgID, calendarID), "holiday calendar")
}
