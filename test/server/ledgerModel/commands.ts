import {addDays} from './calendar';
import {formatHundredths} from './expectations';
import {toBrandSetup} from './simulation';

const reason = 'Entered by mistake';

/** Counts from the end, so that small indexes select recent items. */
function pickItem(items, index) {
  return items.at(-1 - (index % items.length));
}

/** Most steps pick an item that the command should accept. The others pick any item. */
function pickTarget(items, {itemIndex, needsValidTarget}, isValid) {
  const validItems = items.filter(
    item => !item.customer.isDeleted && isValid(item),
  );
  return pickItem(needsValidTarget ? validItems : items, itemIndex);
}

function isCounted(sale) {
  return sale.state === 'counted';
}

function listBills(model) {
  return model.sales.filter(sale => sale.originalAmount > 0);
}

/** Checks that the server and the model both accepted, or both refused with the same code. */
function compareOutcomes(response, expectedRefusal) {
  expect(response.body.error).toBe(expectedRefusal);
  return expectedRefusal ?? 'accepted';
}

async function reverseSale({model}, client, sale, refund?) {
  if (!sale) return 'skipped';
  const amount = refund && formatHundredths(refund);
  const response = await client.post(`/transactions/${sale.id}/reverse`, {
    reason,
    amount,
  });
  return compareOutcomes(
    response,
    model.reverseSale(sale, client.actor, refund),
  );
}

async function recordSale({model}, {customer, till}, path, body, sale) {
  const response = await till.post(path, {...body, customerId: customer.id});
  const id = response.body.transaction?.id;
  return compareOutcomes(
    response,
    model.recordSale({...sale, id, customer, actor: till.actor}),
  );
}

function recordBill(simulation, input, amount) {
  return recordSale(
    simulation,
    input,
    '/bills',
    {amount: formatHundredths(amount)},
    {amount},
  );
}

