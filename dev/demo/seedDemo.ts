import {brandInputSchema} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../server/src/context';
import {acquireLock} from '../../server/src/db/locks';
import type {Actor} from '../../server/src/features/auth/actor';
import {addManager} from '../../server/src/features/brands/managers';
import {
  listMemberships,
  recordMemberSignIn,
} from '../../server/src/features/brands/memberQueries';
import {saveBrandCode} from '../../server/src/features/brands/queries';
import {createBrand} from '../../server/src/features/brands/service';
import {
  createLogin,
  updateLogin,
} from '../../server/src/features/staff/service';
import {DEMO_BRANDS, OWNER_EMAIL} from './brands';
import {planCustomers} from './customers';
import {planEvent} from './events';
import {planCorrections, planRequests, planUpdates} from './management';
import {HISTORY_DAYS, Timeline} from './timeline';
import type {DemoBrand, DemoLogin, DemoShop} from './types';

const RANDOM_SEED = 7;

/** The returned set loses each login when the timeline switches it off. */
async function createLogins(
  context: Context,
  {brand}: Actor,
  logins: DemoLogin[],
  timeline: Timeline,
): Promise<Set<Actor>> {
  const activeStaff = new Set<Actor>();
  for (const {name, pin, leftDaysAgo} of logins) {
    const {id} = await createLogin(context, brand, {name, pin, active: true});
    const staff: Actor = {id, name, role: 'staff', brand};
    activeStaff.add(staff);
    if (leftDaysAgo) {
      timeline.addStep(timeline.getTime(leftDaysAgo, '20:00'), () => {
        activeStaff.delete(staff);
        return updateLogin(context, brand, id, {active: false});
      });
    }
  }
  return activeStaff;
}

async function openShop(tx: Context, demoBrand: DemoBrand): Promise<DemoShop> {
  const {code, faker, logins, managerEmail} = demoBrand;
  const setup = brandInputSchema.parse(demoBrand.setup);
  const timeline = new Timeline(tx.clock.now(), setup.timeZone);
  timeline.clock.set(timeline.getTime(HISTORY_DAYS, '12:00'));
  const context = {...tx, clock: timeline.clock};

  const owner = await createBrand(context, OWNER_EMAIL, setup);
  await saveBrandCode(context.db, owner.brand.id, code);
  const activeStaff = await createLogins(context, owner, logins, timeline);
  return {
    ...demoBrand,
    context,
    timeline,
    owner,
    manager: managerEmail
      ? await addManager(context, owner, managerEmail)
      : owner,
    pickStaff: () => faker.helpers.arrayElement([...activeStaff]),
  };
}

async function seedBrand(tx: Context, demoBrand: DemoBrand): Promise<Actor> {
  demoBrand.faker.seed(RANDOM_SEED);
  const shop = await openShop(tx, demoBrand);
  const launchCustomers = planCustomers(shop);
  planRequests(shop, launchCustomers);
  planCorrections(shop, launchCustomers);
  planUpdates(shop);
  for (const event of shop.events) planEvent(shop, event);
  await shop.timeline.runSteps();
  return shop.owner;
}

/** Creates the demo brands unless they exist. One transaction, so an interrupted run leaves nothing. */
export function seedDemo(context: Context, onStart: () => void): Promise<void> {
  return runInTransaction(context, async tx => {
    await acquireLock(tx.db, 'demo-seed');
    if ((await listMemberships(tx.db, OWNER_EMAIL)).length > 0) return;

    onStart();
    for (const [index, demoBrand] of DEMO_BRANDS.entries()) {
      const owner = await seedBrand(tx, demoBrand);
      // A sign-in opens the brand that was used last.
      if (index === 0)
        await recordMemberSignIn(tx.db, owner.id, tx.clock.now());
    }
    await tx.db.query(sql`ANALYZE`);
  });
}
