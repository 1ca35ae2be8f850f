-- Up Migration
CREATE TABLE public_sector_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  organisation_name text NOT NULL,
  reference text NOT NULL,
  status text NOT NULL CHECK (status IN ('submitted', 'approved', 'declined', 'revoked')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON public_sector_requests (user_id);
CREATE INDEX ON public_sector_requests (status, sequence_number);
