import type {Context} from '../../context';
import type {Delivery} from '../delivery/outbox';
import {waitForSlot} from '../delivery/throttle';
import {listSubjectUpdates} from '../subject';
import type {AppleWallet} from '../wallets';
import {refreshPassVersion} from './passVersion';
import {
  listRegistrations,
  markPushed,
  type StoredRegistration,
  unregisterDevice,
} from './registrations';

/** Tells a device to fetch its changed passes. Returns whether the device still holds this one. */
async function notifyDevice(
  {db}: Context,
  {apns, settings}: AppleWallet,
  registration: StoredRegistration,
): Promise<boolean> {
  const {passId, deviceId, pushToken, updateTag, pushedTag} = registration;
  if (pushedTag === updateTag) return true;

  const headers = {
    'apns-topic': settings.passTypeId,
    'apns-push-type': settings.pushType,
  };
  if ((await apns.sendPush(pushToken, headers, {})) === 'invalid_token') {
    await unregisterDevice(db, passId, deviceId, pushToken);
    return false;
  }
  await markPushed(db, registration);
  return true;
}

/** Returns the ids of the updates on the pass, or none if no device holds it. */
export async function deliverApplePass(
  context: Context,
  apple: AppleWallet,
  {passId, priority}: Delivery,
  signal: AbortSignal,
): Promise<string[]> {
  // Each push returns as a request for a signed pass, so bulk pushes must not outrun the signer.
  if (priority === 'bulk')
    await waitForSlot(
      context.db,
      'apple-bulk',
      apple.settings.bulkPassesPerSecond,
      signal,
    );

  const {subject} = await refreshPassVersion(context, passId);
  const registrations = await listRegistrations(context.db, passId);
  const results = await Promise.all(
    registrations.map(registration =>
      notifyDevice(context, apple, registration),
    ),
  );
  return results.includes(true)
    ? listSubjectUpdates(subject).map(update => update.id)
    : [];
}
