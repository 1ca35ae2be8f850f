-- Up Migration
CREATE UNIQUE INDEX cards_by_account ON cards (user_id, id, is_saved);
DROP INDEX cards_user_id_idx;
CREATE UNIQUE INDEX addresses_by_account ON addresses (user_id, id);
DROP INDEX addresses_user_id_idx;

-- The foreign keys include user_id, so a site names only a saved card and an address of its own account.
ALTER TABLE addresses
  ADD COLUMN name text,
  ADD COLUMN instructions text,
  ADD COLUMN card_id uuid,
  -- Stays true when the card is removed, so that checkout does not fall back to another card.
  ADD COLUMN uses_saved_card boolean NOT NULL DEFAULT false CHECK (uses_saved_card OR card_id IS NULL),
  ADD COLUMN billing_address_id uuid,
  ADD COLUMN gas_type text CHECK (gas_type IN ('natural', 'lpg', 'none')),
  ADD COLUMN electrical_supply text CHECK (electrical_supply IN ('plug', 'singlePhase', 'threePhase')),
  ADD COLUMN door_width_mm integer,
  ADD COLUMN version integer NOT NULL DEFAULT 1,
  ADD CONSTRAINT addresses_own_card FOREIGN KEY (user_id, card_id, uses_saved_card)
    REFERENCES cards (user_id, id, is_saved) ON DELETE SET NULL (card_id),
  ADD CONSTRAINT addresses_own_billing_address FOREIGN KEY (user_id, billing_address_id)
    REFERENCES addresses (user_id, id) ON DELETE SET NULL (billing_address_id);
