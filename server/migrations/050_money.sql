CREATE TABLE orders (
  id uuid PRIMARY KEY,
  -- Account deletion sets user_id and payer_phone to null; the rest stays for the accounts.
  user_id uuid REFERENCES users,
  payer_phone text,
  pack_id text NOT NULL,
  credits integer NOT NULL CHECK (credits > 0),
  amount_xaf integer NOT NULL CHECK (amount_xaf > 0),
  operator text NOT NULL CHECK (operator IN ('mtn', 'orange')),
  -- Stored before the payer is prompted, so an order without one cannot have been paid.
  provider_ref text UNIQUE,
  receipt_id text,
  status text NOT NULL CHECK (status IN ('created', 'pending', 'succeeded', 'failed', 'expired')),
  failure_reason text,
  created_at timestamptz NOT NULL,
  -- When a server last began to send the payment request.
  requested_at timestamptz,
  -- Null once the server has stopped polling the operator.
  next_check_at timestamptz,
  settled_at timestamptz,
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CHECK ((status = 'succeeded') = (settled_at IS NOT NULL))
);
CREATE INDEX ON orders (user_id, created_at DESC, id DESC);
CREATE INDEX ON orders (payer_phone, created_at DESC, id DESC);
CREATE INDEX ON orders (receipt_id) WHERE receipt_id IS NOT NULL;
CREATE INDEX ON orders (operator, next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX ON orders (created_at) WHERE status IN ('created', 'pending');

CREATE TABLE credit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- Both are set by the trigger below. The newest entry holds the balance, so no read sums rows.
  sequence_number integer NOT NULL,
  balance_after integer NOT NULL CHECK (balance_after >= 0),
  delta integer NOT NULL,
  reason text NOT NULL,
  item text NOT NULL,
  ref_id uuid NOT NULL,
  provider_ref text UNIQUE,
  created_at timestamptz NOT NULL,
  -- Two concurrent entries computed from the same balance collide here.
  UNIQUE (user_id, sequence_number),
  -- One charge and one refund for each purchase.
  UNIQUE (ref_id, item, reason),
  CHECK (
    (reason IN ('topup', 'refund') AND delta > 0) OR (reason IN ('premium', 'banner') AND delta < 0)
  ),
  CHECK ((reason = 'topup') = (provider_ref IS NOT NULL))
);

CREATE FUNCTION set_running_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous credit_entries;
BEGIN
  SELECT * INTO previous FROM credit_entries
  WHERE user_id = NEW.user_id ORDER BY sequence_number DESC LIMIT 1;
  NEW.sequence_number := coalesce(previous.sequence_number, 0) + 1;
  NEW.balance_after := coalesce(previous.balance_after, 0) + NEW.delta;
  RETURN NEW;
END $$;

CREATE TRIGGER set_running_balance BEFORE INSERT ON credit_entries
  FOR EACH ROW EXECUTE FUNCTION set_running_balance();

-- The one permitted change is the deletion of a deleted user's entries.
CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND EXISTS (SELECT FROM users WHERE id = OLD.user_id AND status = 'deleted') THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION 'credit_entries is append-only';
END $$;

CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON credit_entries
  FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON credit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- Options bought together, under the client-made id that makes the request idempotent.
CREATE TABLE boosts (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  options text[] NOT NULL,
  credits integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON boosts (listing_id);

CREATE TABLE premium_purchases (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  option text NOT NULL
    CHECK (option IN ('priority', 'extra_images', 'extend_duration', 'partner_reco')),
  credits integer NOT NULL,
  starts_at timestamptz NOT NULL,
  -- Null for a permanent option.
  ends_at timestamptz
);
CREATE INDEX ON premium_purchases (listing_id);
CREATE UNIQUE INDEX ON premium_purchases (listing_id) WHERE option = 'extra_images';
