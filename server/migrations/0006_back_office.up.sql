CREATE TABLE admins (
    email text PRIMARY KEY
);

CREATE TABLE admin_sessions (
    token_hash  bytea PRIMARY KEY,
    admin_email text        NOT NULL REFERENCES admins ON DELETE CASCADE,
    expires_at  timestamptz NOT NULL
);

-- admin_email is no foreign key, because an entry outlives its admin.
CREATE TABLE audit_entries (
    id           uuid PRIMARY KEY,
    created_at   timestamptz NOT NULL,
    admin_email  text        NOT NULL,
    action       text        NOT NULL,
    subject_type text        NOT NULL,
    subject_name jsonb       NOT NULL,
    changes      jsonb
);
CREATE INDEX ON audit_entries (created_at, id);

CREATE INDEX pois_name_idx ON pois (((name->>'en') || (name->>'ja')), id);
CREATE INDEX mobility_stations_name_idx ON mobility_stations (((name->>'en') || (name->>'ja')), id);

-- The sums of invoices by date in Japan, so that a report's cost does not grow with sales. An
-- invoice's amounts and date never change and it is never deleted, so only inserts matter.
CREATE TABLE daily_sales_totals (
    date              date PRIMARY KEY,
    invoice_count     integer NOT NULL,
    credit_note_count integer NOT NULL,
    sales_jpy         bigint  NOT NULL,
    refunds_jpy       bigint  NOT NULL,
    tax_jpy           bigint  NOT NULL
);

CREATE FUNCTION add_to_daily_sales_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_sales_totals AS totals
    SELECT (issued_at AT TIME ZONE 'Asia/Tokyo')::date,
        count(*) FILTER (WHERE kind = 'invoice'),
        count(*) FILTER (WHERE kind = 'credit_note'),
        sum(greatest(total_jpy, 0)),
        sum(least(total_jpy, 0)),
        sum(tax_jpy)
    FROM inserted_invoices
    GROUP BY 1
    ON CONFLICT (date) DO UPDATE SET
        invoice_count = totals.invoice_count + excluded.invoice_count,
        credit_note_count = totals.credit_note_count + excluded.credit_note_count,
        sales_jpy = totals.sales_jpy + excluded.sales_jpy,
        refunds_jpy = totals.refunds_jpy + excluded.refunds_jpy,
        tax_jpy = totals.tax_jpy + excluded.tax_jpy;
    RETURN NULL;
END
$$;

CREATE TRIGGER add_to_daily_sales_totals AFTER INSERT ON invoices
    REFERENCING NEW TABLE AS inserted_invoices
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_daily_sales_totals();
