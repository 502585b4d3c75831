CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE customers (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  name text NOT NULL,
  -- Lower case without accents, with a space before each word.
  search_name text NOT NULL,
  mobile text COLLATE "C",
  email text,
  -- "1990-03-01" or "--03-01". Text, because the year is optional.
  birthday text CHECK (birthday ~ '^(\d{4}|-)-\d{2}-\d{2}$'),
  birthday_month smallint GENERATED ALWAYS AS (left(right(birthday, 5), 2)::smallint) STORED,
  accepts_updates boolean NOT NULL,
  is_imported boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- The brand's day at created_at.
  joined_on date NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, brand_id),
  UNIQUE (id, brand_id, accepts_updates),
  CONSTRAINT customers_unique_mobile UNIQUE (mobile, brand_id),
  CONSTRAINT customers_erased_when_deleted CHECK (
    CASE WHEN deleted_at IS NULL THEN mobile IS NOT NULL
    ELSE num_nonnulls(mobile, email, birthday) = 0 AND NOT accepts_updates END
  )
);
CREATE INDEX customers_by_age ON customers (brand_id, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX customers_by_name ON customers USING gin (search_name gin_trgm_ops);
-- The mobile indexes do not start with brand_id: the planner takes a brand that is newer than its
-- statistics for empty, and would scan all of the brand's rows through them to find one.
CREATE INDEX customers_by_mobile_suffix ON customers (reverse(mobile))
  INCLUDE (mobile, brand_id, created_at, id);
CREATE INDEX customers_by_birthday_month ON customers (brand_id, birthday_month) WHERE accepts_updates;

-- What the ledger changes. It is separate from customers, so that a bill updates
-- two small indexes and none of the search indexes.
CREATE TABLE accounts (
  customer_id uuid NOT NULL,
  brand_id uuid NOT NULL,
  -- Incremented by every change that the customer's card shows.
  version integer NOT NULL DEFAULT 1,
  balance bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
  visit_count integer NOT NULL DEFAULT 0 CHECK (visit_count >= 0),
  total_spend bigint NOT NULL DEFAULT 0 CHECK (total_spend >= 0),
  last_visit_at timestamptz,
  -- The share of visit_count and last_visit_at that has no rows in visits.
  imported_visit_count integer NOT NULL DEFAULT 0,
  imported_last_visit_at timestamptz,
  -- A copy that the cascading foreign key maintains, so the lapsed segment needs no join.
  accepts_updates boolean NOT NULL,
  PRIMARY KEY (customer_id, brand_id),
  FOREIGN KEY (customer_id, brand_id, accepts_updates)
    REFERENCES customers (id, brand_id, accepts_updates) ON UPDATE CASCADE
);
CREATE INDEX accounts_by_last_visit ON accounts (brand_id, last_visit_at) WHERE accepts_updates;

-- Voided cards are kept, so that a number is never reused. Numbers are unique across
-- brands, so that another shop's card never opens a customer.
CREATE TABLE cards (
  number text COLLATE "C" PRIMARY KEY CHECK (length(number) = 10),
  brand_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  token text COLLATE "C" NOT NULL UNIQUE,
  voided_at timestamptz,
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts
);
CREATE UNIQUE INDEX cards_one_active ON cards (customer_id) INCLUDE (number) WHERE voided_at IS NULL;

-- The code on a card from an imported system, as normalizeCode returns it.
CREATE TABLE legacy_cards (
  brand_id uuid NOT NULL,
  code text COLLATE "C" NOT NULL,
  customer_id uuid NOT NULL,
  PRIMARY KEY (brand_id, code),
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts
);
CREATE INDEX legacy_cards_by_customer ON legacy_cards (customer_id);

-- A single-use link that opens a card, shown as a QR at the counter.
CREATE TABLE card_handoffs (
  token_hash bytea PRIMARY KEY,
  brand_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  actor_name text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Null once the link has been used or revoked.
  expires_at timestamptz,
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts
);
CREATE INDEX card_handoffs_by_customer ON card_handoffs (customer_id, created_at);

-- Maintained by triggers, because counting a million rows on each search is too slow.
CREATE TABLE customer_counts (
  brand_id uuid PRIMARY KEY REFERENCES brands,
  total integer NOT NULL,
  accepting_updates integer NOT NULL
);

CREATE FUNCTION count_inserted_customers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO customer_counts AS counts
  SELECT brand_id, count(*) FILTER (WHERE deleted_at IS NULL), count(*) FILTER (WHERE accepts_updates)
  FROM inserted GROUP BY brand_id
  ON CONFLICT (brand_id) DO UPDATE SET
    total = counts.total + excluded.total,
    accepting_updates = counts.accepting_updates + excluded.accepting_updates;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_customers AFTER INSERT ON customers
REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_customers();

CREATE FUNCTION count_updated_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE customer_counts SET
    total = total + (NEW.deleted_at IS NULL)::int - (OLD.deleted_at IS NULL)::int,
    accepting_updates = accepting_updates + NEW.accepts_updates::int - OLD.accepts_updates::int
  WHERE brand_id = NEW.brand_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_updated_customer AFTER UPDATE OF deleted_at, accepts_updates ON customers
FOR EACH ROW EXECUTE FUNCTION count_updated_customer();
