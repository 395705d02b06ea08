-- The lock on this table's one row serialises every change to the vehicles' schedules.
CREATE TABLE shuttle_settings (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    zone        jsonb NOT NULL,
    hours       jsonb NOT NULL,
    phone       text NOT NULL
);

CREATE TABLE shuttle_vehicles (
    id         uuid PRIMARY KEY,
    label      text NOT NULL UNIQUE,
    seat_count integer NOT NULL CHECK (seat_count > 0),
    active     boolean NOT NULL
);

CREATE TABLE shuttle_bookings (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key  text NOT NULL,
    pickup           jsonb NOT NULL,
    dropoff          jsonb NOT NULL,
    passenger_count  integer NOT NULL CHECK (passenger_count > 0),
    requested_time   timestamptz NOT NULL,
    is_immediate     boolean NOT NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'confirmed', 'rejected', 'cancelled', 'completed')),
    vehicle_id       uuid REFERENCES shuttle_vehicles,
    window_start     timestamptz,
    -- A vehicle's schedule is its bookings' stops in the order of these two planned times.
    pickup_time      timestamptz,
    dropoff_time     timestamptz,
    picked_up_at     timestamptz,
    reject_reason    text NOT NULL DEFAULT '',
    alternative_time timestamptz,
    cancel_reason    text NOT NULL DEFAULT '',
    cancel_note      text NOT NULL DEFAULT '',
    -- Set while the mail about an operator's cancellation is unsent.
    next_attempt_at  timestamptz,
    created_at       timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key),
    CHECK (status NOT IN ('confirmed', 'completed')
        OR num_nulls(vehicle_id, window_start, pickup_time, dropoff_time) = 0)
);

CREATE INDEX ON shuttle_bookings (user_id, created_at, id);
CREATE INDEX ON shuttle_bookings (status, window_start);
CREATE INDEX ON shuttle_bookings (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
