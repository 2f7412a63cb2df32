-- +goose Up
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    actor_id uuid REFERENCES members ON DELETE SET NULL,
    member_id uuid REFERENCES members ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('role', 'manager', 'status', 'balance', 'workflow', 'decision')),
    action text NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    params jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (org_id, created_at, id);
CREATE INDEX audit_entries_by_kind ON audit_entries (org_id, kind, created_at, id);
CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id, created_at, id);
CREATE INDEX audit_entries_by_member ON audit_entries (member_id, created_at, id);
