-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE INDEX ON orders (created_at, id);
CREATE INDEX ON orders USING gin (po_number gin_trgm_ops) WHERE po_number IS NOT NULL;
CREATE INDEX users_staff_search ON users
  USING gin ((name || ' ' || coalesce(company, '') || ' ' || email::text) gin_trgm_ops);
