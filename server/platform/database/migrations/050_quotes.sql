-- Up Migration
CREATE SEQUENCE quote_numbers START 10001;

CREATE TABLE quotes (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE DEFAULT 'QT-' || nextval('quote_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('requested', 'priced', 'accepted', 'declined', 'expired')),
  lines jsonb NOT NULL,
  postcode text NOT NULL,
  note text,
  -- Both are NULL until staff price the quote.
  totals jsonb,
  expires_at date,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON quotes (user_id, created_at DESC, id DESC);
CREATE INDEX ON quotes (status, created_at, id);
