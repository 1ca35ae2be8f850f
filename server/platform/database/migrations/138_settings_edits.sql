-- Up Migration
-- The sections that staff have changed since a settings file last set them.
CREATE TABLE settings_edits (
  section text PRIMARY KEY,
  -- The value before the first of those changes, which is what an older file holds.
  base_value jsonb NOT NULL,
  staff_id uuid NOT NULL REFERENCES staff_accounts,
  edited_at timestamptz NOT NULL
);
