-- +goose Up
-- actor_id and about_member_id only supply names. They have no foreign key, whose index every insert would pay for.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    type text NOT NULL,
    category text NOT NULL CHECK (category IN ('tasks', 'projects', 'requests', 'time', 'onboarding', 'reviews', 'people')),
    params jsonb NOT NULL,
    actor_id uuid,
    about_member_id uuid,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_member ON notifications (member_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (member_id) WHERE NOT read;

CREATE TABLE muted_categories (
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    category text NOT NULL,
    PRIMARY KEY (member_id, category)
);

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX device_tokens_by_session ON device_tokens (auth_session_id);
CREATE INDEX device_tokens_by_member ON device_tokens (member_id);

CREATE TABLE outbox_emails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX outbox_emails_by_next_attempt ON outbox_emails (next_attempt_at);

-- One row per reminder sent. The primary key makes a second replica or a restart send nothing.
CREATE TABLE reminders (
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    recipient_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    date date NOT NULL,
    PRIMARY KEY (recipient_id, kind, subject_id, date)
);
CREATE INDEX reminders_by_date ON reminders (date);

-- The local date on which a daily job last completed for an organization.
CREATE TABLE job_runs (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    job_name text NOT NULL,
    date date NOT NULL,
    PRIMARY KEY (org_id, job_name)
);
