import {setTimeout as sleep} from 'node:timers/promises';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {hashContent} from '../contentHash';
import {LEASE_SECONDS} from '../delivery/outbox';
import type {WalletPass} from '../passes';
import {getPassSubject, type PassSubject} from '../subject';
import type {GoogleWallet} from '../wallets';
import {hasStatus} from './errors';
import {buildClass, RESOURCE_NAMES} from './resources';

const LEASE_POLL_INTERVAL_MS = 100;

async function isClassCurrent(
  db: Database,
  content: {id: string},
): Promise<boolean> {
  const row = await db.queryFirst(sql`
    SELECT FROM google_classes WHERE id = ${content.id} AND content_hash = ${hashContent(content)}`);
  return row !== undefined;
}

/** A lease, because a lock would hold a database connection while Google responds. */
async function acquireClassLease(db: Database, id: string): Promise<boolean> {
  const row = await db.queryFirst(sql`
    INSERT INTO google_classes AS stored (id, leased_until)
    VALUES (${id}, now() + make_interval(secs => ${LEASE_SECONDS}))
    ON CONFLICT (id) DO UPDATE SET leased_until = excluded.leased_until, content_hash = NULL
      WHERE stored.leased_until <= now()
    RETURNING id`);
  return row !== undefined;
}

async function releaseClassLease(
  db: Database,
  id: string,
  contentHash: string | null,
): Promise<void> {
  await db.query(sql`
    UPDATE google_classes SET leased_until = now(), content_hash = ${contentHash} WHERE id = ${id}`);
}

/** Returns the hash of what it wrote. */
async function writeClass(
  context: Context,
  {client, settings}: GoogleWallet,
  subject: PassSubject,
  signal: AbortSignal,
): Promise<string> {
  const name = RESOURCE_NAMES[subject.kind].class;
  const content = buildClass(context.settings, settings.issuerId, subject);
  try {
    await client.writeResource(name, 'update', content, signal);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    await client.insertResource(name, content, signal);
  }
  return hashContent(content);
}

/** Brings the pass's class up to date, and returns a subject that matches it. */
export async function syncClass(
  context: Context,
  google: GoogleWallet,
  pass: WalletPass,
  signal: AbortSignal,
): Promise<PassSubject> {
  const {db, settings} = context;
  while (true) {
    const subject = await getPassSubject(context, pass);
    const content = buildClass(settings, google.settings.issuerId, subject);
    if (await isClassCurrent(db, content)) return subject;

    if (!(await acquireClassLease(db, content.id))) {
      await sleep(LEASE_POLL_INTERVAL_MS, undefined, {signal});
      continue;
    }
    let writtenHash = null;
    try {
      // Read again under the lease, so that an older design never replaces a newer one.
      writtenHash = await writeClass(
        context,
        google,
        await getPassSubject(context, pass),
        signal,
      );
    } finally {
      await releaseClassLease(db, content.id, writtenHash);
    }
  }
}
