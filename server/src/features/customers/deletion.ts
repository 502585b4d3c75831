import type {Brand} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import {eraseActionResults} from '../actions/actionKeys';
import {voidCards} from '../cards/queries';
import {eraseCustomerTickets} from '../events/tickets';
import {eraseFormerMobiles} from '../imports/formerMobiles';
import {eraseImportRows} from '../imports/rowQueries';
import {incrementAccountVersion, lockAccount} from '../ledger/accounts';
import {recordWriteOff} from '../reports/statement';
import {findCustomerPendingBills} from '../requests/queries';
import {declineBill} from '../requests/service';
import {ERASED_NAME} from './queries';

/** Erases a locked customer's own row and saved results, and voids their card. */
export async function eraseIdentity(
  {db, clock}: Context,
  customerId: string,
): Promise<void> {
  const now = clock.now();
  await voidCards(db, customerId, now);
  await incrementAccountVersion(db, customerId);
  await eraseActionResults(db, [customerId]);
  await eraseFormerMobiles(db, customerId);
  await db.query(sql`
    UPDATE customers SET name = ${ERASED_NAME}, search_name = '', mobile = NULL, email = NULL,
      birthday = NULL, accepts_updates = false, deleted_at = ${now}
    WHERE id = ${customerId}`);
}

/** Erases the person everywhere. The amounts stay, so past figures do not change. */
export function deleteCustomer(
  context: Context,
  brand: Brand,
  id: string,
  {isSelfService = false} = {},
): Promise<void> {
  return runInTransaction(context, async tx => {
    const {balance} = await lockAccount(tx, brand, id);
    // Before any lock that other requests need, because it can wait for an import.
    await eraseImportRows(tx.db, id);
    await recordWriteOff(tx, brand, balance);

    // Reasons and the titles of given gifts are free text, which can name the person.
    await tx.db.query(sql`
      UPDATE transactions SET reason = NULL, decline_reason = NULL
      WHERE customer_id = ${id} AND num_nonnulls(reason, decline_reason) > 0`);
    await tx.db.query(
      sql`UPDATE gifts SET title = 'Gift' WHERE customer_id = ${id} AND origin = 'given'`,
    );

    await tx.db.query(
      sql`UPDATE gifts SET state = 'expired' WHERE customer_id = ${id} AND state = 'available'`,
    );
    for (const bill of await findCustomerPendingBills(tx.db, id)) {
      await declineBill(tx, bill, 'The customer was deleted');
    }
    await eraseCustomerTickets(tx, brand, id, isSelfService);
    await eraseIdentity(tx, id);
  });
}
