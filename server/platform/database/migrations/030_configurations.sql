-- Up Migration
-- A row is never updated. Its price is not stored, because every use prices it again.
CREATE TABLE configurations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL when a guest shared it.
  user_id uuid REFERENCES users,
  product_id uuid NOT NULL REFERENCES products,
  -- With the labels that the customer saw, which name a choice after it is withdrawn.
  selections jsonb NOT NULL,
  -- Of the owner, product and selections, so that saving them again finds this row.
  identity_hash text NOT NULL UNIQUE,
  share_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON configurations (user_id);

CREATE TABLE wishlist_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  product_id uuid NOT NULL REFERENCES products,
  configuration_id uuid REFERENCES configurations,
  added_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX wishlist_items_identity ON wishlist_items (user_id, coalesce(configuration_id, product_id));
CREATE INDEX ON wishlist_items (configuration_id);
