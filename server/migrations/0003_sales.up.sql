-- A job retries every row whose next_attempt_at has passed.

CREATE TABLE payment_profiles (
    id               uuid PRIMARY KEY,
    user_id          uuid        NOT NULL UNIQUE REFERENCES users,
    vault_session_id text        NOT NULL,
    vault_id         text        NOT NULL,
    brand            text        NOT NULL,
    last4            text        NOT NULL CHECK (char_length(last4) = 4),
    exp_month        integer     NOT NULL CHECK (exp_month BETWEEN 1 AND 12),
    exp_year         integer     NOT NULL,
    created_at       timestamptz NOT NULL
);

-- Card forms that were opened and are not saved as a profile.
CREATE TABLE vault_sessions (
    id              text PRIMARY KEY,
    user_id         uuid REFERENCES users ON DELETE SET NULL,
    expires_at      timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON vault_sessions (user_id);

CREATE TABLE unused_vaults (
    id              text PRIMARY KEY,
    next_attempt_at timestamptz NOT NULL
);

-- catalogue_id is a pass product's or a point of interest's id, by kind. Their has_sales flag
-- prevents deletion.
CREATE TABLE orders (
    id                uuid PRIMARY KEY,
    user_id           uuid REFERENCES users,
    idempotency_key   text        NOT NULL,
    kind              text        NOT NULL CHECK (kind IN ('pass', 'ticket')),
    catalogue_id      uuid        NOT NULL,
    name              jsonb       NOT NULL,
    area_id           text        NOT NULL,
    modes             text[],
    price_jpy         integer     NOT NULL CHECK (price_jpy > 0),
    first_date        date        NOT NULL,
    last_date         date        NOT NULL,
    holder_name       text        NOT NULL,
    quantity          integer     NOT NULL CHECK (quantity > 0),
    refunded_quantity integer     NOT NULL DEFAULT 0 CHECK (refunded_quantity <= quantity),
    status            text        NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'refunded')),
    provider_order_id text        NOT NULL DEFAULT '',
    created_at        timestamptz NOT NULL,
    charge_expires_at timestamptz NOT NULL,
    next_attempt_at   timestamptz CHECK ((next_attempt_at IS NOT NULL) = (status = 'pending')),
    UNIQUE (user_id, idempotency_key)
);
CREATE INDEX ON orders (created_at, id);
CREATE INDEX ON orders (user_id, created_at, id);
CREATE INDEX ON orders (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- Passes and attraction tickets.
CREATE TABLE issued_items (
    id           uuid PRIMARY KEY,
    order_id     uuid        NOT NULL REFERENCES orders,
    user_id      uuid        NOT NULL REFERENCES users,
    kind         text        NOT NULL CHECK (kind IN ('pass', 'ticket')),
    catalogue_id uuid        NOT NULL,
    name         jsonb       NOT NULL,
    area_id      text        NOT NULL,
    modes        text[],
    price_jpy    integer     NOT NULL,
    first_date   date        NOT NULL,
    last_date    date        NOT NULL,
    holder_name  text        NOT NULL,
    issued_at    timestamptz NOT NULL,
    used_at      timestamptz,
    refunded_at  timestamptz CHECK (refunded_at IS NULL OR used_at IS NULL)
);
CREATE INDEX ON issued_items (order_id);
CREATE INDEX ON issued_items (user_id, kind, issued_at, id);

-- Unlike a sequence, a row rolls back with its transaction, so numbers have no gaps.
CREATE TABLE invoice_counters (
    year        integer PRIMARY KEY,
    last_number integer NOT NULL
);

CREATE TABLE invoices (
    id               uuid PRIMARY KEY,
    order_id         uuid        NOT NULL REFERENCES orders,
    user_id          uuid REFERENCES users,
    kind             text        NOT NULL CHECK (kind IN ('invoice', 'credit_note')),
    number           text        NOT NULL UNIQUE,
    issued_at        timestamptz NOT NULL,
    issuer           jsonb       NOT NULL,
    recipient_name   text        NOT NULL,
    lines            jsonb       NOT NULL,
    total_jpy        integer     NOT NULL,
    tax_rate_percent integer     NOT NULL,
    tax_jpy          integer     NOT NULL,
    original         jsonb
);
CREATE UNIQUE INDEX invoices_one_per_order ON invoices (order_id) WHERE kind = 'invoice';
CREATE INDEX ON invoices (issued_at, id);
CREATE INDEX ON invoices (user_id, issued_at, id);

-- A refund has the id of its item, so an item has at most one. It outlives the item.
CREATE TABLE refunds (
    id              uuid PRIMARY KEY,
    order_id        uuid        NOT NULL REFERENCES orders,
    amount_jpy      integer     NOT NULL CHECK (amount_jpy > 0),
    credit_note_id  uuid REFERENCES invoices,
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz CHECK ((next_attempt_at IS NULL) = (credit_note_id IS NOT NULL))
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
