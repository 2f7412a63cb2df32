-- +goose Up
CREATE TABLE workflows (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    subject_type text NOT NULL,
    steps jsonb NOT NULL,
    UNIQUE (org_id, subject_type)
);

-- round_steps is the workflow as it stood at submission, copied to each step of that round.
-- A pending step may be decided by approver_id and by any holder of approver_role; a decided step has the decider in approver_id.
-- assignee_id is the member whom HR chose instead of the workflow. is_unattended marks an approver who is away with no delegate.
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
    assignee_id uuid REFERENCES members,
    is_unattended boolean NOT NULL DEFAULT false,
    decision text NOT NULL CHECK (decision IN ('pending', 'approved', 'rejected', 'withdrawn')),
    comment text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (subject_id, round, step),
    CHECK (approver_id IS NOT NULL OR approver_role IS NOT NULL)
);
CREATE UNIQUE INDEX approvals_one_pending_step ON approvals (subject_id) WHERE decision = 'pending';
CREATE INDEX approvals_by_approver ON approvals (approver_id, decision, created_at, id);
CREATE INDEX approvals_by_requester ON approvals (requester_id);
CREATE INDEX approvals_by_assignee ON approvals (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX approvals_pending ON approvals (org_id, created_at, id) WHERE decision = 'pending';
-- These two find the pending steps that a change to any member can reroute, and the inbox of a role.
CREATE INDEX approvals_pending_by_role ON approvals (approver_role, org_id) WHERE decision = 'pending' AND approver_role IS NOT NULL;
CREATE INDEX approvals_pending_on_requester ON approvals (org_id) WHERE decision = 'pending' AND approver_id = requester_id;
