-- Up Migration
-- When the session's password was last given.
ALTER TABLE sessions ADD COLUMN authenticated_at timestamptz NOT NULL DEFAULT now();

-- An existing session has no record of its creation, and expires_at slides with use. It takes the earliest
-- time at which it can have been created.
UPDATE sessions SET authenticated_at = users.created_at FROM users WHERE users.id = user_id;
