-- Up Migration
CREATE DOMAIN delivery_class AS text CHECK (VALUE IN ('parcel', 'pallet', 'quote'));

ALTER TABLE categories
  ADD delivery_class delivery_class,
  -- Its own class, else that of its nearest ancestor with one.
  ADD effective_delivery_class delivery_class;

CREATE TABLE option_sets (
  id text PRIMARY KEY,
  name text NOT NULL,
  options jsonb NOT NULL
);

-- A variant is a row with a family_id. Where its value is NULL or empty, it has its family's.
ALTER TABLE products
  ADD family_id uuid REFERENCES products DEFERRABLE INITIALLY DEFERRED,
  ADD choice_ids text[],
  -- Distinguishes a variant without a price of its own from a quote-only one.
  ADD inherits_price boolean NOT NULL DEFAULT false,
  ALTER title DROP NOT NULL,
  ALTER category_id DROP NOT NULL,
  ALTER is_made_to_order DROP NOT NULL,
  ADD CHECK ((family_id IS NULL) = (choice_ids IS NULL)),
  ADD CHECK (family_id IS NOT NULL OR (num_nulls(title, category_id, is_made_to_order) = 0 AND NOT inherits_price)),
  ADD option_set_ids text[] NOT NULL DEFAULT '{}',
  ADD additional_category_ids text[] NOT NULL DEFAULT '{}',
  ADD backorder_days integer,
  ADD delivery_class delivery_class,
  ADD specifications jsonb NOT NULL DEFAULT '[]',
  ADD warranty_months integer,
  ADD sale jsonb,
  ADD gas_type text,
  ADD electrical_supply text;

-- The import derives these columns. For existing rows, the catalogue's upgrade step does.
ALTER TABLE products
  -- The normalized codes, which must be unique. sku_key is NULL until the row has been derived.
  ADD sku_key text COLLATE "C",
  ADD barcode_keys text[] NOT NULL DEFAULT '{}',
  ADD has_variants boolean NOT NULL DEFAULT false,
  -- The labels of a variant's choices.
  ADD variant_label text,
  -- The productSku of every choice, in its own options and in its option sets.
  ADD linked_skus text[] NOT NULL DEFAULT '{}',
  -- The prices on a date are price_periods -> width_bucket(date, price_change_dates). NULL for a variant.
  ADD price_periods jsonb,
  ADD price_change_dates date[] NOT NULL DEFAULT '{}',
  -- What lists show and filter by, over all variants and choices. NULL for a variant.
  ADD overview jsonb;

CREATE INDEX products_variants ON products (family_id) WHERE family_id IS NOT NULL;
CREATE INDEX ON products (sku_key);
CREATE INDEX ON products (brand COLLATE "C");
CREATE INDEX ON products USING gin (barcode_keys) WITH (fastupdate = off) WHERE barcode_keys <> '{}';
CREATE INDEX ON products USING gin (linked_skus) WITH (fastupdate = off) WHERE linked_skus <> '{}';
CREATE INDEX ON products USING gin (option_set_ids) WITH (fastupdate = off) WHERE option_set_ids <> '{}';

-- A back-order, or a low stock count, leaves more reserved than on hand.
CREATE FUNCTION calculate_available_quantity(on_hand_quantity integer, reserved_quantity integer)
RETURNS integer IMMUTABLE PARALLEL SAFE RETURN greatest(on_hand_quantity - reserved_quantity, 0);

DROP VIEW product_availability;
DROP TRIGGER update_listing_availability ON stock_levels;
ALTER TABLE stock_levels
  DROP available_quantity,
  ADD available_quantity integer
    GENERATED ALWAYS AS (calculate_available_quantity(on_hand_quantity, reserved_quantity)) STORED;
CREATE VIEW product_availability AS
SELECT products.id AS product_id, coalesce(available_quantity, 0) > 0 AND NOT is_discontinued AS is_in_stock
FROM products LEFT JOIN stock_levels ON product_id = products.id AND location_id = 'warehouse';
CREATE TRIGGER update_listing_availability AFTER UPDATE ON stock_levels FOR EACH ROW
WHEN (NEW.location_id = 'warehouse' AND (OLD.available_quantity > 0) <> (NEW.available_quantity > 0))
EXECUTE FUNCTION update_listing_availability();

ALTER TABLE stock_reservations
  ADD sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- The quantity exceeded the available stock when it was reserved.
  ADD is_backordered boolean NOT NULL DEFAULT false;
CREATE INDEX ON stock_reservations (product_id, sequence_number);

-- The reservations that the stock on hand does not cover. A back-order is served after all earlier reservations.
CREATE VIEW stock_shortfalls AS
SELECT order_id, product_id, quantity AS required_quantity, available_quantity FROM (
  SELECT order_id, product_id, quantity, calculate_available_quantity(on_hand_quantity, (
    SELECT coalesce(sum(quantity), 0)::integer FROM stock_reservations
    WHERE reservation.is_backordered AND sequence_number < reservation.sequence_number
      AND (product_id, location_id) = (reservation.product_id, reservation.location_id)
  )) AS available_quantity
  FROM stock_reservations AS reservation JOIN stock_levels USING (product_id, location_id)
) AS allocation WHERE available_quantity < quantity;

-- Units that left with an order (negative) or were restocked from one (positive).
CREATE TABLE stock_movements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  product_id uuid NOT NULL,
  location_id text NOT NULL,
  quantity_delta integer NOT NULL CHECK (quantity_delta <> 0),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON stock_movements (created_at);
