CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  -- Shown once the listing is deleted or hidden. Null after the seller's account deletion.
  listing_title text,
  seller_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  buyer_user_id uuid NOT NULL REFERENCES users,
  seller_user_id uuid NOT NULL REFERENCES users,
  last_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz,
  has_accepted_offer boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (listing_id, buyer_user_id),
  CHECK (buyer_user_id <> seller_user_id)
) WITH (fillfactor = 90);
CREATE INDEX ON conversations (buyer_user_id, seller_profile_id);
CREATE INDEX ON conversations (seller_user_id);
CREATE INDEX ON conversations (seller_profile_id);

-- Two rows for each conversation, so that one index serves an inbox of both purchases and sales.
CREATE TABLE conversation_participants (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  read_sequence integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  -- The sort key of the inbox. Null keeps a thread with no message out of the seller's inbox.
  last_activity_at timestamptz,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON conversation_participants (user_id, last_activity_at DESC, conversation_id DESC);
CREATE INDEX ON conversation_participants (user_id) INCLUDE (unread_count) WHERE unread_count > 0;

-- The sender's account deletion sets body, photo_key and the offer_ columns to null.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- Counts from 1 without gaps, so a client can detect a message that it missed.
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('text', 'photo', 'offer')),
  body text,
  photo_key text,
  offer_xaf integer,
  offer_quantity integer,
  -- The listing's unit at the time of the offer, which a later edit must not change.
  offer_unit text,
  offer_status text CHECK (offer_status IN ('open', 'accepted', 'declined', 'replaced')),
  -- Set on the message that accepts or declines an earlier offer.
  answered_offer_id uuid,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX ON messages (sender_id);
CREATE UNIQUE INDEX ON messages (conversation_id) WHERE offer_status = 'open';
CREATE UNIQUE INDEX ON messages (answered_offer_id) WHERE answered_offer_id IS NOT NULL;

CREATE TABLE blocks (
  blocker_user_id uuid NOT NULL REFERENCES users,
  blocked_user_id uuid NOT NULL REFERENCES users,
  -- The profile under which a blocked seller was shown. Null for a buyer.
  blocked_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_user_id, blocked_user_id)
);
CREATE INDEX ON blocks (blocker_user_id, created_at DESC, blocked_user_id DESC);
CREATE INDEX ON blocks (blocked_user_id);
CREATE INDEX ON blocks (blocked_profile_id);
