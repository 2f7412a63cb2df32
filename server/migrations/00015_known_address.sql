-- +goose Up
-- A known address is one from which the user has signed in. address_hash covers the IPv4 address or the IPv6 network.
CREATE TABLE known_addresses (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    address_hash text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, address_hash)
);
