-- +goose Up
-- delegator_id is the absent approver for whom approver_id decides as a delegate.
ALTER TABLE approvals ADD COLUMN delegator_id uuid REFERENCES members;
CREATE INDEX approvals_by_delegator ON approvals (delegator_id) WHERE delegator_id IS NOT NULL;
