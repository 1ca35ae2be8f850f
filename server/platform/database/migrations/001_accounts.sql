-- Up Migration
CREATE EXTENSION IF NOT EXISTS citext;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email citext NOT NULL,
  password_hash text NOT NULL,
  name text NOT NULL,
  company text,
  is_public_sector boolean NOT NULL DEFAULT false,
  kwh_price_pence double precision,
  voice_id text,
  speech_rate double precision NOT NULL DEFAULT 1,
  push_opt_in boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- A deleted account cannot sign in. Its personal data is erased once its orders and refunds are settled.
  deleted_at timestamptz,
  erased_at timestamptz
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX users_awaiting_erasure ON users (id) WHERE deleted_at IS NOT NULL AND erased_at IS NULL;

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  contact_name text NOT NULL,
  phone text NOT NULL,
  line1 text NOT NULL,
  line2 text,
  town text NOT NULL,
  postcode text NOT NULL,
  is_default boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON addresses (user_id);
CREATE UNIQUE INDEX addresses_one_default ON addresses (user_id) WHERE is_default;

-- Staff are separate from customers: neither kind of login works in the other's interface.
CREATE TABLE staff_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email citext NOT NULL UNIQUE,
  password_hash text NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
