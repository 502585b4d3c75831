CREATE INDEX customers_by_joining_day ON customers (brand_id, joined_on, created_at)
  WHERE deleted_at IS NULL AND NOT is_imported;
CREATE INDEX customers_by_deletion ON customers (brand_id, deleted_at) WHERE deleted_at IS NOT NULL;

-- A cache of each closed day's report figures. Any row can be deleted: the next report rebuilds it.
CREATE TABLE day_totals (
  brand_id uuid NOT NULL REFERENCES brands,
  day date NOT NULL,
  -- The sum of the day's entries, for the opening balance of later ranges.
  balance_change bigint NOT NULL,
  -- Null if only balance_change has been needed.
  totals json,
  PRIMARY KEY (brand_id, day)
);

-- The sum of the balances of the customers who were deleted on each day.
CREATE TABLE write_offs (
  brand_id uuid NOT NULL REFERENCES brands,
  day date NOT NULL,
  balance bigint NOT NULL,
  PRIMARY KEY (brand_id, day)
);
