-- +goose Up
CREATE TABLE offices (
    id              text PRIMARY KEY,
    name            text NOT NULL,
    email           text NOT NULL,
    postal_address  text NOT NULL,
    phone           text NOT NULL,
    -- The department of the office's seat.
    department_code text NOT NULL,
    longitude       double precision,
    latitude        double precision,
    imported_at     timestamptz NOT NULL
);

-- An import replaces this table and offices in one transaction.
CREATE TABLE office_communes (
    insee_code text NOT NULL,
    office_id  text NOT NULL,
    PRIMARY KEY (insee_code, office_id)
);

-- No foreign key, so that an override survives imports. NULL keeps the directory's value.
CREATE TABLE office_overrides (
    office_id      text PRIMARY KEY,
    email          text,
    postal_address text
);

CREATE TABLE form_templates (
    url     text PRIMARY KEY,
    content bytea NOT NULL
);
