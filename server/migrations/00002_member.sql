-- +goose Up
-- Lower case without diacritics, so that a search for "joao" finds "João".
-- ASCII text, in which each character is one byte, skips the normalization, which is ten times slower.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE WHEN octet_length(value) = length(value) THEN lower(value COLLATE "C") COLLATE "default"
        ELSE lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu") COLLATE "default" END;

CREATE TABLE members (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    display_name text COLLATE "und-x-icu" NOT NULL,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('employee', 'manager', 'hr', 'owner')),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'deactivated')),
    manager_id uuid REFERENCES members ON DELETE SET NULL DEFERRABLE CHECK (manager_id <> id),
    delegate_id uuid REFERENCES members ON DELETE SET NULL CHECK (delegate_id <> id),
    team text,
    hire_date date NOT NULL,
    end_date date,
    invite_code text UNIQUE,
    invite_expires_at timestamptz,
    invite_sent_at timestamptz,
    inviter_id uuid REFERENCES members ON DELETE SET NULL,
    is_imported boolean NOT NULL DEFAULT false,
    anonymized_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (fold_text(display_name || ' ' || email || ' ' || coalesce(team, ''))) STORED
);
CREATE UNIQUE INDEX members_unique_email ON members (org_id, email) WHERE anonymized_at IS NULL;
CREATE INDEX members_by_name ON members (org_id, display_name, id);
CREATE INDEX members_by_team ON members (org_id, team, display_name, id);
CREATE INDEX members_by_role ON members (org_id, role, status);
CREATE INDEX members_by_manager ON members (manager_id);
CREATE INDEX members_by_delegate ON members (delegate_id) WHERE delegate_id IS NOT NULL;
CREATE INDEX members_by_inviter ON members (inviter_id) WHERE inviter_id IS NOT NULL;
