-- Up Migration
-- A login is disabled and never deleted, because the history of each action refers to it.
ALTER TABLE staff_accounts ADD COLUMN is_disabled boolean NOT NULL DEFAULT false;

CREATE TABLE staff_sessions (
  token_hash text PRIMARY KEY,
  staff_id uuid NOT NULL REFERENCES staff_accounts,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON staff_sessions (staff_id);
