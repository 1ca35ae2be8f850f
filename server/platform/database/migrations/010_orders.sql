-- Up Migration
CREATE SEQUENCE order_numbers START 100001;

-- Lines, addresses and the depot are copies, so later edits never change an order.
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE DEFAULT 'HH-' || nextval('order_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (
    status IN ('pending', 'paid', 'processing', 'dispatched', 'readyToCollect', 'completed', 'cancelled')
  ),
  lines jsonb NOT NULL,
  fulfilment text NOT NULL CHECK (fulfilment IN ('delivery', 'collect')),
  delivery_address jsonb,
  depot jsonb,
  billing_address jsonb NOT NULL,
  payment_method text NOT NULL,
  po_number text,
  quote_id uuid,
  subtotal_pence bigint NOT NULL,
  delivery_pence bigint NOT NULL,
  vat_pence bigint NOT NULL,
  total_pence bigint NOT NULL CHECK (total_pence = subtotal_pence + delivery_pence + vat_pence),
  estimated_arrival_date date,
  payment_deadline timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON orders (user_id, created_at DESC, id DESC);
CREATE INDEX orders_awaiting_payment ON orders (user_id) WHERE status = 'pending' AND payment_deadline IS NOT NULL;
CREATE INDEX ON orders (status, created_at, id);
CREATE UNIQUE INDEX orders_one_per_quote ON orders (quote_id) WHERE quote_id IS NOT NULL AND status <> 'cancelled';

CREATE TABLE stock_reservations (
  order_id uuid NOT NULL REFERENCES orders,
  product_id uuid NOT NULL,
  location_id text NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  PRIMARY KEY (order_id, product_id)
);

-- One row per status change of an order, quote, lease request or service form.
CREATE TABLE status_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  resource_id uuid NOT NULL,
  status text NOT NULL,
  -- Shown to the customer.
  note text,
  staff_id uuid REFERENCES staff_accounts,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (resource_id, id)
);
