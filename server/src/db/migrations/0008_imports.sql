CREATE TABLE imports (
  id uuid NOT NULL,
  brand_id uuid NOT NULL REFERENCES brands,
  state text NOT NULL CHECK (state IN ('previewed', 'running', 'done', 'failed')),
  -- The brand's settings that give the previewed amounts and balances their meaning.
  currency text NOT NULL,
  program_type text NOT NULL,
  columns json NOT NULL,
  answers json NOT NULL,
  questions json NOT NULL,
  notes json NOT NULL,
  file_note text,
  ready_count integer NOT NULL,
  existing_count integer NOT NULL,
  rejected_count integer NOT NULL,
  imported_count integer NOT NULL DEFAULT 0,
  last_row_number integer NOT NULL,
  -- The job has dealt with every row up to this one.
  processed_row_number integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  -- Null while the job runs.
  expires_at timestamptz CHECK ((expires_at IS NULL) = (state = 'running')),
  PRIMARY KEY (id, brand_id)
);
CREATE INDEX imports_by_brand ON imports (brand_id, created_at);

-- A row has a customer if it is ready, a problem if it is rejected, and neither if its mobile
-- is already a customer's. The job deletes each row that it passes, except the rejected ones.
CREATE TABLE import_rows (
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  brand_id uuid NOT NULL,
  cells json NOT NULL,
  -- Lets the deletion of a customer erase their rows here too.
  mobile text COLLATE "C",
  customer json,
  problem text,
  PRIMARY KEY (import_id, row_number),
  -- Deferred, because an import is saved after its rows, once its counts are known.
  FOREIGN KEY (import_id, brand_id) REFERENCES imports
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX import_rows_by_mobile ON import_rows (mobile);

-- A mobile that an imported customer had before an edit or a merge. Importing it again would
-- credit their opening balance twice.
CREATE TABLE former_mobiles (
  mobile text COLLATE "C" NOT NULL,
  brand_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  PRIMARY KEY (mobile, brand_id),
  FOREIGN KEY (customer_id, brand_id) REFERENCES accounts
);
CREATE INDEX former_mobiles_by_customer ON former_mobiles (customer_id);
