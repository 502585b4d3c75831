-- A website session belongs to an address, which may have several brands or none yet.
-- Each request checks the address's membership of the brand in its URL.
CREATE TABLE site_sessions (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Identifies the form post that created a brand. action_keys cannot, because its rows need a brand.
ALTER TABLE brands ADD COLUMN submission_key text UNIQUE;
