-- Up Migration
CREATE TABLE offers (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  body text NOT NULL,
  image_url text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  product_id uuid REFERENCES products,
  category_id text REFERENCES categories,
  is_push_requested boolean NOT NULL DEFAULT false,
  CHECK (num_nonnulls(product_id, category_id) = 1)
);
CREATE INDEX ON offers (ends_at);

-- A device belongs to a session, so that ending the session also stops its pushes.
CREATE TABLE push_devices (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  session_token_hash text NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_devices (session_token_hash);

-- A row is deleted once its push is sent, so a retried job repeats none.
CREATE TABLE pending_pushes (
  offer_id uuid NOT NULL REFERENCES offers,
  device_token text NOT NULL REFERENCES push_devices ON DELETE CASCADE,
  PRIMARY KEY (offer_id, device_token)
);
CREATE INDEX ON pending_pushes (device_token);
