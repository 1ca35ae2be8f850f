-- Up Migration
-- One result of domain/catalogue/options/listBuilds.js, with the column names of product_listings.
CREATE TYPE listing_build AS (stock_item_id uuid, power_types text[], electrical_supplies text[], smallest_sizes jsonb);

CREATE FUNCTION list_item_locations(item_id uuid) RETURNS text[] LANGUAGE plpgsql STABLE COST 1 AS $$
BEGIN
  RETURN ARRAY(SELECT * FROM select_stocked_locations(ARRAY[item_id]));
END $$;

ALTER TABLE product_listings RENAME power_type TO power_types;
ALTER TABLE product_listings
  ALTER power_types TYPE text[] USING array_remove(ARRAY[power_types], NULL),
  ALTER power_types SET NOT NULL,
  -- NULL unless filters that each match the product can match different builds of it.
  ADD builds listing_build[];

-- The catalogue's upgrade step derives every product again when one has no key.
UPDATE products SET sku_key = NULL WHERE id = (SELECT id FROM products LIMIT 1);
