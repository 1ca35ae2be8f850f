-- Up Migration
-- A sequence would leave a gap after a rollback; a row does not.
CREATE TABLE invoice_counters (
  kind text PRIMARY KEY,
  prefix text NOT NULL,
  last_number bigint NOT NULL DEFAULT 100000
);
INSERT INTO invoice_counters (kind, prefix) VALUES ('invoice', 'INV-'), ('creditNote', 'CN-');

-- Invoices and credit notes. A row holds everything that its PDF shows, so it outlives the account's data.
CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('invoice', 'creditNote')),
  -- NULL until the inserting transaction commits.
  number text UNIQUE,
  order_id uuid NOT NULL REFERENCES orders,
  order_number text NOT NULL,
  po_number text,
  payment_method text NOT NULL,
  seller jsonb NOT NULL,
  buyer jsonb NOT NULL,
  lines jsonb NOT NULL,
  delivery_pence bigint NOT NULL,
  vat_breakdown jsonb NOT NULL,
  total_pence bigint NOT NULL,
  reason text,
  staff_id uuid REFERENCES staff_accounts,
  issued_at timestamptz NOT NULL
);
CREATE INDEX ON invoices (order_id);
CREATE UNIQUE INDEX invoices_one_per_order ON invoices (order_id) WHERE kind = 'invoice';

CREATE FUNCTION assign_invoice_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH counter AS (
    UPDATE invoice_counters SET last_number = last_number + 1 WHERE kind = NEW.kind RETURNING prefix, last_number
  )
  UPDATE invoices SET number = prefix || last_number FROM counter WHERE id = NEW.id;
  RETURN NULL;
END $$;

-- Every payment needs the counter's row lock. Deferring it to COMMIT means that it is never held across a
-- round trip to the server, and that it is the transaction's last lock.
CREATE CONSTRAINT TRIGGER assign_number AFTER INSERT ON invoices DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION assign_invoice_number();

CREATE FUNCTION reject_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is immutable; correct it with a credit note', OLD.number;
END $$;

CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON invoices
  FOR EACH ROW WHEN (OLD.number IS NOT NULL) EXECUTE FUNCTION reject_invoice_change();
