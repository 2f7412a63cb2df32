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
CREATE INDEX time_entries_by_project ON time_entries (project_id, work_date);
CREATE INDEX time_entries_by_date ON time_entries (org_id, work_date);
CREATE INDEX time_entries_by_task ON time_entries (task_id, work_date) INCLUDE (minutes, needs_review) WHERE task_id IS NOT NULL;

-- A deleted id stays known, so that a resent deletion succeeds and a resent creation does not restore the entry.
CREATE TABLE deleted_time_entries (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE
);
CREATE INDEX deleted_time_entries_by_member ON deleted_time_entries (member_id);

-- The minutes that count, which are those of entries that need no review, summed by the triggers below.
-- Budgets and long reports read these rows instead of the entries. A row stays when its sum returns to 0.
CREATE TABLE monthly_time_totals (
    org_id uuid NOT NULL,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    month_start date NOT NULL,
    minutes integer NOT NULL,
    PRIMARY KEY (project_id, month_start, member_id)
) WITH (fillfactor = 90);
CREATE INDEX monthly_time_totals_by_member ON monthly_time_totals (member_id, month_start);
CREATE INDEX monthly_time_totals_by_month ON monthly_time_totals (org_id, month_start);

-- +goose StatementBegin
CREATE FUNCTION update_monthly_time_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE removed record;
BEGIN
    -- A join in place of this loop would keep the plan of its first call, which may have removed one row or millions.
    IF TG_OP <> 'INSERT' THEN
        FOR removed IN
            SELECT project_id, member_id, date_trunc('month', work_date::timestamp)::date AS month_start, sum(minutes) AS minutes
            FROM old_entries WHERE minutes > 0 AND NOT needs_review GROUP BY 1, 2, 3
        LOOP
            UPDATE monthly_time_totals SET minutes = minutes - removed.minutes
            WHERE project_id = removed.project_id AND month_start = removed.month_start AND member_id = removed.member_id;
        END LOOP;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO monthly_time_totals AS totals (org_id, project_id, member_id, month_start, minutes)
        SELECT org_id, project_id, member_id, date_trunc('month', work_date::timestamp)::date, sum(minutes)
        FROM new_entries WHERE minutes > 0 AND NOT needs_review GROUP BY 1, 2, 3, 4
        ON CONFLICT (project_id, month_start, member_id) DO UPDATE SET minutes = totals.minutes + excluded.minutes;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER time_entries_add_totals AFTER INSERT ON time_entries
    REFERENCING NEW TABLE AS new_entries EXECUTE FUNCTION update_monthly_time_totals();
CREATE TRIGGER time_entries_change_totals AFTER UPDATE ON time_entries
    REFERENCING OLD TABLE AS old_entries NEW TABLE AS new_entries EXECUTE FUNCTION update_monthly_time_totals();
CREATE TRIGGER time_entries_subtract_totals AFTER DELETE ON time_entries
    REFERENCING OLD TABLE AS old_entries EXECUTE FUNCTION update_monthly_time_totals();
