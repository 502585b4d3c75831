CREATE TABLE gifts (
  id uuid NOT NULL,
  brand_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  title text NOT NULL,
  -- An available gift also reads as expired once the brand's day is after expires_on.
  state text NOT NULL CHECK (state IN ('available', 'redeemed', 'expired', 'withdrawn')),
  origin text NOT NULL CHECK (origin IN ('stamps', 'reward', 'given', 'import')),
  earned_at timestamptz NOT NULL,
  expires_on date,
  redeemed_at timestamptz,
  -- A staff login or a member.
  redeemed_by uuid,
  redeemed_by_name text,
  PRIMARY KEY (id, brand_id),
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts,
  CHECK ((state = 'redeemed') = (redeemed_at IS NOT NULL))
);
CREATE INDEX gifts_by_customer ON gifts (customer_id, state);
CREATE INDEX gifts_owed ON gifts (brand_id, expires_on) WHERE state = 'available';

-- Enums, because PostgreSQL re-parses CHECK constraints for each statement that inserts.
CREATE TYPE entry_type AS ENUM ('bill', 'stamp', 'redeem', 'adjust');
CREATE TYPE entry_status AS ENUM ('pending', 'approved', 'declined', 'posted');
CREATE TYPE adjustment_kind AS ENUM (
  'gift_earned', 'gift_given', 'reversal', 'manual', 'opening_balance', 'card_replaced', 'merge'
);

-- The ledger. Entries are appended, and a correction is a new entry.
-- The three deltas count only while status is posted or approved.
CREATE TABLE transactions (
  id uuid NOT NULL,
  brand_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  type entry_type NOT NULL,
  adjustment_kind adjustment_kind,
  status entry_status NOT NULL,
  points_delta bigint NOT NULL,
  -- A bill's amount, or the negated amount that a reversal refunds.
  spend_delta bigint NOT NULL DEFAULT 0,
  -- 1 for a bill, and -1 for the reversal that leaves nothing of a bill.
  purchase_delta smallint NOT NULL DEFAULT 0,
  balance_after bigint,
  -- A bill's rate when it was recorded, which its refunds use.
  points_per_currency numeric(8, 4),
  gift_id uuid,
  reverses_id uuid,
  completes_reversal boolean NOT NULL DEFAULT false,
  reason text,
  staff_id uuid,
  member_id uuid,
  -- The time and brand's day that the entry counts in. A reversal takes its original's.
  occurred_at timestamptz NOT NULL,
  day date NOT NULL,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  decided_by uuid,
  decline_reason text,
  -- When managers were emailed that this bill is waiting.
  reminded_at timestamptz,
  PRIMARY KEY (id, brand_id),
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts,
  FOREIGN KEY (gift_id, brand_id) REFERENCES gifts,
  FOREIGN KEY (reverses_id, brand_id) REFERENCES transactions,
  FOREIGN KEY (staff_id, brand_id) REFERENCES staff_logins,
  FOREIGN KEY (member_id, brand_id) REFERENCES members,
  FOREIGN KEY (decided_by, brand_id) REFERENCES members,
  CHECK (num_nonnulls(staff_id, member_id) = 1)
);
CREATE INDEX transactions_by_customer ON transactions (customer_id, sequence);
CREATE INDEX transactions_by_actor ON transactions (coalesce(staff_id, member_id), sequence)
  WHERE type <> 'adjust';
CREATE INDEX transactions_by_day ON transactions (brand_id, day, sequence)
  INCLUDE (status, occurred_at, spend_delta, purchase_delta, customer_id);
CREATE INDEX transactions_pending ON transactions (brand_id, sequence) WHERE status = 'pending';
CREATE INDEX transactions_by_original ON transactions (reverses_id) WHERE reverses_id IS NOT NULL;
CREATE UNIQUE INDEX transactions_reversed_once ON transactions (reverses_id) WHERE completes_reversal;

CREATE TABLE visits (
  customer_id uuid NOT NULL,
  day date NOT NULL,
  brand_id uuid NOT NULL,
  first_at timestamptz NOT NULL,
  -- The customer joined before this day, or was imported.
  is_returning boolean NOT NULL,
  PRIMARY KEY (customer_id, day),
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts
);
CREATE INDEX visits_by_day ON visits (brand_id, day) INCLUDE (first_at, is_returning, customer_id);

-- Idempotency keys. A row without a result is a key that was closed by settling it.
-- There is no foreign key, which would make every bill lock its brand's row.
CREATE TABLE action_keys (
  brand_id uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  request_hash bytea,
  result json,
  -- The customer or ticket named in the result, so that the name can be erased.
  subject_id uuid,
  created_at timestamptz NOT NULL,
  CONSTRAINT action_keys_unique_key PRIMARY KEY (brand_id, key)
);
CREATE INDEX action_keys_by_subject ON action_keys (subject_id);
