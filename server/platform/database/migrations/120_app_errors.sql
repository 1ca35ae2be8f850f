-- Up Migration
-- One row per distinct report. It holds nothing about the account, device or address that sent it.
CREATE TABLE app_errors (
  fingerprint bytea PRIMARY KEY,
  report jsonb NOT NULL,
  occurrence_count integer NOT NULL DEFAULT 1,
  first_seen_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL
);
