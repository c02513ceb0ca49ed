-- +goose Up
CREATE TABLE requests (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    input_hash          bytea NOT NULL,
    parcel_id           text NOT NULL,
    parcel              jsonb NOT NULL,
    office              jsonb,
    requester_full_name text NOT NULL,
    requester_address   text NOT NULL,
    requester_postcode  text NOT NULL,
    requester_city      text NOT NULL,
    reason              text NOT NULL,
    reason_text         text NOT NULL,
    lot_numbers         text NOT NULL,
    channel             text NOT NULL CHECK (channel IN ('email', 'post')),
    status              text NOT NULL CHECK (status IN (
        'failed', 'ready_to_post', 'submitted', 'posted', 'delivered', 'taken_in_charge', 'notified'
    )),
    can_undo            boolean NOT NULL,
    credit_source       text NOT NULL,
    mandate_version     text NOT NULL,
    form_sha256         bytea NOT NULL,
    report_token        text UNIQUE,
    report_status_code  text NOT NULL,
    send_attempt_count  integer NOT NULL,
    last_attempt_at     timestamptz,
    sent_at             timestamptz,
    delivered_at        timestamptz,
    bounced_at          timestamptz,
    reminder_due_at     timestamptz,
    reminded_at         timestamptz,
    counted_at          timestamptz NOT NULL,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL
);
CREATE INDEX ON requests (user_id, counted_at);
CREATE INDEX ON requests (reminder_due_at) WHERE reminder_due_at IS NOT NULL;

CREATE TABLE request_forms (
    request_id uuid PRIMARY KEY REFERENCES requests ON DELETE CASCADE,
    pdf        bytea NOT NULL
);
-- A PDF is already compressed.
ALTER TABLE request_forms ALTER pdf SET STORAGE EXTERNAL;

CREATE TABLE status_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    request_id  uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
    from_status text NOT NULL,
    to_status   text NOT NULL,
    source      text NOT NULL CHECK (source IN ('user', 'email_provider', 'system')),
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON status_events (request_id);

-- The emails to one office address on its latest day of use.
CREATE TABLE office_mail_counts (
    address       text PRIMARY KEY,
    day_start     timestamptz NOT NULL,
    message_count integer NOT NULL
);
