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
