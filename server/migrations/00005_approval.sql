-- +goose Up
CREATE TABLE workflows (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    subject_type text NOT NULL,
    steps jsonb NOT NULL,
    UNIQUE (org_id, subject_type)
);

-- round_steps is the workflow as it stood at submission, copied to each step of that round.
-- A pending step has approver_id (one member) or approver_role (any holder); a decided step has approver_id.
CREATE TABLE approvals (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    requester_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    round integer NOT NULL,
    round_steps jsonb NOT NULL,
    step integer NOT NULL,
    approver_id uuid REFERENCES members,
    approver_role text,
    is_reassigned boolean NOT NULL DEFAULT false,
    decision text NOT NULL CHECK (decision IN ('pending', 'approved', 'rejected', 'withdrawn')),
    comment text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (subject_id, round, step)
);
CREATE UNIQUE INDEX approvals_one_pending_step ON approvals (subject_id) WHERE decision = 'pending';
CREATE INDEX approvals_by_approver ON approvals (approver_id, decision, created_at, id);
CREATE INDEX approvals_by_requester ON approvals (requester_id);
CREATE INDEX approvals_pending ON approvals (org_id, approver_role, created_at, id) WHERE decision = 'pending';
