import {type Brand, Refusal, type SignInResult} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {formatInstant} from '../../brandTime';
import {type Context, runInTransaction} from '../../context';
import type {Database} from '../../db/database';
import {computeHash, generateToken} from '../../secrets';
import {findBrandByCode} from '../brands/queries';
import {findLoginByPin} from '../staff/queries';
import {
  type FailureCounter,
  getLockState,
  lockSignIn,
  recordFailure,
} from './lockout';
import {startSession} from './sessions';

interface StaffCredentials {
  brandCode: string;
  pin: string;
  phoneKey?: string | null;
}

async function findPhone(db: Database, brandId: string, key: string) {
  const phone = await db.queryFirst<{staffId: string}>(sql`
    SELECT staff_id AS "staffId" FROM phones WHERE key_hash = ${computeHash(key)} AND brand_id = ${brandId}`);
  return phone && {...phone, key};
}

async function registerPhone(
  db: Database,
  brandId: string,
  staffId: string,
): Promise<string> {
  const key = generateToken();
  await db.query(sql`
    INSERT INTO phones (key_hash, brand_id, staff_id) VALUES (${computeHash(key)}, ${brandId}, ${staffId})`);
  return key;
}

async function assertNotLocked(
  context: Context,
  brand: Brand,
  counter: FailureCounter,
): Promise<void> {
  const {lockedUntil, isClosed} = await getLockState(context, counter);
  if (isClosed) {
    throw new Refusal(
      'locked',
      'Too many wrong PINs, so new phones cannot sign in. Ask the owner to reopen sign-in on the Staff tab.',
      {lockedUntil: null},
    );
  }
  if (lockedUntil) {
    throw new Refusal('locked', undefined, {
      lockedUntil: formatInstant(lockedUntil, brand.timeZone),
    });
  }
}

export async function signInStaff(
  context: Context,
  {brandCode, pin, phoneKey}: StaffCredentials,
): Promise<SignInResult & {phoneKey: string}> {
  const brand = await findBrandByCode(context, brandCode);
  if (!brand) throw new Refusal('wrong_pin');

  const result = await runInTransaction(context, async tx => {
    await lockSignIn(tx.db, brand.id);
    const phone = phoneKey
      ? await findPhone(tx.db, brand.id, phoneKey)
      : undefined;
    const counter = {brandId: brand.id, staffId: phone?.staffId ?? null};
    await assertNotLocked(tx, brand, counter);

    const login = await findLoginByPin(tx, brand.id, pin);
    if (!login) {
      // Throwing here would roll the failure back.
      await recordFailure(tx, counter);
      return undefined;
    }
    if (!login.active) throw new Refusal('disabled');

    const session = await startSession(tx, {
      id: login.id,
      name: login.name,
      role: 'staff',
      brand,
    });
    return {
      ...session,
      phoneKey: phone?.key ?? (await registerPhone(tx.db, brand.id, login.id)),
    };
  });
  if (!result) throw new Refusal('wrong_pin');
  return result;
}
