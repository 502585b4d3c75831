import type {Brand, BrandInput} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import {acquireLock} from '../../db/locks';
import {saveLogo} from './logos';
import {createBrand, updateBrand} from './service';

export interface SetupSubmission {
  input: BrandInput;
  /** An encoded PNG; null removes the logo, and undefined keeps it. */
  logo: Buffer | null | undefined;
}

/** Returns the new brand's id. A repeated `submissionKey` returns the first brand's instead. */
export function createBrandOnce(
  context: Context,
  ownerEmail: string,
  submissionKey: string,
  {input, logo}: SetupSubmission,
): Promise<string> {
  return runInTransaction(context, async tx => {
    await acquireLock(tx.db, submissionKey);
    const existing = await tx.db.queryFirst<{id: string}>(
      sql`SELECT id FROM brands WHERE submission_key = ${submissionKey}`,
    );
    if (existing) return existing.id;

    const {brand} = await createBrand(tx, ownerEmail, input);
    await tx.db.query(
      sql`UPDATE brands SET submission_key = ${submissionKey} WHERE id = ${brand.id}`,
    );
    if (logo) await saveLogo(tx, brand.id, logo);
    return brand.id;
  });
}

export function updateBrandAndLogo(
  context: Context,
  brand: Brand,
  {input, logo}: SetupSubmission,
): Promise<void> {
  return runInTransaction(context, async tx => {
    await updateBrand(tx, brand, input);
    if (logo !== undefined) await saveLogo(tx, brand.id, logo);
  });
}
