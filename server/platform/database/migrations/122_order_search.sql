-- Up Migration
-- Phones type ’ where keyboards type ', and people leave both out.
CREATE FUNCTION normalize_order_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$ SELECT lower(translate($1, '''’‘ʼ`´', '')) $$;

-- Returns the digits in national form, so that +44 (0)113 and 0113 are equal.
CREATE FUNCTION normalize_phone_number(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$ SELECT regexp_replace(regexp_replace($1, '[\s().-]', '', 'g'), '^(\+|00)?440?', '0') $$;

-- The postcode without its space, its outward code, and the phone number.
CREATE FUNCTION list_address_keys(jsonb) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ARRAY[
    replace($1 ->> 'postcode', ' ', ''), split_part($1 ->> 'postcode', ' ', 1), normalize_phone_number($1 ->> 'phone')
  ];

DROP INDEX users_staff_search, orders_po_number_idx;
CREATE INDEX users_staff_search ON users
  USING gin (normalize_order_text(' ' || name || ' ' || coalesce(company, '') || ' ' || email::text) gin_trgm_ops);

-- Every search reads a pending list whole, so these are kept short.
CREATE INDEX orders_text_search ON orders USING gin (normalize_order_text(
  ' ' || (buyer ->> 'name') || ' ' || coalesce(po_number, '') || ' ' || coalesce(customer_reference, '')
) gin_trgm_ops) WITH (gin_pending_list_limit = 256);
CREATE INDEX orders_address_search ON orders
  USING gin ((list_address_keys(delivery_address) || list_address_keys(billing_address)))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX order_lines_sku_search ON order_lines (upper(sku) text_pattern_ops);
CREATE INDEX order_lines_component_search ON order_lines
  USING gin ((lower(jsonb_path_query_array(components, '$[*].sku')::text)::jsonb))
  WITH (gin_pending_list_limit = 256);

CREATE INDEX orders_unpaid_on_account ON orders (created_at, id)
  WHERE payment_method = 'purchaseOrder' AND paid_on IS NULL AND status NOT IN ('pending', 'cancelled');
