-- Up Migration
CREATE TABLE categories (
  id text PRIMARY KEY,
  name text NOT NULL,
  parent_id text REFERENCES categories,
  image_url text,
  sort_index integer NOT NULL
);

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sku text NOT NULL UNIQUE,
  type text NOT NULL CHECK (type IN ('product', 'spare')),
  title text NOT NULL,
  description text NOT NULL,
  category_id text NOT NULL REFERENCES categories,
  brand text,
  part_number text,
  -- NULL means quote-only.
  price_ex_vat_pence integer,
  vat_rate double precision NOT NULL,
  barcodes text[] NOT NULL,
  images jsonb NOT NULL,
  dimensions_mm jsonb,
  weight_kg double precision,
  power_type text,
  power_kw double precision,
  gas_kw double precision,
  duty_hours_per_day double precision,
  options jsonb NOT NULL,
  configurable boolean NOT NULL,
  documents jsonb NOT NULL,
  compatible_with text[] NOT NULL,
  reviews jsonb NOT NULL,
  faq_items jsonb NOT NULL,
  rating_avg double precision NOT NULL,
  rating_count integer NOT NULL,
  is_discontinued boolean NOT NULL,
  is_made_to_order boolean NOT NULL,
  lead_time_days integer
);

-- location_id is 'warehouse' or a depot id. A stock count may set on_hand_quantity below reserved_quantity.
CREATE TABLE stock_levels (
  product_id uuid NOT NULL REFERENCES products,
  location_id text NOT NULL,
  on_hand_quantity integer NOT NULL CHECK (on_hand_quantity >= 0),
  reserved_quantity integer NOT NULL DEFAULT 0 CHECK (reserved_quantity >= 0),
  available_quantity integer GENERATED ALWAYS AS (greatest(on_hand_quantity - reserved_quantity, 0)) STORED,
  PRIMARY KEY (product_id, location_id)
);
