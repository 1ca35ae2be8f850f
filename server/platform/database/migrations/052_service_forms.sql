-- Up Migration
CREATE SEQUENCE service_form_numbers START 10001;

CREATE TABLE service_forms (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE DEFAULT 'RC-' || nextval('service_form_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('submitted', 'underReview', 'accepted', 'rejected', 'closed')),
  kind text NOT NULL CHECK (kind IN ('return', 'damage', 'warranty')),
  order_id uuid NOT NULL REFERENCES orders,
  -- A copy of the order's line.
  line jsonb NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  reason text NOT NULL,
  description text NOT NULL,
  photo_keys uuid[] NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON service_forms (user_id, created_at DESC, id DESC);
CREATE INDEX ON service_forms (status, created_at, id);
CREATE INDEX ON service_forms (order_id);

-- content is always a JPEG.
CREATE TABLE uploads (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  is_attached boolean NOT NULL DEFAULT false,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (user_id);
CREATE INDEX uploads_unattached ON uploads (created_at) WHERE NOT is_attached;
