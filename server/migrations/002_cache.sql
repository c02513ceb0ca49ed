-- +goose Up
CREATE TABLE cache_entries (
    key        text PRIMARY KEY,
    value      bytea NOT NULL,
    fetched_at timestamptz NOT NULL,
    -- An entry past its time to live is kept until this date, for provider outages.
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON cache_entries (expires_at);
