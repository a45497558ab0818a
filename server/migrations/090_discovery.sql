CREATE TABLE saved_searches (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- The filters of GET /listings. Null accepts any value.
  q text,
  category text,
  region region,
  price_min integer,
  price_max integer,
  recommended boolean NOT NULL,
  created_at timestamptz NOT NULL,
  notified_at timestamptz
) WITH (fillfactor = 80);
CREATE INDEX ON saved_searches (user_id);
CREATE INDEX ON saved_searches (category, region);

-- The last price drop that was announced for each listing.
CREATE TABLE price_drops (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  price_xaf integer NOT NULL,
  announced_at timestamptz NOT NULL
);

-- A rating belongs to the seller's user, so that switching profile does not shed it.
CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_user_id uuid NOT NULL REFERENCES users,
  author_user_id uuid NOT NULL REFERENCES users,
  -- A number can be verified on one account after another, and must still count once.
  author_phone_hash text NOT NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (author_user_id, seller_user_id),
  UNIQUE (author_phone_hash, seller_user_id)
);
CREATE INDEX ON ratings (seller_user_id, created_at DESC, id DESC) INCLUDE (author_user_id, stars);

-- These let the seller page skip inactive authors and past listings without reading their rows.
CREATE INDEX ON users (id) WHERE status <> 'active';
CREATE INDEX ON listings (profile_id, created_at DESC, id DESC) INCLUDE (expires_at)
  WHERE status = 'active' AND NOT owner_suspended;
