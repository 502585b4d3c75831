import {
  type Brand,
  type BrandSignIn,
  Refusal,
  type StaffLogin,
} from '@stampwell/domain';
import {formatInstant} from '../../brandTime';
import {type Context, runInTransaction} from '../../context';
import {buildPage, decodeCursor, timeCursorSchema} from '../../db/pagination';
import {getLockState, lockSignIn, resetCounter} from '../auth/lockout';
import {endUserSessions} from '../auth/sessions';
import {replaceBrandCode} from '../brands/service';
import {
  findLogin,
  findLoginByPin,
  findLoginPage,
  insertLogin,
  type LoginInput,
  type LoginRow,
  saveLoginChanges,
} from './queries';

function toStaffLogin(row: LoginRow, {timeZone}: Brand): StaffLogin {
  return {
    ...row,
    lockedUntil: row.lockedUntil && formatInstant(row.lockedUntil, timeZone),
    createdAt: formatInstant(row.createdAt, timeZone),
  };
}

async function getLogin(
  context: Context,
  brand: Brand,
  id: string,
): Promise<StaffLogin> {
  const row = await findLogin(context, brand.id, id);
  if (!row) throw new Refusal('not_found');
  return toStaffLogin(row, brand);
}

async function getBrandSignIn(
  context: Context,
  brand: Brand,
): Promise<BrandSignIn> {
  const {lockedUntil, isClosed} = await getLockState(context, {
    brandId: brand.id,
    staffId: null,
  });
  return {
    brandCode: brand.code,
    lockedUntil: lockedUntil && formatInstant(lockedUntil, brand.timeZone),
    isClosed,
  };
}

export async function listLogins(
  context: Context,
  brand: Brand,
  cursor?: string,
) {
  const rows = await findLoginPage(
    context,
    brand.id,
    decodeCursor(cursor, timeCursorSchema),
  );
  const page = buildPage(
    rows,
    row => toStaffLogin(row, brand),
    row => ({time: row.createdAt, id: row.id}),
  );
  return {...page, signIn: await getBrandSignIn(context, brand)};
}

export async function createLogin(
  context: Context,
  brand: Brand,
  input: LoginInput,
): Promise<StaffLogin> {
  // After a lost response, "choose a different PIN" would lead to a second login.
  const pinHolder = await findLoginByPin(context, brand.id, input.pin);
  if (pinHolder?.name === input.name)
    throw new Refusal(
      'pin_taken',
      `${input.name} has already been added with this PIN.`,
    );
  return getLogin(context, brand, await insertLogin(context, brand.id, input));
}

export function updateLogin(
  context: Context,
  brand: Brand,
  id: string,
  changes: Partial<LoginInput>,
): Promise<StaffLogin> {
  return runInTransaction(context, async tx => {
    await lockSignIn(tx.db, brand.id);
    await saveLoginChanges(tx, brand.id, id, changes);
    const login = await getLogin(tx, brand, id);
    if (changes.pin || !login.active) await endUserSessions(tx, id);
    return login;
  });
}

export async function unlockLogin(
  context: Context,
  brand: Brand,
  id: string,
): Promise<StaffLogin> {
  await resetCounter(context.db, {brandId: brand.id, staffId: id});
  return getLogin(context, brand, id);
}

export async function reopenSignIn(
  context: Context,
  brand: Brand,
): Promise<BrandSignIn> {
  await resetCounter(context.db, {brandId: brand.id, staffId: null});
  return getBrandSignIn(context, brand);
}

/** Also reopens sign-in, because whoever was guessing no longer knows the code. */
export function changeBrandCode(
  context: Context,
  brand: Brand,
): Promise<BrandSignIn> {
  return runInTransaction(context, async tx =>
    reopenSignIn(tx, await replaceBrandCode(tx, brand.id)),
  );
}
