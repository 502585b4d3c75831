import {formatAmount, formatMoney} from '@stampwell/domain';
import sql from 'sql-template-tag';
import type {Context} from '../context';
import {getBrand} from '../features/brands/queries';
import {findEntry} from '../features/ledger/entryQueries';
import {enqueueJob, type Job} from '../jobs/job';

interface RequestAlert {
  brandId: string;
  billId: string;
  sessionId: string;
}

function findManagerIphones({db, clock}: Context, brandId: string) {
  return db.query<{sessionId: string; token: string}>(sql`
    SELECT d.session_id AS "sessionId", d.token
    FROM device_tokens d JOIN sessions s ON s.id = d.session_id
    WHERE d.brand_id = ${brandId} AND d.platform = 'ios' AND s.expires_at > ${clock.now()}`);
}

export const requestAlertJob: Job<RequestAlert> = {
  name: 'alert-of-waiting-bill',
  options: {
    retryLimit: 8,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 30,
  },
  concurrency: 2,
  async run(context, {brandId, billId, sessionId}) {
    const iphones = await findManagerIphones(context, brandId);
    const token = iphones.find(iphone => iphone.sessionId === sessionId)?.token;
    const bill = await findEntry(context.db, brandId, billId);
    if (!token || bill?.status !== 'pending') return;

    const brand = await getBrand(context, brandId);
    const amount = formatAmount(bill.spendDelta, brand.currencyDecimals);
    // The customer is not named, because the text appears on a locked screen.
    const result = await context.managerPush?.sendAlert(token, {
      id: billId,
      title: brand.name,
      body: `A bill of ${formatMoney(amount, brand)} is waiting for your approval.`,
    });
    if (result === 'invalid_token')
      await context.db.query(
        sql`DELETE FROM device_tokens WHERE token = ${token}`,
      );
  },
};

/** Queues one job per iPhone, so that a failure is retried for that iPhone alone. */
export async function enqueueRequestAlerts(
  tx: Context,
  brandId: string,
  billId: string,
): Promise<void> {
  if (!tx.managerPush) return;
  for (const {sessionId} of await findManagerIphones(tx, brandId))
    await enqueueJob(tx, requestAlertJob, {brandId, billId, sessionId});
}
