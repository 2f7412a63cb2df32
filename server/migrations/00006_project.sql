-- +goose Up
CREATE TABLE projects (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text COLLATE "und-x-icu" NOT NULL,
    description text NOT NULL,
    owner_id uuid NOT NULL REFERENCES members,
    status text NOT NULL CHECK (status IN ('active', 'onHold', 'completed', 'archived')),
    status_before_archive text,
    start_date date NOT NULL,
    deadline date CHECK (deadline >= start_date),
    budget numeric CHECK (budget > 0),
    hourly_rate numeric CHECK (hourly_rate >= 0),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX projects_by_name ON projects (org_id, (status = 'completed'), name, id);
CREATE INDEX projects_by_owner ON projects (owner_id);

CREATE TABLE project_members (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    PRIMARY KEY (project_id, member_id)
);
CREATE INDEX project_members_by_member ON project_members (member_id, project_id);

CREATE TABLE budget_alerts (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    threshold_percent integer NOT NULL,
    PRIMARY KEY (project_id, threshold_percent)
);

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    title text NOT NULL,
    description text NOT NULL,
    creator_id uuid NOT NULL REFERENCES members,
    assignee_id uuid REFERENCES members ON DELETE SET NULL,
    due_date date,
    priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high')),
    estimate_hours numeric CHECK (estimate_hours >= 0),
    status text NOT NULL CHECK (status IN ('todo', 'inProgress', 'review', 'done')),
    completed_at timestamptz,
    completed_by_id uuid REFERENCES members,
    archived_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((status = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX tasks_by_project ON tasks (project_id, due_date, id);
CREATE INDEX tasks_by_project_status ON tasks (project_id, array_position('{inProgress,review,todo,done}'::text[], status), due_date, id)
    INCLUDE (status) WHERE archived_at IS NULL;
CREATE INDEX tasks_by_due_date ON tasks (org_id, due_date, id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, due_date, id);
CREATE INDEX tasks_open_by_assignee ON tasks (assignee_id, due_date, id) WHERE status <> 'done' AND archived_at IS NULL;
CREATE INDEX tasks_open_by_due_date ON tasks (org_id, due_date, id) WHERE status <> 'done' AND archived_at IS NULL;
-- Deleting a member checks these foreign keys.
CREATE INDEX tasks_by_creator ON tasks (creator_id);
CREATE INDEX tasks_by_completer ON tasks (completed_by_id) WHERE completed_by_id IS NOT NULL;

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES members,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX comments_by_task ON comments (task_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);
