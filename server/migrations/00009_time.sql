-- +goose Up
-- A week without a row is a draft.
CREATE TABLE timesheets (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected')),
    total_minutes integer NOT NULL,
    current_step integer NOT NULL,
    submitted_at timestamptz,
    UNIQUE (member_id, week_start)
);
CREATE INDEX timesheets_by_week ON timesheets (org_id, week_start, id);

-- work_date is the date of start_at in the organization's time zone. A running timer has no end_at and 0 minutes.
-- Work that crosses midnight continues in rows whose origin_id is its first row, until such a row is edited.
-- is_interrupted marks a timer that another timer ended, so that its own stop can still arrive from an offline device.
CREATE TABLE time_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects,
    task_id uuid REFERENCES tasks,
    work_date date NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz CHECK (end_at >= start_at),
    minutes integer NOT NULL CHECK (minutes BETWEEN 0 AND 1440),
    note text NOT NULL,
    needs_review boolean NOT NULL DEFAULT false,
    origin_id uuid,
    is_interrupted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX time_entries_one_running_timer ON time_entries (member_id) WHERE end_at IS NULL;
CREATE INDEX time_entries_by_member ON time_entries (member_id, work_date, start_at, id);
CREATE INDEX time_entries_by_project ON time_entries (project_id, work_date) INCLUDE (member_id, minutes, needs_review);
CREATE INDEX time_entries_by_task ON time_entries (task_id, work_date) WHERE task_id IS NOT NULL;

-- A deleted id stays known, so that a resent deletion succeeds and a resent creation does not restore the entry.
CREATE TABLE deleted_time_entries (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE
);
CREATE INDEX deleted_time_entries_by_member ON deleted_time_entries (member_id);
