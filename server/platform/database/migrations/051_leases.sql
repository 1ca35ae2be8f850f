-- Up Migration
CREATE SEQUENCE lease_request_numbers START 10001;

CREATE TABLE lease_requests (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE DEFAULT 'LR-' || nextval('lease_request_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('submitted', 'approved', 'declined', 'withdrawn')),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  term_months integer NOT NULL,
  business_name text NOT NULL,
  company_number text,
  years_trading integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON lease_requests (user_id, created_at DESC, id DESC);
CREATE INDEX ON lease_requests (status, created_at, id);
