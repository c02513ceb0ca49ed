-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email             text NOT NULL UNIQUE,
    email_hash        bytea NOT NULL,
    full_name         text NOT NULL DEFAULT '',
    address           text NOT NULL DEFAULT '',
    postcode          text NOT NULL DEFAULT '',
    city              text NOT NULL DEFAULT '',
    accepted_terms_at timestamptz,
    created_at        timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
    key_hash   bytea PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE credits (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source             text NOT NULL CHECK (source IN ('monthly_free', 'rewarded', 'purchase')),
    period             text NOT NULL,
    granted_at         timestamptz NOT NULL,
    expires_at         timestamptz,
    used_by_request_id uuid UNIQUE
);
CREATE INDEX ON credits (user_id);
CREATE UNIQUE INDEX ON credits (user_id, period) WHERE source = 'monthly_free';

-- What outlives a deleted account for 31 days, so that signing up again resets no limit.
CREATE TABLE retained_usage (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash  bytea NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('submission', 'monthly_grant')),
    occurred_at timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX ON retained_usage (email_hash);
