-- Each index gives one sort order. The columns after id let it apply the other filters by itself.
CREATE INDEX listings_by_rank
  ON listings (ranked_at, id, category_id, price_xaf, is_recommended)
  INCLUDE (region, expires_at, priority_until)
  WHERE status = 'active' AND NOT owner_suspended;
CREATE INDEX listings_by_region
  ON listings (region, ranked_at, id, category_id, price_xaf, is_recommended)
  INCLUDE (expires_at, priority_until, map_x, map_y)
  WHERE status = 'active' AND NOT owner_suspended;
CREATE INDEX listings_by_priority
  ON listings (ranked_at, id, priority_until, category_id, price_xaf, is_recommended)
  INCLUDE (region, expires_at)
  WHERE status = 'active' AND NOT owner_suspended AND priority_until IS NOT NULL;
CREATE INDEX listings_by_region_priority
  ON listings (region, ranked_at, id, priority_until, category_id, price_xaf, is_recommended)
  INCLUDE (expires_at)
  WHERE status = 'active' AND NOT owner_suspended AND priority_until IS NOT NULL;
CREATE INDEX listings_by_price
  ON listings (price_xaf, id, region, is_recommended) INCLUDE (expires_at, ranked_at)
  WHERE status = 'active' AND NOT owner_suspended;
CREATE INDEX listings_by_category_price
  ON listings (category_id, price_xaf, id, region, is_recommended) INCLUDE (expires_at, ranked_at)
  WHERE status = 'active' AND NOT owner_suspended;
CREATE INDEX listings_by_position
  ON listings (map_x, map_y, ranked_at, id, category_id, region, price_xaf, is_recommended)
  INCLUDE (expires_at)
  WHERE status = 'active' AND NOT owner_suspended;
CREATE INDEX listings_by_recommendation
  ON listings (ranked_at, id, category_id, region, price_xaf)
  INCLUDE (expires_at, priority_until, map_x, map_y)
  WHERE status = 'active' AND NOT owner_suspended AND is_recommended;

-- Without fastupdate there is no pending list for every search to scan.
CREATE INDEX listings_by_term ON listings USING gin (search_terms) WITH (fastupdate = off)
  WHERE status = 'active' AND NOT owner_suspended;

CREATE INDEX listings_by_index_version ON listings (index_version) WHERE status <> 'draft';

CREATE INDEX listings_by_price_group
  ON listings (price_group, created_at, region) INCLUDE (user_id, price_xaf)
  WHERE status IN ('active', 'sold', 'expired') AND NOT owner_suspended;

-- A copy of each public listing's sort and filter columns under each of its products, because a
-- GIN index cannot return a common product's listings in order.
CREATE TABLE product_listings (
  id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  ranked_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  priority_until timestamptz,
  map_x integer NOT NULL,
  map_y integer NOT NULL,
  price_xaf integer NOT NULL,
  region region NOT NULL,
  is_recommended boolean NOT NULL,
  category_id text NOT NULL,
  product_id text COLLATE "C" NOT NULL
);
CREATE INDEX product_listings_by_id ON product_listings (id);
CREATE INDEX product_listings_by_rank
  ON product_listings (product_id, ranked_at, id, category_id, price_xaf, is_recommended)
  INCLUDE (region, expires_at, priority_until);
CREATE INDEX product_listings_by_region
  ON product_listings (product_id, region, ranked_at, id, category_id, price_xaf, is_recommended)
  INCLUDE (expires_at, priority_until, map_x, map_y);
CREATE INDEX product_listings_by_priority
  ON product_listings (product_id, ranked_at, id, priority_until, region, category_id, price_xaf, is_recommended)
  INCLUDE (expires_at)
  WHERE priority_until IS NOT NULL;
CREATE INDEX product_listings_by_price
  ON product_listings (product_id, price_xaf, id, region, category_id, is_recommended)
  INCLUDE (expires_at, ranked_at);
CREATE INDEX product_listings_by_position
  ON product_listings (product_id, map_x, map_y, ranked_at, id, region, category_id, price_xaf, is_recommended)
  INCLUDE (expires_at);

-- The distinct positions of listings. Most listings share their town's position, so the nearest
-- sort orders these rows by distance and not the listings.
CREATE TABLE map_positions (
  map_x integer NOT NULL,
  map_y integer NOT NULL,
  PRIMARY KEY (map_x, map_y)
);
CREATE INDEX ON map_positions USING gist (point(map_x, map_y));

CREATE FUNCTION copy_listing_to_search_tables() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM product_listings WHERE id = NEW.id;
  END IF;
  IF NEW.status = 'active' AND NOT NEW.owner_suspended THEN
    INSERT INTO product_listings (
      id, ranked_at, expires_at, priority_until, map_x, map_y,
      price_xaf, region, is_recommended, category_id, product_id
    )
    SELECT
      NEW.id, NEW.ranked_at, NEW.expires_at, NEW.priority_until, NEW.map_x, NEW.map_y,
      NEW.price_xaf, NEW.region, NEW.is_recommended, NEW.category_id, unnest(NEW.product_ids);
    INSERT INTO map_positions VALUES (NEW.map_x, NEW.map_y) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER copy_to_search_tables
  AFTER INSERT OR UPDATE OF
    status, owner_suspended, created_at, expires_at, priority_until, map_x, map_y,
    price_xaf, region, is_recommended, category_id, product_ids
  ON listings FOR EACH ROW EXECUTE FUNCTION copy_listing_to_search_tables();
