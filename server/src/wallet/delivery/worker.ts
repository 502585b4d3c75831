import {performance} from 'node:perf_hooks';
import {setTimeout as sleep} from 'node:timers/promises';
import type {WalletProvider} from '@stampwell/domain';
import {clamp, noop} from 'es-toolkit';
import type {Context} from '../../context';
import {ApnsError} from '../../push/apnsClient';
import {deliverApplePass} from '../apple/delivery';
import {deliverGooglePass} from '../google/delivery';
import {getWalletContext} from '../wallets';
import {
  claimDeliveries,
  completeDelivery,
  type Delivery,
  LEASE_SECONDS,
  postponeDelivery,
  type Priority,
} from './outbox';
import {markUpdatesFailed, settleUpdates} from './updateProgress';

const BATCH_SIZE = 10;
const POLL_INTERVALS_MS: Record<Priority, number> = {urgent: 250, bulk: 1000};
/** A batch's pause as a multiple of its busy time, which leaves three quarters of the process to requests. */
const PAUSE_FACTOR = 3;
/** The pause after a batch in which nothing succeeded. */
const OUTAGE_PAUSE_MS = 1000;
/** Shorter than the lease, so that an abandoned request ends before the next delivery starts. */
const DELIVERY_TIMEOUT_MS = (LEASE_SECONDS - 10) * 1000;
const MAX_RETRY_DELAY_SECONDS = 900;
/** An update counts as failed after this many attempts. The retries go on. */
const FAILED_ATTEMPT_COUNT = 8;

interface Sender {
  provider: WalletProvider;
  /** Brings the wallet up to date, and returns the ids of the updates that reached a holder's wallet. */
  deliver(delivery: Delivery, signal: AbortSignal): Promise<string[]>;
}

function listSenders(context: Context): Sender[] {
  const {apple, google} = context.wallets;
  const senders: Sender[] = [];
  if (apple) {
    senders.push({
      provider: 'apple',
      deliver: (delivery, signal) =>
        deliverApplePass(context, apple, delivery, signal),
    });
  }
  if (google) {
    senders.push({
      provider: 'google',
      deliver: (delivery, signal) =>
        deliverGooglePass(context, google, delivery, signal),
    });
  }
  return senders;
}

/** Exponential back-off, in seconds. */
function calculateRetryDelay({failureCount}: Delivery, error: unknown): number {
  const minDelay = error instanceof ApnsError ? error.minRetryDelaySeconds : 0;
  return clamp(2 ** failureCount, minDelay, MAX_RETRY_DELAY_SECONDS);
}

async function runDelivery(
  context: Context,
  sender: Sender,
  delivery: Delivery,
): Promise<void> {
  const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
  try {
    const handedUpdateIds = await sender.deliver(delivery, signal);
    await settleUpdates(context, delivery, handedUpdateIds);
    await completeDelivery(context.db, delivery);
  } catch (error) {
    if (delivery.failureCount + 1 >= FAILED_ATTEMPT_COUNT)
      await markUpdatesFailed(context.db, delivery);
    const delaySeconds = calculateRetryDelay(delivery, error);
    await postponeDelivery(context.db, delivery, delaySeconds, signal.aborted);
    throw error;
  }
}

/** Returns the pause before the next batch, in milliseconds. */
async function runBatch(
  context: Context,
  sender: Sender,
  priority: Priority,
): Promise<number> {
  const {provider} = sender;
  const utilizationAtStart = performance.eventLoopUtilization();
  const deliveries = await claimDeliveries(
    context.db,
    provider,
    priority,
    BATCH_SIZE,
  );
  if (deliveries.length === 0) return POLL_INTERVALS_MS[priority];

  const results = await Promise.allSettled(
    deliveries.map(delivery => runDelivery(context, sender, delivery)),
  );
  const errors = results.flatMap(result =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0) {
    context.logger.warn(
      {err: errors[0], provider, failureCount: errors.length},
      'Wallet deliveries failed and will be retried',
    );
  }
  if (errors.length === deliveries.length) return OUTAGE_PAUSE_MS;

  const busyMs = performance.eventLoopUtilization(utilizationAtStart).active;
  // A batch that lasted longer than this was waiting, so other work kept the process busy.
  return Math.min(busyMs * PAUSE_FACTOR, POLL_INTERVALS_MS[priority]);
}

async function runLoop(
  context: Context,
  sender: Sender,
  priority: Priority,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const pauseMs = await runBatch(context, sender, priority).catch(err => {
      context.logger.warn({err}, 'Cannot read the wallet outbox');
      return OUTAGE_PAUSE_MS;
    });
    await sleep(pauseMs, undefined, {signal}).catch(noop);
  }
}

/** Runs one loop per wallet and priority, so that neither an outage nor bulk work delays the others. */
export function startWalletWorker(requestContext: Context) {
  const context = getWalletContext(requestContext);
  const controller = new AbortController();
  const loops = listSenders(context).flatMap(sender => [
    runLoop(context, sender, 'urgent', controller.signal),
    runLoop(context, sender, 'bulk', controller.signal),
  ]);

  return {
    /** Waits for the deliveries in progress. */
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
