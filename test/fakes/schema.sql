-- The fake's own records. They share the shop's database only so that they outlive a server process.
SELECT pg_advisory_xact_lock(hashtext('payment_fake'));

CREATE SCHEMA IF NOT EXISTS payment_fake;

CREATE TABLE IF NOT EXISTS payment_fake.ports (
  port integer PRIMARY KEY,
  api_port integer NOT NULL,
  bound_at timestamptz NOT NULL DEFAULT now()
);

-- A row is a card set-up and, once its status is 'tokenised', the card's token. `card` holds no full number.
CREATE TABLE IF NOT EXISTS payment_fake.setups (
  id text PRIMARY KEY,
  token text NOT NULL UNIQUE DEFAULT 'token_' || gen_random_uuid(),
  customer_ref text NOT NULL,
  status text NOT NULL DEFAULT 'awaitingCard',
  card jsonb,
  return_url text
);

CREATE TABLE IF NOT EXISTS payment_fake.payments (
  id text PRIMARY KEY DEFAULT 'payment_' || gen_random_uuid(),
  attempt_id text NOT NULL UNIQUE,
  order_number text NOT NULL,
  method text NOT NULL,
  status text NOT NULL,
  amount_pence bigint NOT NULL,
  refunded_pence bigint NOT NULL DEFAULT 0,
  refund_ids text[] NOT NULL DEFAULT '{}',
  currency text NOT NULL,
  decline_reason text,
  is_application_open boolean NOT NULL DEFAULT false,
  return_url text,
  webhook_url text,
  UNIQUE (order_number, id)
);

-- Separate from the table, which an existing dev database already has.
ALTER TABLE payment_fake.payments ADD IF NOT EXISTS renewed_card jsonb;
