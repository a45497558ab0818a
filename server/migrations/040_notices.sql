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
