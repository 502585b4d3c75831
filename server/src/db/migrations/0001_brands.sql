-- Amounts are integer minor units of the brand's currency.
-- Rows of a brand are keyed by (id, brand_id), so that no foreign key can cross brands.

CREATE TABLE brands (
  id uuid PRIMARY KEY,
  -- Incremented by every change, so that each server can cache a brand by version.
  version integer NOT NULL DEFAULT 1,
  name text NOT NULL,
  code text NOT NULL UNIQUE CHECK (length(code) = 6),
  join_token text NOT NULL UNIQUE,
  program_type text NOT NULL CHECK (program_type IN ('points', 'stamps')),
  points_per_currency numeric(8, 4) NOT NULL CHECK (points_per_currency > 0),
  stamps_for_gift integer NOT NULL CHECK (stamps_for_gift > 0),
  gift_title text NOT NULL,
  gift_lifetime_days integer CHECK (gift_lifetime_days > 0),
  big_bill_threshold bigint NOT NULL CHECK (big_bill_threshold > 0),
  currency text NOT NULL CHECK (length(currency) = 3),
  -- Stored, so that a change in the runtime's currency data cannot rescale stored amounts.
  currency_decimals smallint NOT NULL CHECK (currency_decimals IN (0, 2, 3)),
  country text NOT NULL CHECK (length(country) = 2),
  time_zone text NOT NULL,
  lapsed_days integer NOT NULL CHECK (lapsed_days > 0),
  card_color text NOT NULL CHECK (card_color ~ '^#[0-9A-F]{6}$'),
  terms text NOT NULL,
  contact text NOT NULL,
  sign_in_locked_until timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE brand_logos (
  brand_id uuid PRIMARY KEY REFERENCES brands,
  -- Part of the logo's URL, because wallets and browsers cache images by URL.
  version integer NOT NULL,
  png bytea NOT NULL
);

CREATE TABLE rewards (
  id uuid PRIMARY KEY,
  brand_id uuid NOT NULL REFERENCES brands,
  title text NOT NULL,
  cost integer NOT NULL CHECK (cost > 0),
  UNIQUE (brand_id, cost, title)
);

CREATE TABLE members (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'manager')),
  created_at timestamptz NOT NULL,
  last_signed_in_at timestamptz,
  -- A removed member is kept, because ledger entries name them.
  removed_at timestamptz,
  PRIMARY KEY (id, brand_id),
  UNIQUE (email, brand_id)
);
CREATE INDEX members_by_brand ON members (brand_id);
CREATE UNIQUE INDEX members_one_owner ON members (brand_id) WHERE role = 'owner';