/** Each command acts on the server and on the model, and returns its outcome. */
const commands = {
  recordBill: (simulation, input) =>
    recordBill(simulation, input, input.amount),
  recordBigBill: (simulation, input) =>
    recordBill(
      simulation,
      input,
      simulation.model.settings.threshold + input.amount - 1,
    ),
  addStamps(simulation, input) {
    const count = 1 + (input.amount % simulation.model.settings.stampsForGift);
    return recordSale(
      simulation,
      input,
      '/stamps',
      {count},
      {stampCount: count},
    );
  },
  async decideBill({model, owner}, {decision, ...input}) {
    const bill = pickTarget(
      model.sales,
      input,
      ({state}) => state === 'pending',
    );
    if (!bill) return 'skipped';
    const response = await owner.post(`/requests/${bill.id}/decide`, {
      decision,
    });
    return compareOutcomes(response, model.decideBill(bill, decision));
  },
  async redeemGift({model, findGiftId}, {till, ...input}) {
    const gift = pickTarget(model.gifts, input, item =>
      model.isGiftAvailable(item),
    );
    if (!gift) return 'skipped';
    const response = await till.post(`/gifts/${await findGiftId(gift)}/redeem`);
    return compareOutcomes(response, model.redeemGift(gift, till.actor));
  },
  async redeemReward({model, rewards}, {customer, till, itemIndex}) {
    const reward = pickItem(rewards, itemIndex);
    const response = await till.post(`/rewards/${reward.id}/redeem`, {
      customerId: customer.id,
    });
    return compareOutcomes(
      response,
      model.redeemReward(customer, reward, till.actor),
    );
  },
  undoSale(simulation, {till, needsValidTarget}) {
    const sale = simulation.model.sales.findLast(
      ({actor}) => actor.role === 'staff',
    );
    const author = simulation.tills.find(({actor}) => actor === sale?.actor);
    return reverseSale(simulation, needsValidTarget ? author : till, sale);
  },
  reverseSale: (simulation, input) =>
    reverseSale(
      simulation,
      simulation.owner,
      pickTarget(simulation.model.sales, input, isCounted),
    ),
  refundBill(simulation, {amount, ...input}) {
    const bill = pickTarget(listBills(simulation.model), input, isCounted);
    return reverseSale(
      simulation,
      simulation.owner,
      bill,
      Math.ceil(amount / 3),
    );
  },
  async moveBill({model, owner}, {customer, ...input}) {
    const bill = pickTarget(listBills(model), input, isCounted);
    if (!bill) return 'skipped';
    const response = await owner.post(`/transactions/${bill.id}/move`, {
      customerId: customer.id,
      reason,
    });
    const id = response.body.transaction?.id;
    return compareOutcomes(
      response,
      model.moveBill(bill, {id, customer, actor: owner.actor}),
    );
  },
  async reverseHandOver({model, owner, findHandOverId}, input) {
    const handOver = pickTarget(
      model.handOvers,
      input,
      item => !item.isReversed,
    );
    if (!handOver) return 'skipped';
    const id = await findHandOverId(handOver);
    const response = await owner.post(`/transactions/${id}/reverse`, {reason});
    return compareOutcomes(
      response,
      model.reverseHandOver(handOver, owner.actor),
    );
  },
  async adjustBalance({model, owner}, {customer, stampDelta}) {
    const delta =
      stampDelta * (model.settings.programType === 'points' ? 30 : 1);
    const response = await owner.post(`/customers/${customer.id}/adjustments`, {
      delta,
      reason,
    });
    const id = response.body.transaction?.id;
    return compareOutcomes(response, model.adjustBalance(id, customer, delta));
  },
  async reverseAdjustment({model, owner}, input) {
    const adjustment = pickTarget(
      model.adjustments,
      input,
      item => !item.isReversed,
    );
    if (!adjustment) return 'skipped';
    const response = await owner.post(
      `/transactions/${adjustment.id}/reverse`,
      {reason},
    );
    return compareOutcomes(
      response,
      model.reverseAdjustment(adjustment, owner.actor),
    );
  },
  async recordMissedBill({model, owner}, {customer, amount, ageDays}) {
    const day = addDays(model.today, -ageDays);
    const body = {amount: formatHundredths(amount), day, reason};
    const response = await owner.post(
      `/customers/${customer.id}/missed-bills`,
      body,
    );
    const id = response.body.transaction?.id;
    return compareOutcomes(
      response,
      model.recordMissedBill({id, customer, actor: owner.actor, amount, day}),
    );
  },
  async giveGift({model, owner}, {customer}) {
    const body = {title: 'Birthday cake', reason};
    const response = await owner.post(`/customers/${customer.id}/gifts`, body);
    const id = response.body.transaction?.id;
    return compareOutcomes(response, model.giveGift(id, customer, body.title));
  },
  async replaceCard({model, owner}, {customer}) {
    const response = await owner.post(
      `/customers/${customer.id}/replace-card`,
      {reason},
    );
    return compareOutcomes(response, model.exchangeFullCards(customer));
  },
  async mergeCustomers({model, owner}, {customer, itemIndex}) {
    const duplicate = pickItem(model.activeCustomers, itemIndex);
    const body = {duplicateId: duplicate.id, reason};
    const response = await owner.post(`/customers/${customer.id}/merge`, body);
    return compareOutcomes(response, model.mergeCustomers(customer, duplicate));
  },
  async deleteCustomer({model, owner}, {customer}) {
    const response = await owner.delete(`/customers/${customer.id}`);
    return compareOutcomes(response, model.deleteCustomer(customer));
  },
  async sendUpdate({model, owner}) {
    const response = await owner.post('/updates', {text: 'Hi', segment: 'all'});
    return compareOutcomes(response, model.sendUpdate(response.body.id));
  },
  async changeSettings(simulation, {settings}) {
    const {model, shop} = simulation;
    Object.assign(model.settings, settings);
    const brand = await shop.changeSetup(toBrandSetup(model.settings));
    simulation.rewards = brand.rewards;
    return 'accepted';
  },
  async passTime(simulation, {durationMs}) {
    const {shop, owner, tills} = simulation;
    simulation.advanceClock(durationMs);
    // Sessions expire.
    [simulation.owner, ...simulation.tills] = await Promise.all(
      [owner, ...tills].map(({actor}) => shop.signIn(actor)),
    );
    return 'accepted';
  },
};

export function listCommandNames(programType) {
  const excludedName = programType === 'points' ? 'addStamps' : 'redeemReward';
  return Object.keys(commands).filter(name => name !== excludedName);
}

export function runStep(simulation, step) {
  return commands[step.commandName](simulation, {
    ...step,
    customer: pickItem(simulation.model.activeCustomers, step.customerIndex),
    till: pickItem(simulation.tills, step.tillIndex),
  });
}
