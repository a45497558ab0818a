-- The reports on one target that a moderator decides together. A report has its case's status.
CREATE TABLE report_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('listing', 'user', 'message')),
  -- Not a foreign key, because reports outlive their target.
  target_id uuid NOT NULL,
  -- The reported user, or the author of the reported listing or message.
  author_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON report_cases (target_id, target_type, author_id) WHERE status = 'open';
CREATE INDEX ON report_cases (created_at, id) INCLUDE (author_id) WHERE status = 'open';
CREATE INDEX ON report_cases (author_id, target_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES report_cases,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text,
  -- The target as it was when reported; null once its author's account is deleted.
  snapshot jsonb,
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, case_id)
);
CREATE INDEX ON reports (case_id, created_at, id);

-- A listing that is hidden or whose owner is suspended. Its remaining days stop running.
CREATE TABLE listing_pauses (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  paused_at timestamptz NOT NULL,
  previous_status text NOT NULL
);

-- The audit log. It holds ids and codes, and no text.
CREATE TABLE staff_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for the admin command.
  moderator_id uuid REFERENCES users,
  kind text NOT NULL,
  -- Null if no account is affected, as with an anonymised order.
  affected_user_id uuid REFERENCES users,
  -- A listing, user, message, banner, profile or order, according to kind.
  -- Null for a suspension lifted from an address that has no account.
  target_id uuid,
  case_id uuid REFERENCES report_cases,
  reason text,
  created_at timestamptz NOT NULL,
  undone_at timestamptz
);
CREATE INDEX ON staff_actions (created_at DESC, id DESC);
CREATE INDEX ON staff_actions (created_at DESC, id DESC)
  WHERE kind IN ('hide_listing', 'suspend_user') AND undone_at IS NULL;
CREATE INDEX ON staff_actions (affected_user_id, kind);
