-- Up Migration
-- server/catalogue/search/indexing/ writes every table here. The catalogue's upgrade step fills them.
DROP TRIGGER update_listing_availability ON stock_levels;
DROP FUNCTION update_listing_availability;
DROP VIEW product_availability;
DROP TABLE product_listings, search_words;
DROP INDEX products_full_text;

-- Each combination of categories that products are filed in. A product is in one set, so it counts once.
CREATE TABLE category_sets (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The main category comes first.
  category_ids text[] NOT NULL UNIQUE,
  -- Those categories and their ancestors.
  path_ids text[] NOT NULL DEFAULT '{}',
  product_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON category_sets USING gin (path_ids) WITH (fastupdate = off);

-- What filters and sorts read. The rows are narrow and inserted by category, so a long list occupies few pages.
CREATE TABLE product_listings (
  product_id uuid PRIMARY KEY,
  -- Both ranks sort ascending.
  rating_rank bigint NOT NULL,
  default_rank integer NOT NULL,
  category_set_id integer NOT NULL,
  type text COLLATE "C" NOT NULL,
  sku text COLLATE "C" NOT NULL,
  brand text,
  power_type text,
  -- The values on a date are at index width_bucket(date, price_change_dates) + 1.
  price_change_dates date[] NOT NULL,
  min_prices_pence bigint[] NOT NULL,
  sale_flags boolean[] NOT NULL,
  -- The result of list_stocked_locations, unless availability_changes has the product or one of its variants.
  location_ids text[] NOT NULL,
  electrical_supplies text[] NOT NULL,
  smallest_sizes jsonb NOT NULL
);
CREATE INDEX ON product_listings (category_set_id, brand) INCLUDE (type);
CREATE INDEX ON product_listings (rating_rank, sku);
CREATE INDEX ON product_listings (default_rank, sku);

-- What a list shows of each listing, apart from its stock.
CREATE TABLE product_summaries (
  product_id uuid PRIMARY KEY,
  has_variants boolean NOT NULL,
  -- The product, or its variants that are still sold.
  stock_item_ids uuid[] NOT NULL,
  price_change_dates date[] NOT NULL,
  -- For each price period, a JSON object without its braces.
  json_members text[] NOT NULL
);

-- The warehouse and depots that have the product, or one of its variants, on sale.
CREATE FUNCTION select_stocked_locations(listed_id uuid) RETURNS SETOF text LANGUAGE sql STABLE AS $$
  SELECT DISTINCT location_id FROM products AS listed
  CROSS JOIN LATERAL (
    SELECT listed.id WHERE NOT listed.has_variants
    UNION ALL SELECT id FROM products WHERE listed.has_variants AND family_id = listed.id AND NOT is_discontinued
  ) AS item
  CROSS JOIN LATERAL (SELECT * FROM stock_levels WHERE product_id = item.id OFFSET 0) AS level
  WHERE listed.id = listed_id AND NOT listed.is_discontinued AND available_quantity > 0 ORDER BY location_id
$$;

-- The planner inlines the function above, which suits a bulk write. This one costs nothing until it is called.
CREATE FUNCTION list_stocked_locations(listed_id uuid) RETURNS text[] LANGUAGE plpgsql STABLE COST 1 AS $$
BEGIN
  RETURN ARRAY(SELECT * FROM select_stocked_locations(listed_id));
END $$;

-- The products that sold out or returned since their listing was written. An order only inserts here, so it never
-- waits for an import's lock on a listing.
CREATE TABLE availability_changes (product_id uuid NOT NULL);

CREATE FUNCTION record_availability_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO availability_changes VALUES (NEW.product_id);
  RETURN NULL;
END $$;

CREATE TRIGGER record_availability_change AFTER UPDATE ON stock_levels FOR EACH ROW
WHEN ((OLD.available_quantity > 0) <> (NEW.available_quantity > 0))
EXECUTE FUNCTION record_availability_change();

-- A product without a listing needs no record: its stock is read when its listing is written.
CREATE FUNCTION record_new_stock_levels() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO availability_changes SELECT product_id FROM new_levels AS level
  WHERE available_quantity > 0 AND (
    SELECT true FROM product_listings
    WHERE product_id = (SELECT coalesce(family_id, id) FROM products WHERE id = level.product_id)
  );
  RETURN NULL;
END $$;

CREATE TRIGGER record_new_stock_levels AFTER INSERT ON stock_levels REFERENCING NEW TABLE AS new_levels
EXECUTE FUNCTION record_new_stock_levels();

-- What the ranking reads. A change of price or stock does not write it.
CREATE TABLE search_entries (
  product_id uuid PRIMARY KEY,
  -- Of everything that the entry is derived from.
  text_hash uuid NOT NULL,
  category_set_id integer NOT NULL,
  -- With sku, as in product_listings, so that the first page of a ranking reads no listing.
  default_rank integer NOT NULL,
  title_word_count smallint NOT NULL,
  is_accessory boolean NOT NULL,
  is_discontinued boolean NOT NULL,
  is_spare boolean NOT NULL,
  sku text COLLATE "C" NOT NULL,
  -- The first category that names a kind of product.
  category_id text COLLATE "C" NOT NULL,
  -- What the product is; what describes it; and both of those with what is only related to it.
  kind_terms tsvector NOT NULL,
  title_terms tsvector NOT NULL,
  terms tsvector NOT NULL,
  -- The SKUs and part numbers without punctuation, each between spaces.
  partial_codes text COLLATE "C" NOT NULL
);
CREATE INDEX search_entries_terms ON search_entries USING gin (terms) WITH (gin_pending_list_limit = 32768);
CREATE INDEX search_entries_codes ON search_entries USING gin (partial_codes gin_trgm_ops);

-- The words of the title and the description.
CREATE TABLE search_descriptions (product_id uuid PRIMARY KEY, category_set_id integer NOT NULL, terms tsvector NOT NULL);
CREATE INDEX search_descriptions_terms ON search_descriptions USING gin (terms) WITH (gin_pending_list_limit = 32768);

-- The keys of server/catalogue/search/text/codes.js.
CREATE TABLE search_codes (product_id uuid NOT NULL, code_key text COLLATE "C" NOT NULL);
CREATE INDEX ON search_codes (product_id);
CREATE INDEX ON search_codes (code_key);

-- How many entries have each word or concept in terms, title_terms and kind_terms.
-- The word '*' counts all entries, and '#' before a category's id those with that category_id.
CREATE TABLE search_words (
  word text COLLATE "C" PRIMARY KEY,
  entry_count integer NOT NULL,
  title_count integer NOT NULL,
  kind_count integer NOT NULL,
  variants text[] GENERATED ALWAYS AS (list_spelling_variants(word)) STORED
);
CREATE INDEX search_words_variants ON search_words USING gin (variants);
CREATE INDEX search_words_trigrams ON search_words USING gin (word gin_trgm_ops);
CREATE INDEX search_words_unused ON search_words (word) WHERE entry_count = 0;
