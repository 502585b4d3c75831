import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

/** Call before a customer loses their mobile. It does nothing unless they were imported. */
export async function recordFormerMobile(
  db: Database,
  customerId: string,
): Promise<void> {
  await db.query(sql`
    INSERT INTO former_mobiles (mobile, brand_id, customer_id)
    SELECT mobile, brand_id, id FROM customers WHERE id = ${customerId} AND is_imported
    ON CONFLICT DO NOTHING`);
}

/** For a merge. It includes the source's current mobile. */
export async function transferFormerMobiles(
  db: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await recordFormerMobile(db, sourceId);
  await db.query(
    sql`UPDATE former_mobiles SET customer_id = ${targetId} WHERE customer_id = ${sourceId}`,
  );
}

export async function eraseFormerMobiles(
  db: Database,
  customerId: string,
): Promise<void> {
  await db.query(
    sql`DELETE FROM former_mobiles WHERE customer_id = ${customerId}`,
  );
}
