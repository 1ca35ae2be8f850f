-- Up Migration
CREATE TABLE baskets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 0,
  lines jsonb NOT NULL DEFAULT '[]',
  -- The most recent edits, so that a device which lost a response does not apply its edit twice.
  applied_edit_ids uuid[] NOT NULL DEFAULT '{}'
);

-- The first version of its owner's basket that lacks the order's quantities.
ALTER TABLE orders ADD COLUMN deducted_basket_version integer;
CREATE INDEX orders_from_basket ON orders (user_id, deducted_basket_version)
  WHERE quote_id IS NULL AND status <> 'cancelled';
