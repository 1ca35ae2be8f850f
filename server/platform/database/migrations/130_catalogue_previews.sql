-- Up Migration

-- The file's stock counts are corrected by the stock movements after this one.
ALTER TABLE catalogue_uploads ADD last_movement_id bigint NOT NULL DEFAULT 0;

-- The later pages of each list in an upload's summary, which holds the first.
CREATE TABLE catalogue_upload_pages (
  upload_id uuid NOT NULL REFERENCES catalogue_uploads,
  list_name text NOT NULL,
  page_number integer NOT NULL,
  items json NOT NULL,
  PRIMARY KEY (upload_id, list_name, page_number)
);

-- The catalogue values that have been overwritten, so that a file which restores one is recognised.
CREATE TABLE replaced_catalogue_values (
  -- A hash of the product, set or category, the field and the value.
  value_hash uuid PRIMARY KEY,
  replaced_at timestamptz NOT NULL
);
