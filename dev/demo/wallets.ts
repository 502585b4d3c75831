import {compact} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Database} from '../../server/src/db/database';
import type {WalletStandIns} from '../wallets/standIns';
import type {DemoDescription} from './describeDemo';

/** The stand-ins start empty, so the passes of an earlier run are in no wallet. */
export async function deleteEarlierPasses(db: Database): Promise<void> {
  await db.query(sql`
    UPDATE update_progress p SET web_only_count = web_only_count + (
      SELECT count(*) FROM pending_update_cards WHERE update_id = p.update_id)`);
  await db.query(sql`
    TRUNCATE wallet_passes, wallet_outbox, apple_registrations, google_classes, pending_update_cards`);
}

/** Adds each brand's featured cards and first ticket to both wallets, as their holders would. */
export async function addDemoPasses(
  wallets: WalletStandIns,
  demos: DemoDescription[],
): Promise<void> {
  const iphone = wallets.createIphone();
  const pageUrls = demos.flatMap(({customers, nextEvent}) => [
    ...customers.map(customer => customer.cardUrl),
    nextEvent?.tickets[0]?.url,
  ]);
  await Promise.all(
    compact(pageUrls).flatMap(url => [
      iphone.addPass(url),
      wallets.google.savePass(url),
    ]),
  );
}
