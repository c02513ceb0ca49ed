-- +goose Up
CREATE TABLE watches (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    parcel_id        text COLLATE "C" NOT NULL,
    parcel           jsonb NOT NULL,
    -- A baseline is NULL until its source has answered.
    zoning_baseline  jsonb,
    sale_release_id  bigint,
    known_sale_ids   jsonb,
    baseline_version integer NOT NULL,
    created_at       timestamptz NOT NULL,
    last_checked_at  timestamptz NOT NULL,
    next_check_at    timestamptz NOT NULL,
    UNIQUE (parcel_id, user_id)
);
CREATE INDEX ON watches (user_id);

CREATE TABLE alerts (
    id         uuid PRIMARY KEY,
    watch_id   uuid NOT NULL REFERENCES watches ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('new_sale', 'zoning_change')),
    change     jsonb NOT NULL,
    is_read    boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON alerts (watch_id);
