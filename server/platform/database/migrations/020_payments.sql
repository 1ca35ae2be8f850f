-- Up Migration
-- The card provider's id for the account, which groups its tokens.
CREATE TABLE payment_customers (
  user_id uuid PRIMARY KEY REFERENCES users,
  customer_ref text NOT NULL
);

-- A card that is not saved is for one purchase, and is never listed.
CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  processor_ref text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL,
  exp_month integer NOT NULL,
  exp_year integer NOT NULL,
  nickname text,
  is_saved boolean NOT NULL,
  is_default boolean NOT NULL CHECK (is_saved OR NOT is_default),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON cards (user_id);
CREATE INDEX ON cards (processor_ref);
CREATE INDEX cards_single_use ON cards (created_at) WHERE NOT is_saved;
CREATE UNIQUE INDEX cards_one_default ON cards (user_id) WHERE is_default;
CREATE UNIQUE INDEX cards_no_duplicate ON cards (user_id, brand, last4, exp_month, exp_year) WHERE is_saved;

-- With 'processing' or 'cancelled', the provider may have issued a token that no card row holds.
CREATE TABLE card_setups (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  provider_ref text NOT NULL,
  status text NOT NULL CHECK (status IN ('requiresAction', 'processing', 'succeeded', 'declined', 'cancelled')),
  should_save_card boolean NOT NULL,
  replaces_card_id uuid,
  return_url text,
  card_id uuid,
  decline_reason text,
  created_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL
);
CREATE INDEX ON card_setups (user_id);
CREATE INDEX ON card_setups (next_check_at);

-- Tokens that the provider has yet to delete.
CREATE TABLE card_token_deletions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  processor_ref text NOT NULL,
  created_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL
);
CREATE INDEX ON card_token_deletions (next_check_at);

CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  method text NOT NULL,
  status text NOT NULL CHECK (status IN ('processing', 'requiresAction', 'succeeded', 'declined', 'cancelled')),
  amount_pence bigint NOT NULL,
  card_brand text,
  card_last4 text,
  card_token text,
  single_use_card_id uuid,
  -- The wallet's encrypted token, kept only until the provider answers, so that the request can be replayed.
  wallet_token jsonb,
  wallet_token_hash text,
  return_url text,
  -- The requests to create the payment that the provider may have processed.
  request_count integer NOT NULL DEFAULT 1,
  provider_ref text,
  action_url text,
  is_application_open boolean NOT NULL DEFAULT false,
  decline_reason text,
  created_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL
);
CREATE INDEX ON payment_attempts (order_id, sequence_number DESC);
CREATE INDEX ON payment_attempts (provider_ref) WHERE provider_ref IS NOT NULL;
CREATE INDEX payment_attempts_unresolved ON payment_attempts (next_check_at) INCLUDE (card_token)
  WHERE status IN ('processing', 'requiresAction');
CREATE UNIQUE INDEX payment_attempts_one_active ON payment_attempts (order_id)
  WHERE status IN ('processing', 'requiresAction', 'succeeded');
CREATE UNIQUE INDEX payment_attempts_one_per_wallet_token ON payment_attempts (wallet_token_hash)
  WHERE wallet_token_hash IS NOT NULL;

-- Money that arrived after its attempt or its order had ended. It never pays the order, and is refunded.
CREATE TABLE late_captures (
  attempt_id uuid PRIMARY KEY REFERENCES payment_attempts,
  created_at timestamptz NOT NULL
);

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  attempt_id uuid NOT NULL REFERENCES payment_attempts,
  status text NOT NULL CHECK (status IN ('processing', 'underReview', 'succeeded')),
  amount_pence bigint NOT NULL CHECK (amount_pence > 0),
  reason text NOT NULL,
  staff_id uuid REFERENCES staff_accounts,
  provider_ref text,
  created_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL,
  completed_at timestamptz
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (attempt_id);
CREATE INDEX refunds_processing ON refunds (next_check_at) WHERE status = 'processing';

CREATE TABLE payment_reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('unknownOutcome', 'amountMismatch', 'manualRefund', 'externalRefund', 'reversal')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  attempt_id uuid NOT NULL REFERENCES payment_attempts,
  refund_id uuid UNIQUE REFERENCES refunds,
  description text NOT NULL,
  outcome text,
  note text,
  staff_id uuid REFERENCES staff_accounts,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON payment_reviews (attempt_id);
CREATE INDEX ON payment_reviews (status, created_at, id);
-- A repeated webhook must not reopen a review that staff have resolved.
CREATE UNIQUE INDEX payment_reviews_one_per_cause ON payment_reviews (attempt_id, kind)
  WHERE refund_id IS NULL AND (kind <> 'unknownOutcome' OR status = 'open');
