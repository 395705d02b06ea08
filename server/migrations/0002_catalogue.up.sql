-- A jsonb text column holds {"en", "ja"}, a position {"lat", "lng"}, and a polygon GeoJSON.

CREATE TABLE areas (
    id          text PRIMARY KEY CHECK (id IN ('east', 'wide')),
    name        jsonb NOT NULL,
    description jsonb NOT NULL,
    polygon     jsonb NOT NULL
);

CREATE TABLE pass_products (
    id        uuid PRIMARY KEY,
    code      text NOT NULL UNIQUE,
    name      jsonb NOT NULL,
    area_id   text NOT NULL REFERENCES areas,
    modes     text[] NOT NULL CHECK (modes <> '{}' AND modes <@ '{bus,train}'),
    price_jpy integer NOT NULL CHECK (price_jpy > 0),
    active    boolean NOT NULL,
    has_sales boolean NOT NULL DEFAULT false
);

CREATE TABLE pois (
    id               uuid PRIMARY KEY,
    name             jsonb NOT NULL,
    reading          text NOT NULL,
    locality         jsonb NOT NULL,
    category         text NOT NULL,
    position         jsonb NOT NULL,
    description      jsonb NOT NULL,
    hours            jsonb NOT NULL,
    weekly_hours     jsonb NOT NULL,
    closed_dates     jsonb NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('info', 'ticket', 'discount')),
    ticket_price_jpy integer NOT NULL,
    discount         jsonb,
    published        boolean NOT NULL,
    has_sales        boolean NOT NULL DEFAULT false,
    CHECK ((kind = 'ticket') = (ticket_price_jpy > 0)),
    CHECK ((kind = 'discount') = (discount IS NOT NULL))
);

CREATE TABLE poi_photos (
    id       uuid PRIMARY KEY,
    poi_id   uuid NOT NULL REFERENCES pois ON DELETE CASCADE,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    jpeg     bytea NOT NULL
);

CREATE INDEX poi_photos_poi_id_idx ON poi_photos (poi_id, sequence);

CREATE TABLE mobility_operators (
    id   text PRIMARY KEY,
    name jsonb NOT NULL
);

-- The three partners are fixed. The operator replaces these generic names.
INSERT INTO mobility_operators (id, name) VALUES
    ('bike_a', '{"en": "Bike share A", "ja": "シェアサイクルA"}'),
    ('bike_b', '{"en": "Bike share B", "ja": "シェアサイクルB"}'),
    ('car_a', '{"en": "Car rental", "ja": "レンタカー"}');

CREATE TABLE mobility_stations (
    id          uuid PRIMARY KEY,
    operator_id text NOT NULL REFERENCES mobility_operators,
    name        jsonb NOT NULL,
    position    jsonb NOT NULL,
    website_url text NOT NULL CHECK (website_url LIKE 'https://%')
);

CREATE TABLE operator_settings (
    is_only_row     boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    seller          jsonb NOT NULL DEFAULT '{}',
    terms           jsonb NOT NULL DEFAULT '{}',
    privacy_notice  jsonb NOT NULL DEFAULT '{}',
    commerce_notice jsonb NOT NULL DEFAULT '{}',
    data_credits    jsonb NOT NULL DEFAULT '[]'
);

INSERT INTO operator_settings DEFAULT VALUES;

CREATE TABLE notices (
    id          uuid PRIMARY KEY,
    title       jsonb NOT NULL,
    description jsonb NOT NULL,
    url         text NOT NULL,
    start_date  date NOT NULL,
    end_date    date NOT NULL CHECK (end_date >= start_date),
    created_at  timestamptz NOT NULL
);

CREATE INDEX notices_end_date_idx ON notices (end_date);
CREATE INDEX notices_created_at_idx ON notices (created_at, id);
