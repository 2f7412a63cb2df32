-- +goose Up
CREATE TABLE holiday_calendars (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    is_default boolean NOT NULL
);
CREATE UNIQUE INDEX holiday_calendars_one_default ON holiday_calendars (org_id) WHERE is_default;
CREATE UNIQUE INDEX holiday_calendars_unique_name ON holiday_calendars (org_id, lower(name));

CREATE TABLE holidays (
    id uuid PRIMARY KEY,
    calendar_id uuid NOT NULL REFERENCES holiday_calendars ON DELETE CASCADE,
    date date NOT NULL,
    name text NOT NULL,
    CONSTRAINT holidays_unique_date UNIQUE (calendar_id, date)
);

-- A member without a row follows the organization's default calendar.
CREATE TABLE calendar_assignments (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    calendar_id uuid NOT NULL REFERENCES holiday_calendars ON DELETE CASCADE
);
CREATE INDEX calendar_assignments_by_calendar ON calendar_assignments (calendar_id);

-- A row without member_id is the organization's schedule. weekdays holds ISO numbers, 1 for Monday.
CREATE TABLE work_schedules (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    member_id uuid REFERENCES members ON DELETE CASCADE,
    effective_from date NOT NULL,
    weekdays jsonb NOT NULL,
    hours_per_day numeric NOT NULL CHECK (hours_per_day > 0 AND hours_per_day <= 24)
);
CREATE UNIQUE INDEX work_schedules_of_member ON work_schedules (member_id, effective_from);
CREATE UNIQUE INDEX work_schedules_of_organization ON work_schedules (org_id, effective_from) WHERE member_id IS NULL;
