CREATE TYPE region AS ENUM (
  'adamawa', 'centre', 'east', 'far_north', 'littoral',
  'north', 'north_west', 'south', 'south_west', 'west'
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The lowercase email address; null once the account is deleted.
  auth_subject text UNIQUE,
  -- Only a verified number is stored.
  phone text UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  language text NOT NULL DEFAULT 'system' CHECK (language IN ('system', 'fr', 'en')),
  device_language text NOT NULL CHECK (device_language IN ('fr', 'en')),
  muted_topics text[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('active', 'suspended', 'deleted')),
  terms_accepted_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('personal', 'business')),
  name text NOT NULL,
  business_type text CHECK (business_type IN ('cooperative', 'agro_business', 'trader')),
  is_partner boolean NOT NULL DEFAULT false,
  region region NOT NULL,
  logo_key text,
  whatsapp_opt_in boolean NOT NULL DEFAULT false,
  active_profile boolean NOT NULL,
  UNIQUE (user_id, kind),
  CHECK ((kind = 'business') = (business_type IS NOT NULL)),
  CHECK (kind = 'business' OR NOT is_partner)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Lets each phone of a deleted account learn of the deletion. It names no user.
CREATE TABLE deleted_account_tokens (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_account_tokens (expires_at);

CREATE TABLE verification_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_hash text NOT NULL,
  code_hash text NOT NULL,
  failed_attempts integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON verification_codes (subject_hash);

-- Carries a suspension past the deletion of its account.
CREATE TABLE suspended_addresses (
  email_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_windows (
  key_hash text PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_windows (expires_at);

-- Required by @socket.io/postgres-adapter for events larger than a NOTIFY payload.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
