import {chunk, range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {SERVER_APPLICATION_NAME} from '../support/cluster';
import {createShop} from '../support/shop';
import {runPlan} from './actions';

/** Few, so that actions race for them. */
const CUSTOMERS_PER_SHOP = 5;
const CLIENT_COUNT = 8;
export const ACTIONS_PER_ROUND = 250;

/** The customers of a points brand and a stamps brand, each with their `shop`. */
export async function createCustomers(cluster) {
  const customers = [];
  for (const programType of ['points', 'stamps']) {
    const shop = {
      ...(await createShop(cluster, {programType})),
      gifts: [],
      bigBills: [],
      earnings: [],
    };
    for (let index = 0; index < CUSTOMERS_PER_SHOP; index++) {
      customers.push({...(await shop.addCustomer()), shop});
    }
  }
  return customers;
}

function terminateBackends({context}) {
  return context.db.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`);
}

async function replaceOldestServer(cluster) {
  await cluster.stopServer(cluster.servers[0], 'SIGKILL');
  await cluster.addServer();
}

/** By the index of the round's action at which each begins. */
const FAULTS = new Map([
  [60, terminateBackends],
  [130, cluster => cluster.databaseProxy.destroyConnections()],
  [200, replaceOldestServer],
]);

async function runRound(cluster, customers, plans) {
  const remainingPlans = plans.entries();
  const faults = [];
  const actions = [];

  async function runClient() {
    for (const [index, plan] of remainingPlans) {
      faults.push(FAULTS.get(index)?.(cluster));
      actions.push(await runPlan(cluster, customers, plan));
    }
  }
  await Promise.all(range(CLIENT_COUNT).map(runClient));
  await Promise.all(faults);
  return actions;
}

export async function runDrill(cluster, customers, plans) {
  const actions = [];
  for (const roundPlans of chunk(plans, ACTIONS_PER_ROUND)) {
    actions.push(...(await runRound(cluster, customers, roundPlans)));
  }
  return actions;
}
