-- +goose Up
CREATE TABLE onboarding_templates (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text COLLATE "und-x-icu" NOT NULL,
    steps jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX onboarding_templates_by_name ON onboarding_templates (org_id, name, id);

-- member_id is the new hire. owner_role says who does the step: the new hire, their manager or HR.
-- position counts through all the templates that the member was given.
CREATE TABLE onboarding_items (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    template_id uuid REFERENCES onboarding_templates ON DELETE SET NULL,
    position integer NOT NULL,
    title text NOT NULL,
    owner_role text NOT NULL CHECK (owner_role IN ('employee', 'manager', 'hr')),
    due_date date NOT NULL,
    done_at timestamptz,
    done_by_id uuid REFERENCES members ON DELETE SET NULL,
    UNIQUE (member_id, position)
);
CREATE INDEX onboarding_items_open_by_due_date ON onboarding_items (org_id, due_date, id) WHERE done_at IS NULL;
CREATE INDEX onboarding_items_open_by_member ON onboarding_items (member_id) WHERE done_at IS NULL;
CREATE INDEX onboarding_items_by_template ON onboarding_items (template_id) WHERE template_id IS NOT NULL;
CREATE INDEX onboarding_items_by_completer ON onboarding_items (done_by_id) WHERE done_by_id IS NOT NULL;

-- A step keeps its offset from the hire date, whether a form or an import changes that date.
-- +goose StatementBegin
CREATE FUNCTION shift_onboarding_due_dates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE onboarding_items SET due_date = due_date + (NEW.hire_date - OLD.hire_date) WHERE member_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER members_shift_onboarding_due_dates AFTER UPDATE OF hire_date ON members
    FOR EACH ROW WHEN (OLD.hire_date <> NEW.hire_date) EXECUTE FUNCTION shift_onboarding_due_dates();
