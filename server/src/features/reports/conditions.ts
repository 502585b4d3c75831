import sql, {type Sql} from 'sql-template-tag';

/** The condition that a `transactions` row counts in the brand's figures. */
export function matchCountedEntries(brandId: string): Sql {
  return sql`brand_id = ${brandId} AND status IN ('posted', 'approved')`;
}

/** The condition that a `customers` row counts as new on its `joined_on`. A merged duplicate is deleted. */
export function matchNewCustomers(brandId: string): Sql {
  return sql`brand_id = ${brandId} AND deleted_at IS NULL AND NOT is_imported`;
}

/** The condition that a `visits` row is a returning customer's. */
export function matchReturningVisits(brandId: string): Sql {
  return sql`brand_id = ${brandId} AND is_returning`;
}
