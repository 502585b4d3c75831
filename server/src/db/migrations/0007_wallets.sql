CREATE TYPE wallet_provider AS ENUM ('apple', 'google');

-- One card or ticket, as issued to one wallet.
CREATE TABLE wallet_passes (
  -- Apple's serial number, or the suffix of Google's object id.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand_id uuid NOT NULL,
  provider wallet_provider NOT NULL,
  card_number text COLLATE "C" REFERENCES cards,
  ticket_id uuid,
  -- Authenticates an iPhone's calls. Stored, because it must outlive a change of SECRET.
  auth_token text NOT NULL,
  is_installed boolean NOT NULL DEFAULT false,
  -- Google keeps an object whether or not a phone holds it, and does not report every save.
  is_synced boolean GENERATED ALWAYS AS (is_installed OR provider = 'google') STORED,
  -- What the wallet was last given, in the provider's own shape. It holds no personal details.
  state jsonb,
  -- Kept after a failed or killed delivery, which tells the next one that state may be stale.
  lease_id uuid,
  leased_until timestamptz NOT NULL DEFAULT 'epoch',
  UNIQUE (card_number, provider),
  UNIQUE (ticket_id, provider),
  FOREIGN KEY (ticket_id, brand_id) REFERENCES tickets,
  CHECK (num_nonnulls(card_number, ticket_id) = 1)
);
CREATE INDEX wallet_passes_by_brand ON wallet_passes (brand_id, id);

CREATE TYPE wallet_priority AS ENUM ('urgent', 'bulk');

-- The passes that are due for delivery. A burst of changes shares one row. Bulk work has
-- rows of its own and there is no foreign key, so a bill never waits for its locks.
CREATE TABLE wallet_outbox (
  pass_id uuid NOT NULL,
  priority wallet_priority NOT NULL,
  provider wallet_provider NOT NULL,
  -- Renewed by each change, so that a change during a delivery keeps the row.
  revision bigint GENERATED ALWAYS AS IDENTITY,
  due_at timestamptz NOT NULL DEFAULT now(),
  failure_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (pass_id, priority)
);
CREATE INDEX wallet_outbox_due ON wallet_outbox (provider, priority, due_at);

CREATE FUNCTION enqueue_wallet_pass(pass wallet_passes, pass_priority wallet_priority)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO wallet_outbox AS queued (pass_id, priority, provider)
  VALUES (pass.id, pass_priority, pass.provider)
  ON CONFLICT (pass_id, priority) DO UPDATE
    SET revision = DEFAULT, due_at = least(queued.due_at, now());
END $$;

CREATE FUNCTION enqueue_account_passes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_wallet_pass(pass, 'urgent') FROM wallet_passes pass
  WHERE is_synced AND card_number = (
    SELECT number FROM cards WHERE customer_id = NEW.customer_id AND voided_at IS NULL);
  RETURN NULL;
END $$;

-- UPDATE OF also fires when a pending bill writes the same version back.
CREATE TRIGGER enqueue_account_passes AFTER UPDATE OF version ON accounts
FOR EACH ROW WHEN (OLD.version <> NEW.version) EXECUTE FUNCTION enqueue_account_passes();

CREATE FUNCTION enqueue_card_passes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_wallet_pass(pass, 'urgent') FROM wallet_passes pass
  WHERE is_synced AND card_number = NEW.number;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_card_passes AFTER UPDATE OF voided_at ON cards
FOR EACH ROW EXECUTE FUNCTION enqueue_card_passes();

CREATE FUNCTION enqueue_ticket_passes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_wallet_pass(pass, 'urgent') FROM wallet_passes pass
  WHERE is_synced AND ticket_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_ticket_passes AFTER UPDATE OF state, guest_name ON tickets
FOR EACH ROW EXECUTE FUNCTION enqueue_ticket_passes();

CREATE TABLE apple_registrations (
  pass_id uuid NOT NULL REFERENCES wallet_passes,
  device_id text COLLATE "C" NOT NULL,
  push_token text NOT NULL,
  -- Rises in commit order among one device's registrations.
  update_tag bigint NOT NULL DEFAULT 0,
  -- The update_tag for which APNs last accepted a push.
  pushed_tag bigint NOT NULL DEFAULT 0,
  registered_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (pass_id, device_id)
);
CREATE INDEX apple_registrations_by_device ON apple_registrations (device_id);

CREATE TABLE google_classes (
  id text PRIMARY KEY,
  -- Null while a write is in progress, or after one whose outcome is unknown.
  content_hash text,
  leased_until timestamptz NOT NULL
);

-- Spaces out the calls to a service across servers. Unlogged, because losing it is harmless.
CREATE UNLOGGED TABLE wallet_throttles (
  name text PRIMARY KEY,
  last_slot_at timestamptz NOT NULL
);

-- An update has no row if no wallet was configured when it was sent.
CREATE TABLE update_progress (
  update_id uuid PRIMARY KEY,
  -- The recipients up to this one have been fanned out.
  last_customer_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  handed_count integer NOT NULL DEFAULT 0,
  web_only_count integer NOT NULL DEFAULT 0
);

-- The cards whose wallets have yet to accept an update.
CREATE TABLE pending_update_cards (
  card_number text COLLATE "C" NOT NULL,
  update_id uuid NOT NULL,
  has_failed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (card_number, update_id)
);
CREATE INDEX pending_update_cards_failed ON pending_update_cards (update_id) WHERE has_failed;

CREATE TABLE gift_expiry_sweeps (
  brand_id uuid PRIMARY KEY REFERENCES brands,
  -- The cards whose gifts expired before this day of the brand have been enqueued.
  swept_on date NOT NULL
);
