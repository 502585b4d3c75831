import {sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {setUpServer} from '../../support/setUpServer';
import {addDays, getDay, START_TIME} from './calendar';
import {listCommandNames, runStep} from './commands';
import {
  buildExpectedCustomer,
  buildExpectedFigures,
  buildExpectedReport,
} from './expectations';
import {startSimulation} from './simulation';
import {CUSTOMER_COUNT, generateSteps, MAX_AGE_DAYS} from './steps';

const RUN_COUNT = Number(process.env.LEDGER_MODEL_RUNS ?? 2);
const SEED = Number(process.env.LEDGER_MODEL_SEED ?? 1);
const RUN_TIMEOUT_MS = 120_000;
const STEP_DURATION_MS = 30_000;
const FIRST_DAY = addDays(getDay(START_TIME), -MAX_AGE_DAYS);

const server = setUpServer();

/** Replaces the customers that were deleted or merged. */
async function addMissingCustomers({model, owner}) {
  while (model.activeCustomers.length < CUSTOMER_COUNT) {
    const index = model.customers.length;
    model.addCustomer(
      await owner.create('/customers', {
        name: `Customer ${index}`,
        mobile: `+34${600_100_000 + index}`,
      }),
    );
  }
}

async function checkCustomer({model, owner}, customer) {
  const detail = await owner.read(`/customers/${customer.id}`);
  expect({
    ...detail,
    lastVisitTime: detail.lastVisitAt && Date.parse(detail.lastVisitAt),
    gifts: sortBy(detail.gifts, ['id']),
  }).toMatchObject(buildExpectedCustomer(model, customer));
}

async function checkSummary({model, owner}) {
  expect(await owner.read('/summary/today')).toMatchObject(
    buildExpectedFigures(model, {from: model.today, to: model.today}),
  );
}

async function checkReport({model, owner}, {from, to}) {
  expect(await owner.read(`/reports?from=${from}&to=${to}`)).toMatchObject(
    buildExpectedReport(model, {from, to}),
  );
}

async function checkState(simulation, {reportAgeDays, reportDayCount}) {
  const {model} = simulation;
  expect(await simulation.findInconsistentAccounts()).toEqual([]);
  for (const customer of model.activeCustomers)
    await checkCustomer(simulation, customer);
  await checkSummary(simulation);

  const from = addDays(model.today, -reportAgeDays);
  await checkReport(simulation, {from, to: addDays(from, reportDayCount - 1)});
  // This caches every closed day, so a missed invalidation fails the next step.
  await checkReport(simulation, {from: FIRST_DAY, to: model.today});
}

/** Returns each step's command and outcome. */
async function runSequence(programType, steps) {
  const simulation = await startSimulation(server, programType);
  const outcomes = [];
  for (const [index, step] of steps.entries()) {
    try {
      simulation.advanceClock(STEP_DURATION_MS);
      await addMissingCustomers(simulation);
      outcomes.push(`${step.commandName}: ${await runStep(simulation, step)}`);
      await checkState(simulation, step);
    } catch (cause) {
      throw new Error(
        `The step at index ${index} failed: ${JSON.stringify(step)}`,
        {cause},
      );
    }
  }
  return outcomes;
}

test.each(['points', 'stamps'])(
  'a %s brand agrees with the model after every step of a random sequence',
  async programType => {
    const outcomes = [];

    await fc.assert(
      fc.asyncProperty(generateSteps(programType), async steps => {
        outcomes.push(...(await runSequence(programType, steps)));
      }),
      // Shrinking would replay the sequence hundreds of times.
      {numRuns: RUN_COUNT, seed: SEED, endOnFailure: true},
    );

    const unexercisedCommands = listCommandNames(programType).filter(
      name => !outcomes.includes(`${name}: accepted`),
    );
    expect(unexercisedCommands).toEqual([]);
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
