-- Up Migration
CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  processor_ref text NOT NULL UNIQUE,
  brand text NOT NULL,
  last4 text NOT NULL,
  exp_month integer NOT NULL,
  exp_year integer NOT NULL,
  is_saved boolean NOT NULL,
  is_default boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON cards (user_id);

CREATE TABLE card_setups (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  provider_ref text NOT NULL,
  should_save_card boolean NOT NULL
);

CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  method text NOT NULL,
  status text NOT NULL CHECK (status IN ('processing', 'requiresAction', 'succeeded', 'declined', 'cancelled')),
  amount_pence bigint NOT NULL,
  card_brand text,
  card_last4 text,
  provider_ref text,
  action_url text,
  decline_reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_attempts (order_id, sequence_number DESC);
CREATE UNIQUE INDEX payment_attempts_one_active ON payment_attempts (order_id)
  WHERE status IN ('processing', 'requiresAction', 'succeeded');
