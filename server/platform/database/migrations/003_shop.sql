-- Up Migration
CREATE TABLE shop_settings (
  section text PRIMARY KEY,
  value jsonb NOT NULL
);
INSERT INTO shop_settings (section, value) VALUES
  ('contact', 'null'),
  ('seller', 'null'),
  ('delivery', '{"maxParcelWeightKg": 30, "cutoffHour": 14, "nonWorkingDates": [], "zones": []}'),
  ('faqItems', '[]'),
  ('policies', '[]'),
  ('searchSynonyms', '[]');

CREATE TABLE depots (
  id text PRIMARY KEY CHECK (id <> 'warehouse'),
  name text NOT NULL,
  line1 text NOT NULL,
  town text NOT NULL,
  postcode text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  opening_hours text[] NOT NULL
);

CREATE TABLE media_files (
  content_hash text NOT NULL,
  variant text NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (content_hash, variant)
);
-- WebP and PDF content is already compressed.
ALTER TABLE media_files ALTER content SET STORAGE EXTERNAL;
