CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL,
  kind text NOT NULL,
  -- {"fr": {"title", "body"}, "en": {"title", "body"}}
  text jsonb NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid,
  -- The other user whose name or words appear in text. Their account deletion removes the row.
  quoted_user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notices (user_id, created_at DESC, id DESC);
CREATE INDEX ON notices (quoted_user_id) WHERE quoted_user_id IS NOT NULL;
CREATE INDEX ON notices (user_id) WHERE read_at IS NULL;
-- A conversation has one notice per participant, which each new message refreshes.
CREATE UNIQUE INDEX ON notices (user_id, subject_id) WHERE kind = 'new_message';

-- A token ends with its session, so a signed-out phone gets no push.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('android', 'ios'))
);
