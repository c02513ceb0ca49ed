-- +goose Up
-- One row for each import. The latest one describes sale_coverages and sold_parcels.
CREATE TABLE sale_releases (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    version     text NOT NULL,
    sale_count  integer NOT NULL,
    imported_at timestamptz NOT NULL
);

CREATE TABLE sale_coverages (
    department_code text PRIMARY KEY,
    period_start    date NOT NULL,
    period_end      date NOT NULL
);

-- One row for each parcel of each sale; the figures are those of the whole sale.
-- An import replaces this table with a copy of its structure, and builds the indexes.
CREATE TABLE sold_parcels (
    sale_id       bigint NOT NULL,
    price_eur     bigint,
    location      point,
    date          date NOT NULL,
    built_area_m2 integer,
    land_area_m2  integer,
    price_per_m2  integer,
    unit_count    integer NOT NULL,
    type          text NOT NULL,
    parcel_id     text COLLATE "C" NOT NULL
);
