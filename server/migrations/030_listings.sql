CREATE TABLE categories (
  id text PRIMARY KEY,
  name_fr text NOT NULL,
  name_en text NOT NULL,
  sort_order integer NOT NULL
);

INSERT INTO categories VALUES
  ('fruits_vegetables', 'Fruits et légumes', 'Fruits and vegetables', 1),
  ('grains', 'Céréales', 'Grains', 2),
  ('equipment', 'Matériel', 'Equipment', 3),
  ('livestock', 'Élevage', 'Livestock', 4),
  ('bioenergy', 'Bioénergie', 'Bioenergy', 5),
  ('inputs', 'Intrants', 'Inputs', 6),
  ('other', 'Autres', 'Other', 7);

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles,
  user_id uuid NOT NULL REFERENCES users,
  category_id text NOT NULL REFERENCES categories,
  title text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT '',
  price_xaf integer NOT NULL DEFAULT 0,
  unit text NOT NULL DEFAULT '',
  negotiable boolean NOT NULL DEFAULT false,
  quantity integer,
  unit_weight_kg double precision,
  region region NOT NULL,
  town text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  status text NOT NULL CHECK (status IN ('draft', 'active', 'sold', 'expired', 'hidden')),
  hidden_reason text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The expires_at of which the owner was last warned.
  warned_expires_at timestamptz,
  free_renewal_used boolean NOT NULL DEFAULT false,
  priority_until timestamptz,
  photo_limit integer NOT NULL,
  view_count integer NOT NULL DEFAULT 0,
  -- Copies of facts in other tables, so that a list of cards needs no join.
  cover_key text NOT NULL DEFAULT '',
  is_recommended boolean NOT NULL DEFAULT false,
  owner_suspended boolean NOT NULL DEFAULT false,
  -- Derived from the content by modules/indexing/searchColumns.ts.
  search_terms tsvector NOT NULL DEFAULT '',
  product_ids text[] NOT NULL DEFAULT '{}',
  price_group text COLLATE "C",
  map_x integer NOT NULL DEFAULT 0,
  map_y integer NOT NULL DEFAULT 0,
  index_version integer NOT NULL DEFAULT 0,
  -- The key of the default order: a recommendation counts as 48 hours newer.
  ranked_at timestamptz NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN is_recommended THEN (created_at AT TIME ZONE 'UTC' + interval '48 hours') AT TIME ZONE 'UTC'
      ELSE created_at
    END
  ) STORED,
  -- Only a draft may keep the empty defaults.
  CHECK (
    status = 'draft'
    OR (title <> '' AND unit <> '' AND town <> '' AND cover_key <> '' AND price_xaf > 0)
  )
) WITH (fillfactor = 90);
CREATE INDEX ON listings (profile_id, created_at DESC, id DESC);
CREATE INDEX ON listings (user_id, status);
CREATE INDEX ON listings (expires_at) WHERE status = 'active';

CREATE TABLE listing_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  storage_key text NOT NULL,
  position integer NOT NULL,
  UNIQUE (listing_id, position)
);

-- One row for each user who wrote to the seller or asked for the seller's number.
CREATE TABLE listing_contacts (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON listing_contacts (user_id);

CREATE TABLE favourites (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON favourites (user_id, created_at DESC, listing_id DESC);
