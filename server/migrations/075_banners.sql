CREATE TABLE banners (
  id uuid PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  image_key text NOT NULL,
  target_category text REFERENCES categories,
  target_region region,
  -- Without a listing, the banner opens the page of its profile.
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  weeks integer NOT NULL CHECK (weeks BETWEEN 1 AND 4),
  credits integer NOT NULL,
  status text NOT NULL CHECK (status IN ('pending_review', 'live', 'ended', 'rejected')),
  -- Set on a banner that never went live.
  refund_reason text CHECK (refund_reason IN ('rejected', 'cancelled', 'unreviewed')),
  rejection_reason text,
  created_at timestamptz NOT NULL,
  review_deadline timestamptz NOT NULL,
  starts_at timestamptz,
  ends_at timestamptz
);
CREATE INDEX ON banners (profile_id, created_at DESC, id DESC);
CREATE INDEX ON banners (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX ON banners (created_at, id) WHERE status = 'pending_review';
CREATE INDEX ON banners (ends_at) WHERE status = 'live';
