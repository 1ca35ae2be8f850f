-- Up Migration
CREATE TABLE catalogue_uploads (
  id uuid PRIMARY KEY,
  file_name text NOT NULL,
  status text NOT NULL CHECK (status IN ('checking', 'ready', 'applying', 'applied', 'refused', 'failed', 'discarded')),
  progress jsonb,
  -- The preview, and once applied the result.
  summary json,
  problems json,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON catalogue_uploads (created_at DESC, id DESC);

-- The file of an upload that is not finished, in chunks, so that no query carries 100 MB.
CREATE TABLE catalogue_upload_chunks (
  upload_id uuid NOT NULL REFERENCES catalogue_uploads,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (upload_id, chunk_index)
);
-- The rows are short-lived, so compression would only cost time.
ALTER TABLE catalogue_upload_chunks ALTER content SET STORAGE EXTERNAL;
