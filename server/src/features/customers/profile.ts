import {
  type Brand,
  type CustomerDetail,
  type CustomerInput,
  parseMobile,
  Refusal,
} from '@stampwell/domain';
import {isUndefined, omitBy} from 'es-toolkit';
import {getLocalDay} from '../../brandTime';
import {type Context, runInTransaction} from '../../context';
import {isConstraintViolation} from '../../db/errors';
import {linkTickets} from '../events/ticketQueries';
import {recordFormerMobile} from '../imports/formerMobiles';
import {incrementAccountVersion, lockAccount} from '../ledger/accounts';
import {getCustomerDetail} from './detail';
import {
  type CustomerProfile,
  findCustomerIdByMobile,
  getProfile,
  insertCustomers,
  saveProfile,
} from './queries';

/** Applies the rules that need the brand's country or day. */
function parseProfile(
  {clock}: Context,
  brand: Brand,
  profile: CustomerProfile,
): CustomerProfile {
  // A birthday without a year starts with "--", which sorts before every date.
  if (
    profile.birthday &&
    profile.birthday > getLocalDay(clock.now(), brand.timeZone)
  ) {
    throw Refusal.forField('birthday', 'The birthday cannot be in the future.');
  }
  return {...profile, mobile: parseMobile(profile.mobile, brand.country)};
}

async function buildDuplicateRefusal(
  {db}: Context,
  brand: Brand,
  typedMobile: string,
): Promise<Refusal> {
  const customerId = await findCustomerIdByMobile(
    db,
    brand.id,
    parseMobile(typedMobile, brand.country),
  );
  return new Refusal('duplicate', undefined, {customerId});
}

export async function createCustomer(
  context: Context,
  brand: Brand,
  {name, mobile, email = null, birthday = null}: CustomerInput,
): Promise<CustomerDetail> {
  const profile = parseProfile(context, brand, {
    name,
    mobile,
    email,
    birthday,
    acceptsUpdates: true,
  });
  const idsByMobile = await insertCustomers(context.db, brand, [
    {...profile, isImported: false, createdAt: context.clock.now()},
  ]);

  const id = idsByMobile.get(profile.mobile);
  if (!id) throw await buildDuplicateRefusal(context, brand, mobile);
  return getCustomerDetail(context, brand, id);
}

export async function updateCustomer(
  context: Context,
  brand: Brand,
  id: string,
  changes: Partial<CustomerProfile>,
): Promise<CustomerDetail> {
  try {
    return await runInTransaction(context, async tx => {
      await lockAccount(tx, brand, id);
      const oldProfile = await getProfile(tx.db, id);
      const profile = parseProfile(tx, brand, {
        ...oldProfile,
        ...omitBy(changes, isUndefined),
      });
      const isRenamed = profile.name !== oldProfile.name;
      // A later deletion must still find the tickets under the old name and email.
      if (isRenamed || profile.email !== oldProfile.email)
        await linkTickets(tx.db, id);
      if (profile.mobile !== oldProfile.mobile)
        await recordFormerMobile(tx.db, id);
      await saveProfile(tx.db, id, profile);
      if (isRenamed) await incrementAccountVersion(tx.db, id);
      return getCustomerDetail(tx, brand, id);
    });
  } catch (error) {
    if (
      changes.mobile &&
      isConstraintViolation(error, 'customers_unique_mobile')
    ) {
      throw await buildDuplicateRefusal(context, brand, changes.mobile);
    }
    throw error;
  }
}
