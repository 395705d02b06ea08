CREATE TABLE feedback (
    id          uuid PRIMARY KEY,
    user_id     uuid REFERENCES users,
    category    text        NOT NULL CHECK (category IN ('question', 'bug', 'idea')),
    message     text        NOT NULL,
    reply_email text        NOT NULL,
    created_at  timestamptz NOT NULL,
    is_resolved boolean     NOT NULL DEFAULT false
);
CREATE INDEX ON feedback (is_resolved, created_at, id);
CREATE INDEX ON feedback (user_id);
CREATE INDEX ON feedback (reply_email);
