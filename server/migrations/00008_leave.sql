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

CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    leave_type_id uuid NOT NULL REFERENCES leave_types,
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
CREATE INDEX leave_requests_by_end_date ON leave_requests (org_id, end_date, start_date);

-- The dates that a request charges. Rows stay when the request ends, so join leave_requests for its status.
CREATE TABLE leave_days (
    request_id uuid NOT NULL REFERENCES leave_requests ON DELETE CASCADE,
    date date NOT NULL,
    days numeric NOT NULL CHECK (days IN (0.5, 1)),
    PRIMARY KEY (request_id, date)
);

CREATE TABLE leave_ledger_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    leave_type_id uuid NOT NULL REFERENCES leave_types,
    year integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('grant', 'approval', 'cancellation', 'adjustment', 'carryOver', 'recalculation', 'import')),
    entitled_change numeric NOT NULL,
    used_change numeric NOT NULL,
    request_id uuid REFERENCES leave_requests,
    reason text NOT NULL,
    actor_id uuid REFERENCES members ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX leave_ledger_entries_by_balance ON leave_ledger_entries (member_id, year, leave_type_id);
