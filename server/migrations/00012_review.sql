-- +goose Up
CREATE TABLE review_cycles (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    criteria jsonb NOT NULL,
    period_start date NOT NULL,
    period_end date NOT NULL CHECK (period_end >= period_start),
    status text NOT NULL CHECK (status IN ('draft', 'open', 'closed')),
    shared_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX review_cycles_by_period ON review_cycles (org_id, period_end, id);

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    cycle_id uuid NOT NULL REFERENCES review_cycles ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members,
    reviewer_id uuid NOT NULL REFERENCES members,
    kind text NOT NULL CHECK (kind IN ('self', 'manager')),
    scores jsonb NOT NULL,
    comments text NOT NULL,
    -- Scores and comments of earlier reviewers by their id. A draft returns to its author with the review.
    former_drafts jsonb NOT NULL DEFAULT '{}',
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'shared')),
    submitted_at timestamptz,
    updated_at timestamptz NOT NULL,
    UNIQUE (cycle_id, member_id, kind),
    -- An author always reads their review, so this keeps an unshared manager review from its subject.
    CHECK ((kind = 'self') = (reviewer_id = member_id))
);
CREATE INDEX reviews_by_member ON reviews (member_id);
CREATE INDEX reviews_by_reviewer ON reviews (reviewer_id, status);
