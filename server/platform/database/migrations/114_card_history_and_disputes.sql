-- Up Migration
ALTER TABLE cards
  -- The issuer has reported the card as closed, lost or stolen.
  ADD is_unusable boolean NOT NULL DEFAULT false,
  -- The card is the default only because the account had none when it was added.
  ADD is_implicit_default boolean NOT NULL DEFAULT false CHECK (is_default OR NOT is_implicit_default),
  -- When the card number was last typed.
  ADD entered_at timestamptz;

ALTER TABLE card_setups ADD submission_count integer NOT NULL DEFAULT 0;

ALTER TABLE payment_attempts RENAME single_use_card_id TO card_id;
ALTER TABLE payment_attempts
  ADD card_nickname text,
  -- These two are fixed when the attempt starts, so that a replay sends the same request.
  ADD is_first_card_use boolean NOT NULL DEFAULT false,
  ADD requires_authentication boolean NOT NULL DEFAULT false,
  ADD is_action_emailed boolean NOT NULL DEFAULT false,
  ADD capture_ref text,
  ADD pending_reason text,
  -- What the provider has taken back, by reversal or lost dispute.
  ADD reversed_pence bigint NOT NULL DEFAULT 0;

-- A reversal or a dispute, as the provider last reported it. `provider_ref` is empty for other reviews.
ALTER TABLE payment_reviews
  ADD provider_ref text NOT NULL DEFAULT '',
  ADD amount_pence bigint,
  ADD due_at timestamptz,
  ADD dispute_status text CHECK (dispute_status IN ('open', 'won', 'lost')),
  ADD reported_at timestamptz,
  DROP CONSTRAINT payment_reviews_kind_check,
  ADD CHECK (kind IN ('unknownOutcome', 'amountMismatch', 'manualRefund', 'externalRefund', 'reversal', 'dispute'));

DROP INDEX payment_reviews_one_per_cause;
CREATE UNIQUE INDEX payment_reviews_one_per_cause ON payment_reviews (attempt_id, kind, provider_ref)
  WHERE refund_id IS NULL AND (kind <> 'unknownOutcome' OR status = 'open');

-- A card that was added again has a new token, so its earlier attempts are matched by brand and digits.
UPDATE payment_attempts SET card_id = (
  SELECT cards.id FROM cards JOIN orders USING (user_id)
  WHERE orders.id = order_id AND is_saved AND brand = card_brand AND last4 = card_last4
  ORDER BY processor_ref = card_token DESC, cards.sequence_number DESC LIMIT 1
) WHERE method = 'card' AND card_id IS NULL;
CREATE INDEX ON payment_attempts (card_id, sequence_number DESC) WHERE card_id IS NOT NULL;

UPDATE cards SET entered_at = created_at,
  is_implicit_default = is_default AND NOT EXISTS (
    SELECT FROM cards older
    WHERE older.user_id = cards.user_id AND older.is_saved AND older.sequence_number < cards.sequence_number
  ),
  is_unusable = (
    SELECT decline_reason FROM payment_attempts
    WHERE card_id = cards.id AND card_token = processor_ref
      AND (status = 'succeeded' OR decline_reason = 'card_unusable')
    ORDER BY sequence_number DESC LIMIT 1
  ) IS NOT NULL;
ALTER TABLE cards ALTER entered_at SET NOT NULL;

-- Earlier reversals were stored without an amount. Each counts as the whole payment until staff record its return.
UPDATE payment_reviews SET amount_pence = payment_attempts.amount_pence, reported_at = payment_reviews.created_at
FROM payment_attempts WHERE payment_attempts.id = attempt_id AND kind = 'reversal';
UPDATE payment_attempts SET reversed_pence = amount_pence - (
  SELECT coalesce(sum(amount_pence), 0) FROM refunds WHERE attempt_id = payment_attempts.id AND status = 'succeeded'
) WHERE id IN (SELECT attempt_id FROM payment_reviews WHERE kind = 'reversal');
