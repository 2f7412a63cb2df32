-- +goose Up
CREATE TABLE expenses (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects,
    amount numeric NOT NULL CHECK (amount > 0 AND amount <= 100000),
    currency text NOT NULL CHECK (length(currency) = 3),
    converted_amount numeric CHECK (converted_amount > 0),
    converted_currency text CHECK ((converted_currency IS NULL) = (converted_amount IS NULL)),
    date date NOT NULL,
    category text NOT NULL CHECK (category IN ('travel', 'meals', 'equipment', 'software', 'other')),
    description text NOT NULL,
    receipt_path text,
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected', 'reimbursed')),
    current_step integer NOT NULL,
    last_edit_id uuid,
    reimbursed_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX expenses_by_member ON expenses (member_id, date, id);
CREATE INDEX expenses_by_project ON expenses (project_id, date, id);
CREATE INDEX expenses_by_status ON expenses (org_id, status, date, id);
