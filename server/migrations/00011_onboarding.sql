-- +goose Up
CREATE TABLE onboarding_templates (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    steps jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX onboarding_templates_by_name ON onboarding_templates (org_id, name, id);

-- member_id is the new hire. owner_role says who does the step: the new hire, their manager or HR.
CREATE TABLE onboarding_items (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    template_id uuid REFERENCES onboarding_templates ON DELETE SET NULL,
    position integer NOT NULL,
    title text NOT NULL,
    owner_role text NOT NULL,
    due_date date NOT NULL,
    done_at timestamptz,
    done_by_id uuid REFERENCES members ON DELETE SET NULL,
    UNIQUE (member_id, template_id, position)
);
CREATE INDEX onboarding_items_open ON onboarding_items (org_id, owner_role, due_date, id) WHERE done_at IS NULL;
