CREATE TABLE partner_links (
  id uuid PRIMARY KEY,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  partner_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON partner_links (listing_id, partner_profile_id)
  WHERE status IN ('pending', 'accepted');
