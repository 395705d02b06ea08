-- In any other encoding, char_length miscounts Japanese text and normalize fails.
DO $$
BEGIN
    IF getdatabaseencoding() <> 'UTF8' THEN
        RAISE 'database encoding must be UTF8, got %; recreate it with --encoding UTF8', getdatabaseencoding();
    END IF;
END
$$;

CREATE TABLE users (
    id              uuid PRIMARY KEY,
    email           text        NOT NULL UNIQUE,
    display_name    text        NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
    has_chosen_name boolean     NOT NULL DEFAULT false,
    language        text        NOT NULL CHECK (language IN ('en', 'ja')),
    created_at      timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- The next two tables hold keyed hashes in place of email and client addresses.
CREATE TABLE one_time_codes (
    email_hash           bytea PRIMARY KEY,
    code_hash            bytea       NOT NULL,
    language             text        NOT NULL,
    failed_attempt_count integer     NOT NULL,
    expires_at           timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    bucket     bytea       NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (bucket, expires_at);
