-- +goose Up
CREATE TABLE push_devices (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    language   text NOT NULL
);
CREATE INDEX ON push_devices (session_id);

-- A message stays here until its receipt is read.
CREATE TABLE push_messages (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    token         text NOT NULL REFERENCES push_devices ON DELETE CASCADE,
    title         text NOT NULL,
    body          text NOT NULL,
    url           text NOT NULL,
    created_at    timestamptz NOT NULL,
    claimed_until timestamptz,
    ticket_id     text,
    sent_at       timestamptz
);
CREATE INDEX ON push_messages (token);
CREATE INDEX ON push_messages (id) WHERE sent_at IS NULL;
