-- +goose Up
CREATE TABLE automation_rules (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    trigger text NOT NULL CHECK (trigger IN ('taskOverdue', 'leaveApproved', 'newHireAdded', 'timesheetMissing')),
    action text NOT NULL CHECK (action IN ('notify', 'assignChecklist')),
    target text NOT NULL,
    enabled boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX automation_rules_by_trigger ON automation_rules (org_id, trigger);

-- One row per reminder sent. The primary key makes a second replica or a restart send nothing.
CREATE TABLE reminders (
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    recipient_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    date date NOT NULL,
    PRIMARY KEY (recipient_id, kind, subject_id, date)
);
