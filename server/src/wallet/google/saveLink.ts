import {createPrivateKey} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {Refusal} from '@stampwell/domain';
import {SignJWT} from 'jose';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {enqueueFirstDelivery} from '../delivery/outbox';
import {getPass, issuePass} from '../passes';
import type {PassSubject} from '../subject';
import type {GoogleWallet} from '../wallets';
import {buildObjectIds} from './resources';

/** A brand's first save takes three requests, and Google's 99th percentile is five seconds for each. */
const CREATION_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;
const PAYLOAD_KEYS = {card: 'loyaltyObjects', ticket: 'eventTicketObjects'};

/** The worker creates the object, so that every write to it goes through one lease. */
async function waitForObject(db: Database, passId: string): Promise<void> {
  const deadline = Date.now() + CREATION_TIMEOUT_MS;
  while (!(await getPass(db, 'google', passId)).state) {
    if (Date.now() > deadline) {
      throw new Refusal(
        'unavailable',
        'Google Wallet is not answering. Go back and show the code on the page for now, and try again in a few minutes.',
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** The link names an object that Google already has, so its length does not depend on the content. */
export async function createSaveLink(
  context: Context,
  {settings}: GoogleWallet,
  subject: PassSubject,
): Promise<string> {
  const passId = await context.db.transaction(async tx => {
    const id = await issuePass(tx, 'google', subject);
    await enqueueFirstDelivery(tx, id);
    return id;
  });
  await waitForObject(context.db, passId);

  // Google can reject the save of an existing object whose reference includes classId.
  const {id} = buildObjectIds(settings.issuerId, passId, subject);
  const token = await new SignJWT({
    typ: 'savetowallet',
    origins: [context.settings.publicUrl],
    payload: {[PAYLOAD_KEYS[subject.kind]]: [{id}]},
  })
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(settings.accountEmail)
    .setAudience('google')
    .setIssuedAt()
    .sign(createPrivateKey(settings.privateKey));
  return `${settings.saveUrl}/${token}`;
}
