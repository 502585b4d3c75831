import type {Context} from '../../context';
import type {Delivery} from '../delivery/outbox';
import {getPass, saveInstallation, savePassState} from '../passes';
import {listSubjectUpdates} from '../subject';
import type {GoogleWallet} from '../wallets';
import {syncClass} from './classes';
import {NoticeQuota} from './noticeQuota';
import {
  fetchSnapshot,
  insertObject,
  type ObjectSnapshot,
  type ObjectSync,
  updateObject,
} from './objectSync';
import {buildObjectContent, buildObjectIds, RESOURCE_NAMES} from './resources';

interface GoogleState {
  snapshot: ObjectSnapshot;
  noticeTimes: number[];
}

/** Returns the ids of the updates that the object was given, or none if no phone holds it. */
export async function deliverGooglePass(
  context: Context,
  google: GoogleWallet,
  {passId, priority, wasInterrupted}: Delivery,
  signal: AbortSignal,
): Promise<string[]> {
  const {db, clock, logger, settings} = context;
  const pass = await getPass<GoogleState>(db, 'google', passId);
  const subject = await syncClass(context, google, pass, signal);
  const updates = listSubjectUpdates(subject);
  const sync: ObjectSync = {
    client: google.client,
    quota: new NoticeQuota(pass.state?.noticeTimes ?? [], clock.now(), logger),
    signal,
    name: RESOURCE_NAMES[subject.kind].object,
    content: {
      ...buildObjectContent(settings, subject),
      ...buildObjectIds(google.settings.issuerId, passId, subject),
    },
    messages: updates.map(({id, text}) => ({
      id,
      header: subject.brand.name,
      body: text,
      messageType: 'TEXT',
    })),
  };

  // Google accepts a message twice, so an attempt with an unknown outcome is read back first.
  const previous = wasInterrupted
    ? await fetchSnapshot(sync)
    : pass.state?.snapshot;
  // An urgent delivery always writes, because the response says whether a phone holds the object.
  const snapshot = previous
    ? await updateObject(sync, previous, priority === 'urgent')
    : await insertObject(sync);

  const state: GoogleState = {snapshot, noticeTimes: sync.quota.noticeTimes};
  await savePassState(db, passId, state);
  await saveInstallation(db, passId, snapshot.hasUsers);
  return snapshot.hasUsers ? updates.map(update => update.id) : [];
}
