-- The latest application of each business profile.
CREATE TABLE partner_applications (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'granted', 'rejected', 'withdrawn')),
  note text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON partner_applications (created_at, profile_id) WHERE status = 'pending';

-- One row for each profile with is_partner.
CREATE TABLE partner_directory (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  -- The profile's name without case, accents or punctuation.
  folded_name text NOT NULL
);
CREATE INDEX ON partner_directory (folded_name, profile_id);

-- A link outlives its listing and its partner, so that a pending one can still be refunded.
CREATE TABLE partner_links (
  id uuid PRIMARY KEY,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  partner_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  seller_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  seller_user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
  decline_reason text CHECK (
    decline_reason IN ('partner_declined', 'unanswered', 'partner_withdrawn', 'listing_deleted')
  ),
  created_at timestamptz NOT NULL,
  answer_deadline timestamptz NOT NULL,
  CHECK ((status = 'declined') = (decline_reason IS NOT NULL))
);
CREATE UNIQUE INDEX ON partner_links (listing_id, partner_profile_id)
  WHERE status IN ('pending', 'accepted');
CREATE INDEX ON partner_links (listing_id);
CREATE INDEX ON partner_links (partner_profile_id, status, created_at DESC, id DESC);
CREATE INDEX ON partner_links (seller_profile_id, status, partner_profile_id);
CREATE INDEX ON partner_links (seller_user_id, created_at DESC, id DESC);
CREATE INDEX ON partner_links (answer_deadline) WHERE status = 'pending';

-- Serves the list of listings from a partner's network.
CREATE INDEX ON listings (profile_id, category_id, created_at DESC)
  WHERE status = 'active' AND NOT owner_suspended;
