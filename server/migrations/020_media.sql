CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  storage_key text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  -- The row precedes its files, so that a crash leaves no file that the sweep cannot find.
  is_stored boolean NOT NULL DEFAULT false,
  -- Whether upload_attachments has a row for it, so that the sweep reads a small index.
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (user_id);
CREATE INDEX ON uploads (created_at) WHERE NOT is_attached;

CREATE TABLE upload_attachments (
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  storage_key text NOT NULL REFERENCES uploads (storage_key) ON DELETE CASCADE,
  PRIMARY KEY (target_type, target_id, storage_key)
);
CREATE INDEX ON upload_attachments (storage_key);
