package calendar

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/model"
)

// LoadOrganizationCalendar returns the work calendar of a member with no schedule or holiday calendar of their own.
// It holds only the holidays of the inclusive range from..to.
func LoadOrganizationCalendar(db *gorm.DB, orgID uuid.UUID, from, to civil.Date) (WorkCalendar, error) {
	workCalendar := WorkCalendar{HolidayNames: map[civil.Date]string{}}
	err := db.Where("org_id = ? AND member_id IS NULL", orgID).Order("effective_from").Find(&workCalendar.Schedules).Error
	if err != nil {
		return WorkCalendar{}, err
	}
	var holidays []model.Holiday
	err = db.Where("calendar_id = (SELECT id FROM holiday_calendars WHERE org_id = ? AND is_default)", orgID).
		Where("date BETWEEN ? AND ?", from, to).Find(&holidays).Error
	for _, holiday := range holidays {
		workCalendar.HolidayNames[holiday.Date] = holiday.Name
	}
	return workCalendar, err
}
