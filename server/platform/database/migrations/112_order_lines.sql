-- Up Migration
-- A line is a copy, so later edits of the catalogue never change it. `details` holds its other fields.
CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  line_index integer NOT NULL,
  id uuid NOT NULL,
  product_id uuid NOT NULL,
  sku text NOT NULL,
  title text NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  -- Units that were invoiced, and then taken off the order before it left.
  removed_quantity integer NOT NULL DEFAULT 0 CHECK (removed_quantity BETWEEN 0 AND quantity),
  unit_ex_vat_pence bigint NOT NULL,
  net_pence bigint NOT NULL,
  vat_rate double precision NOT NULL,
  components jsonb NOT NULL,
  details jsonb NOT NULL,
  PRIMARY KEY (order_id, line_index)
);

INSERT INTO order_lines (order_id, line_index, id, product_id, sku, title, quantity, unit_ex_vat_pence, net_pence,
  vat_rate, components, details)
SELECT orders.id, ordinality - 1, "lineId", "productId", sku, title, qty, "unitExVatPence", "unitExVatPence" * qty,
  "vatRate", '[]', line - '{lineId,productId,sku,title,qty,unitExVatPence,vatRate}'::text[]
FROM orders, jsonb_array_elements(lines) WITH ORDINALITY AS element (line, ordinality),
  jsonb_to_record(line) AS field
    ("lineId" uuid, "productId" uuid, sku text, title text, qty integer, "unitExVatPence" bigint, "vatRate" float8);

ALTER TABLE orders
  DROP COLUMN lines,
  ADD COLUMN vat_breakdown jsonb,
  ADD COLUMN buyer jsonb,
  ADD COLUMN customer_reference text,
  ADD COLUMN requested_delivery_date date,
  ADD COLUMN site_warnings jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN picking_notes text[] NOT NULL DEFAULT '{}',
  ADD COLUMN is_buy_now boolean NOT NULL DEFAULT false,
  ADD COLUMN tracking jsonb,
  ADD COLUMN is_lost boolean NOT NULL DEFAULT false,
  -- The day on which the invoice of a purchase order was paid.
  ADD COLUMN paid_on date,
  -- Rises with each status change, amendment and credit note.
  ADD COLUMN version integer NOT NULL DEFAULT 1;

UPDATE orders SET
  -- These orders were priced with the whole delivery charge at their highest VAT rate.
  vat_breakdown = (
    SELECT jsonb_agg(jsonb_build_object('vatRate', vat_rate, 'netPence', net_pence,
      'vatPence', (net_pence * round(vat_rate * 10000)::bigint + 5000) / 10000) ORDER BY vat_rate DESC)
    FROM (
      SELECT vat_rate,
        sum(net_pence)::bigint + CASE WHEN vat_rate = max(vat_rate) OVER () THEN delivery_pence ELSE 0 END AS net_pence
      FROM order_lines WHERE order_id = orders.id GROUP BY vat_rate
    ) AS rate
  ),
  buyer = jsonb_build_object(
    'name', coalesce(
      (SELECT organisation_name FROM public_sector_requests AS request
       WHERE payment_method = 'purchaseOrder' AND request.user_id = orders.user_id
         AND request.status IN ('approved', 'revoked') AND request.created_at <= orders.created_at
       ORDER BY sequence_number DESC LIMIT 1),
      (SELECT coalesce(company, name) FROM users WHERE id = orders.user_id)
    ),
    'contactName', billing_address -> 'contactName'
  );

ALTER TABLE orders ALTER COLUMN vat_breakdown SET NOT NULL, ALTER COLUMN buyer SET NOT NULL;

DROP INDEX orders_from_basket;
CREATE INDEX orders_from_basket ON orders (user_id, deducted_basket_version)
  WHERE quote_id IS NULL AND NOT is_buy_now AND status <> 'cancelled';

-- What staff changed on an order, other than its status. The customer sees the description.
CREATE TABLE order_amendments (
  order_id uuid NOT NULL REFERENCES orders,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('removal', 'deliveryDate', 'deliveryAddress', 'tracking', 'payment')),
  description text NOT NULL,
  staff_id uuid NOT NULL REFERENCES staff_accounts,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, id)
);

ALTER TABLE service_forms
  ADD COLUMN restocked_quantity integer NOT NULL DEFAULT 0 CHECK (restocked_quantity BETWEEN 0 AND quantity);

ALTER TABLE invoices ADD COLUMN customer_reference text, ADD COLUMN card jsonb;
CREATE INDEX ON invoices (issued_at, id);
