-- +goose Up
-- A receipt outlives its buyer's account, so that it can never be redeemed twice.
CREATE TABLE receipts (
    transaction_id text PRIMARY KEY
);

CREATE TABLE purchases (
    id                      uuid PRIMARY KEY,
    user_id                 uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    transaction_id          text NOT NULL UNIQUE REFERENCES receipts,
    original_transaction_id text NOT NULL,
    product_id              text NOT NULL CHECK (product_id IN ('single_request', 'watch_monthly')),
    purchased_at            timestamptz NOT NULL,
    expires_at              timestamptz
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (original_transaction_id);

CREATE TABLE entitlements (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rewards (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    claimed_at timestamptz,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rewards (user_id);
