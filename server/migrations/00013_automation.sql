-- +goose Up
CREATE TABLE automation_rules (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    trigger text NOT NULL CHECK (trigger IN ('taskOverdue', 'leaveApproved', 'newHireAdded', 'timesheetMissing')),
    action text NOT NULL CHECK (action IN ('notify', 'assignChecklist')),
    target text NOT NULL,
    -- Deleting a template deletes the rules that assign it.
    template_id uuid GENERATED ALWAYS AS (CASE WHEN action = 'assignChecklist' THEN target::uuid END) STORED
        REFERENCES onboarding_templates ON DELETE CASCADE,
    enabled boolean NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT automation_rules_unique UNIQUE (org_id, trigger, action, target)
);
CREATE INDEX automation_rules_by_template ON automation_rules (template_id) WHERE template_id IS NOT NULL;
