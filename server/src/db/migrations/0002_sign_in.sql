CREATE TABLE staff_logins (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  name text NOT NULL,
  pin_hash bytea NOT NULL,
  active boolean NOT NULL,
  locked_until timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, brand_id),
  CONSTRAINT staff_logins_unique_pin UNIQUE (brand_id, pin_hash)
);

-- A phone that has signed in. Its wrong PINs count on the login that first used it.
CREATE TABLE phones (
  key_hash bytea NOT NULL,
  brand_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  PRIMARY KEY (key_hash),
  FOREIGN KEY (staff_id, brand_id) REFERENCES staff_logins
);
CREATE INDEX phones_by_login ON phones (staff_id);

-- A null staff_id is the brand's shared counter, for unknown phones.
CREATE TABLE pin_failures (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  brand_id uuid NOT NULL REFERENCES brands,
  staff_id uuid,
  failed_at timestamptz NOT NULL,
  FOREIGN KEY (staff_id, brand_id) REFERENCES staff_logins
);
CREATE INDEX pin_failures_by_counter ON pin_failures (brand_id, staff_id);

CREATE TABLE email_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempts_left smallint NOT NULL CHECK (attempts_left >= 0),
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid NOT NULL,
  brand_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  staff_id uuid,
  member_id uuid,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (id, brand_id),
  FOREIGN KEY (staff_id, brand_id) REFERENCES staff_logins,
  FOREIGN KEY (member_id, brand_id) REFERENCES members,
  CHECK (num_nonnulls(staff_id, member_id) = 1)
);
CREATE INDEX sessions_by_user ON sessions (coalesce(staff_id, member_id));

-- A token is deleted with its session, so a signed-out phone gets no notifications.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  brand_id uuid NOT NULL,
  session_id uuid NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  FOREIGN KEY (session_id, brand_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX device_tokens_by_brand ON device_tokens (brand_id);

-- The layouts of these two tables are defined by the libraries that use them.
-- rate-limiter-flexible:
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- @socket.io/postgres-adapter:
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
