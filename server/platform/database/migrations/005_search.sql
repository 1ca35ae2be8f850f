-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- What search, filters and sorting read, derived from products by server/catalogue/searchIndex.js.
-- The rows are narrow and inserted by category, so thousands of matches occupy few pages.
CREATE TABLE product_listings (
  product_id uuid PRIMARY KEY REFERENCES products,
  -- Both ranks sort ascending.
  rating_rank bigint NOT NULL,
  default_rank integer NOT NULL,
  title_word_count smallint NOT NULL,
  is_in_stock boolean NOT NULL,
  type text COLLATE "C" NOT NULL,
  sku text COLLATE "C" NOT NULL,
  -- The SKU and part number without punctuation, each between spaces.
  codes text COLLATE "C" NOT NULL,
  -- The words of the title and brand at weight A, then the related terms of server/catalogue/searchEntries.js.
  terms tsvector NOT NULL,
  category_id text NOT NULL,
  brand text,
  power_type text,
  price_ex_vat_pence integer
);

CREATE INDEX product_listings_terms ON product_listings USING gin (terms);
CREATE INDEX product_listings_codes ON product_listings USING gin (codes gin_trgm_ops);
CREATE INDEX ON product_listings (category_id, brand) INCLUDE (type, power_type, is_in_stock, price_ex_vat_pence);
CREATE INDEX ON product_listings (rating_rank, sku);
CREATE INDEX ON product_listings (default_rank, sku);

CREATE INDEX ON categories (parent_id);
CREATE INDEX products_with_pictures ON products (category_id, type, sku) WHERE images <> '[]';
CREATE INDEX products_compatible_with ON products USING gin (compatible_with);
CREATE INDEX products_full_text ON products USING gin (to_tsvector('english', title || ' ' || description));

CREATE VIEW product_availability AS
SELECT products.id AS product_id, coalesce(available_quantity, 0) > 0 AND NOT is_discontinued AS is_in_stock
FROM products LEFT JOIN stock_levels ON product_id = products.id AND location_id = 'warehouse';

CREATE FUNCTION update_listing_availability() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE product_listings
  SET is_in_stock = (SELECT is_in_stock FROM product_availability WHERE product_id = NEW.product_id)
  WHERE product_id = NEW.product_id;
  RETURN NULL;
END $$;

-- Fires only when a product sells out or returns, so an ordinary order does not write product_listings.
CREATE TRIGGER update_listing_availability AFTER UPDATE ON stock_levels FOR EACH ROW
WHEN (NEW.location_id = 'warehouse' AND (OLD.available_quantity > 0) <> (NEW.available_quantity > 0))
EXECUTE FUNCTION update_listing_availability();

-- The word, and the word less each one of its letters. Two words share a variant when they differ by one
-- inserted, deleted, replaced or transposed letter.
CREATE FUNCTION list_spelling_variants(word text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE variants text[] := ARRAY[word];
BEGIN
  FOR letter_index IN 1..length(word) LOOP
    variants := variants || overlay(word PLACING '' FROM letter_index FOR 1);
  END LOOP;
  RETURN variants;
END $$;

-- The vocabulary for correcting typos.
CREATE TABLE search_words (
  word text COLLATE "C" PRIMARY KEY,
  variants text[] GENERATED ALWAYS AS (list_spelling_variants(word)) STORED
);
CREATE INDEX search_words_variants ON search_words USING gin (variants);
CREATE INDEX search_words_trigrams ON search_words USING gin (word gin_trgm_ops);
