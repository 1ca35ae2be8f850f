-- Up Migration
DROP FUNCTION select_stocked_locations;

-- The warehouse and depots that have any of the products on sale.
CREATE FUNCTION select_stocked_locations(item_ids uuid[]) RETURNS SETOF text LANGUAGE sql STABLE AS $$
  SELECT DISTINCT location_id FROM (SELECT unnest(item_ids) AS id) AS item
  CROSS JOIN LATERAL (SELECT * FROM stock_levels WHERE product_id = item.id OFFSET 0) AS level
  WHERE available_quantity > 0 ORDER BY location_id
$$;

CREATE OR REPLACE FUNCTION list_stocked_locations(listed_id uuid) RETURNS text[] LANGUAGE plpgsql STABLE COST 1 AS $$
BEGIN
  RETURN ARRAY(
    SELECT location_id FROM product_summaries, products, select_stocked_locations(stock_item_ids) AS location_id
    WHERE product_id = listed_id AND id = listed_id AND NOT is_discontinued ORDER BY location_id
  );
END $$;
