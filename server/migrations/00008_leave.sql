-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE leave_types (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    annual_days numeric CHECK (annual_days >= 0),
    requires_approval boolean NOT NULL,
    prorates_hire_year boolean NOT NULL DEFAULT false,
    carry_over_cap numeric CHECK (carry_over_cap >= 0),
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX leave_types_unique_name ON leave_types (org_id, lower(name));

-- The values that an edit of a leave type replaced. They still govern the years before that edit.
CREATE TABLE superseded_leave_policies (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    leave_type_id uuid NOT NULL REFERENCES leave_types ON DELETE CASCADE,
    annual_days numeric,
    prorates_hire_year boolean NOT NULL,
    carry_over_cap numeric,
    actor_id uuid REFERENCES members ON DELETE SET NULL,
    superseded_at timestamptz NOT NULL
);
CREATE INDEX superseded_leave_policies_by_type ON superseded_leave_policies (leave_type_id);

-- The same for hire dates, on which proration depends. A trigger fills the table, so that no
-- code that edits or imports members can change the balance of a past year.
CREATE TABLE superseded_hire_dates (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    hire_date date NOT NULL,
    superseded_at timestamptz NOT NULL
);
CREATE INDEX superseded_hire_dates_by_member ON superseded_hire_dates (member_id);

-- +goose StatementBegin
CREATE FUNCTION record_superseded_hire_date() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO superseded_hire_dates (member_id, hire_date, superseded_at) VALUES (OLD.id, OLD.hire_date, NEW.updated_at);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER members_record_superseded_hire_date AFTER UPDATE OF hire_date ON members
    FOR EACH ROW WHEN (OLD.hire_date <> NEW.hire_date) EXECUTE FUNCTION record_superseded_hire_date();

CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    leave_type_id uuid NOT NULL REFERENCES leave_types ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    half_day boolean NOT NULL CHECK (NOT half_day OR start_date = end_date),
    days numeric NOT NULL CHECK (days >= 0),
    reason text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    current_step integer NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist (member_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX leave_requests_by_member ON leave_requests (member_id, start_date, id);
CREATE INDEX leave_requests_by_member_end_date ON leave_requests (member_id, end_date, start_date) INCLUDE (status);
CREATE INDEX leave_requests_by_type ON leave_requests (leave_type_id);
CREATE INDEX leave_requests_by_end_date ON leave_requests (org_id, end_date, start_date);

-- The dates that a request charges. Rows stay when the request ends, so join leave_requests for its status.
CREATE TABLE leave_days (
    request_id uuid NOT NULL REFERENCES leave_requests ON DELETE CASCADE,
    date date NOT NULL,
    days numeric NOT NULL CHECK (days IN (0.5, 1)),
    PRIMARY KEY (request_id, date)
);

-- Append-only. The allowance and the carry-over are not stored: they are derived when a ledger is read.
CREATE TABLE leave_ledger_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    leave_type_id uuid NOT NULL REFERENCES leave_types ON DELETE CASCADE,
    year integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('approval', 'cancellation', 'adjustment', 'recalculation', 'import')),
    entitled_change numeric NOT NULL,
    used_change numeric NOT NULL,
    request_id uuid REFERENCES leave_requests ON DELETE CASCADE,
    reason text NOT NULL,
    actor_id uuid REFERENCES members ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX leave_ledger_entries_by_balance ON leave_ledger_entries (member_id, year, leave_type_id);
CREATE INDEX leave_ledger_entries_by_type ON leave_ledger_entries (leave_type_id);
CREATE INDEX leave_ledger_entries_by_request ON leave_ledger_entries (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX leave_ledger_entries_by_actor ON leave_ledger_entries (actor_id) WHERE actor_id IS NOT NULL;
