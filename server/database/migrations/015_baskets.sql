-- Up Migration
CREATE TABLE baskets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 0,
  lines jsonb NOT NULL DEFAULT '[]',
  -- The most recent edits, so that a device which lost a response does not apply its edit twice.
  applied_edit_ids uuid[] NOT NULL DEFAULT '{}'
);

-- The orders whose quantities have been removed from their owner's basket.
CREATE TABLE basket_deductions (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE
);
