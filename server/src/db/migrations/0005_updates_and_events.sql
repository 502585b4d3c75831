CREATE TABLE updates (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  text text NOT NULL,
  segment text NOT NULL CHECK (segment IN ('all', 'lapsed', 'birthday_month')),
  recipient_count integer NOT NULL,
  sent_at timestamptz NOT NULL,
  day date NOT NULL,
  sent_by uuid NOT NULL,
  PRIMARY KEY (id, brand_id),
  FOREIGN KEY (sent_by, brand_id) REFERENCES members
);
CREATE INDEX updates_by_time ON updates (brand_id, sent_at, id);

-- There are no foreign keys: their per-row checks would multiply the time that sending
-- takes. The rows are selected from the brand's own customers, who are never deleted.
CREATE TABLE update_recipients (
  update_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  brand_id uuid NOT NULL,
  -- Copied from a merged customer, so not part of recipient_count.
  is_inherited boolean NOT NULL DEFAULT false,
  PRIMARY KEY (update_id, customer_id)
);

CREATE TABLE events (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  registration_token text NOT NULL UNIQUE,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz CHECK (ends_at > starts_at),
  place text,
  capacity integer CHECK (capacity > 0),
  cancelled_at timestamptz,
  PRIMARY KEY (id, brand_id)
);
CREATE INDEX events_by_start ON events (brand_id, starts_at, id);

CREATE TABLE tickets (
  id uuid NOT NULL,
  brand_id uuid NOT NULL,
  event_id uuid NOT NULL,
  customer_id uuid,
  guest_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  email text,
  code text COLLATE "C" NOT NULL UNIQUE,
  token text COLLATE "C" NOT NULL UNIQUE,
  state text NOT NULL CHECK (state IN ('registered', 'arrived', 'cancelled')),
  arrived_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, brand_id),
  FOREIGN KEY (event_id, brand_id) REFERENCES events,
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts,
  CHECK ((state = 'arrived') = (arrived_at IS NOT NULL))
);
CREATE INDEX tickets_by_name ON tickets (event_id, search_name, id);
CREATE INDEX tickets_by_state ON tickets (event_id, state);
CREATE INDEX tickets_by_customer ON tickets (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX tickets_by_email ON tickets (brand_id, email) WHERE email IS NOT NULL;
