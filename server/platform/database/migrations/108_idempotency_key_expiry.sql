-- Up Migration
ALTER TABLE idempotency_keys ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON idempotency_keys (created_at);
