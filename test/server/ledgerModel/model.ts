import {addDays, getDay, getNoon, START_TIME} from './calendar';

const UNDO_WINDOW_MS = 2 * 60 * 1000;

/**
 * The programme's rules on mutable objects: a correction edits the sale, where the server appends
 * an entry. Amounts are cents. A method that refuses returns the refusal code and changes nothing.
 */
export class LedgerModel {
  now = START_TIME;
  customers = [];
  /** Bills and stamps. */
  sales = [];
  gifts = [];
  handOvers = [];
  /** Balance adjustments and given gifts. */
  adjustments = [];
  updates = [];
  /** Signed balance changes, each with its day and its line of the statement. */
  balanceChanges = [];
  undos = [];

  constructor(settings) {
    this.settings = {...settings};
  }

  get today() {
    return getDay(this.now);
  }

  get activeCustomers() {
    return this.customers.filter(customer => !customer.isDeleted);
  }

  isGiftAvailable({state, expiresOn}) {
    return state === 'available' && (expiresOn ?? this.today) >= this.today;
  }

  addCustomer({id, name}) {
    this.customers.push({id, name, joinedOn: this.today, balance: 0});
  }

  /** `sale` has an `amount` for a bill, or a `stampCount`. */
  recordSale(sale) {
    const {rateHundredths, threshold} = this.settings;
    const recorded = this.addSale({...sale, rateHundredths, time: this.now});
    if (recorded.amount < threshold) this.creditSale(recorded);
  }

  recordMissedBill({day, ...bill}) {
    const time = day === this.today ? this.now : getNoon(day);
    const {rateHundredths} = this.settings;
    this.creditSale(this.addSale({...bill, rateHundredths, time}));
  }

  decideBill(bill, decision) {
    if (bill.state !== 'pending') return 'already_decided';
    bill.isReviewed = true;
    if (decision === 'approve') this.creditSale(bill);
    else bill.state = 'declined';
  }

  /** Without `refund`, reverses all that is left. */
  reverseSale(sale, actor, refund?) {
    const isStaff = actor.role === 'staff';
    const isUndoable =
      !sale.isReviewed && this.now - sale.time < UNDO_WINDOW_MS;
    if (isStaff && sale.actor !== actor) return 'forbidden';
    if (sale.state === 'declined') return 'not_reversible';
    if (sale.state === 'reversed') return 'already_reversed';
    if (isStaff && !isUndoable) return 'forbidden';
    if (refund && sale.state === 'pending') return 'invalid_input';
    if (sale.customer.isDeleted) return 'not_found';
    if (sale.state === 'pending') return this.decideBill(sale, 'decline');
    if (refund > sale.amount) return 'invalid_input';

    const amount = refund ? sale.amount - refund : 0;
    const remainder = {...sale, amount, stampCount: 0};
    const debit =
      this.calculateEarning(sale) - this.calculateEarning(remainder);
    if (!this.coverDebit(sale.customer, debit)) return 'already_used';

    sale.amount = amount;
    sale.isReviewed = true;
    if (amount === 0) sale.state = 'reversed';
    this.undos.push({actor, day: sale.day});
    this.postChange(sale.customer, -debit, 'corrected', sale.day);
  }

  moveBill(bill, {id, customer, actor}) {
    if (bill.state === 'pending') return 'not_reversible';
    if (bill.customer === customer) return 'invalid_input';

    const {amount, rateHundredths, time} = bill;
    const refusal = this.reverseSale(bill, actor);
    if (refusal) return refusal;
    this.creditSale(
      this.addSale({id, customer, actor, amount, rateHundredths, time}),
    );
  }

  redeemGift(gift, actor) {
    if (gift.state === 'redeemed')
      return gift.customer.isDeleted ? 'not_found' : undefined;
    if (!this.isGiftAvailable(gift)) return 'gift_unavailable';

    gift.state = 'redeemed';
    this.handOvers.push({
      gift,
      customer: gift.customer,
      actor,
      day: this.today,
    });
    this.postChange(gift.customer, -gift.pointCost, 'used');
  }

  redeemReward(customer, {title, cost}, actor) {
    if (customer.balance < cost) return 'insufficient_balance';
    this.redeemGift(this.addGift(customer, {title, pointCost: cost}), actor);
  }

  reverseHandOver(handOver, actor) {
    const {gift, day} = handOver;
    if (handOver.isReversed) return 'already_reversed';
    if (gift.customer.isDeleted) return 'not_found';

    handOver.isReversed = true;
    gift.state = gift.pointCost > 0 ? 'withdrawn' : 'available';
    if (!this.isGiftAvailable(gift)) gift.expiresOn = this.calculateExpiryDay();
    this.undos.push({actor, day});
    this.postChange(gift.customer, gift.pointCost, 'corrected', day);
  }

  adjustBalance(id, customer, delta) {
    if (customer.balance + delta < 0) return 'insufficient_balance';
    this.adjustments.push({id, customer, delta, day: this.today});
    this.postChange(customer, delta, 'corrected');
  }

  giveGift(id, customer, title) {
    const gift = this.addGift(customer, {title});
    this.adjustments.push({id, customer, gift, delta: 0, day: this.today});
    this.exchangeFullCards(customer);
  }

  reverseAdjustment(adjustment, actor) {
    const {customer, gift, delta, day} = adjustment;
    if (adjustment.isReversed) return 'already_reversed';
    if (customer.isDeleted) return 'not_found';
    if (gift?.state === 'redeemed') return 'already_used';
    if (!this.coverDebit(customer, delta)) return 'already_used';

    adjustment.isReversed = true;
    if (gift) gift.state = 'withdrawn';
    this.undos.push({actor, day});
    this.postChange(customer, -delta, 'corrected', day);
  }

  mergeCustomers(customer, duplicate) {
    if (customer === duplicate) return 'invalid_input';

    for (const item of [
      ...this.sales,
      ...this.gifts,
      ...this.handOvers,
      ...this.adjustments,
    ]) {
      if (item.customer === duplicate) item.customer = customer;
    }
    for (const {recipients} of this.updates) {
      if (recipients.has(duplicate)) recipients.add(customer);
    }
    customer.joinedOn = [customer.joinedOn, duplicate.joinedOn].sort()[0];
    customer.balance += duplicate.balance;
    duplicate.isDeleted = true;
    this.exchangeFullCards(customer);
  }

  deleteCustomer(customer) {
    for (const item of [...this.sales, ...this.gifts]) {
      if (item.customer !== customer) continue;
      if (item.state === 'pending') item.state = 'declined';
      if (item.state === 'available') item.state = 'expired';
    }
    this.postChange(customer, -customer.balance, 'corrected');
    customer.isDeleted = true;
  }

  sendUpdate(id) {
    if (this.updates.at(-3)?.day === this.today) return 'update_limit';
    const recipients = new Set(this.activeCustomers);
    this.updates.push({id, time: this.now, day: this.today, recipients});
  }

  /** Follows every entry, so a lower stampsForGift applies at the customer's next one. */
  exchangeFullCards(customer) {
    const {programType, stampsForGift, giftTitle} = this.settings;
    while (programType === 'stamps' && customer.balance >= stampsForGift) {
      this.addGift(customer, {title: giftTitle, stampCost: stampsForGift});
      this.changeBalance(customer, -stampsForGift, 'used', this.today);
    }
  }

  private addSale({amount = 0, stampCount = 0, ...details}) {
    const day = getDay(details.time);
    const sale = {
      ...details,
      day,
      amount,
      originalAmount: amount,
      stampCount,
      state: 'pending',
    };
    this.sales.push(sale);
    return sale;
  }

  private creditSale(sale) {
    sale.state = 'counted';
    this.postChange(
      sale.customer,
      this.calculateEarning(sale),
      'earned',
      sale.day,
    );
  }

  private calculateEarning({amount, stampCount, rateHundredths}) {
    if (this.settings.programType === 'stamps')
      return amount > 0 ? 1 : stampCount;
    return Math.floor((amount * rateHundredths) / (100 * 100));
  }

  private calculateExpiryDay() {
    const {giftLifetimeDays} = this.settings;
    return giftLifetimeDays && addDays(this.today, giftLifetimeDays);
  }

  private addGift(customer, details) {
    const expiresOn = this.calculateExpiryDay();
    const gift = {
      customer,
      day: this.today,
      expiresOn,
      state: 'available',
      pointCost: 0,
      ...details,
    };
    this.gifts.push(gift);
    return gift;
  }

  /** Turns the newest earned gifts back into stamps as needed. False if the debit cannot be covered. */
  private coverDebit(customer, debit) {
    const earnedGifts = this.gifts.filter(
      gift =>
        gift.customer === customer &&
        gift.stampCost &&
        !['withdrawn', 'redeemed'].includes(gift.state),
    );
    const requiredGifts = [];
    let shortfall = debit - customer.balance;
    while (shortfall > 0) {
      const gift = earnedGifts.pop();
      if (!gift) return false;
      requiredGifts.push(gift);
      shortfall -= gift.stampCost;
    }
    for (const gift of requiredGifts) {
      gift.state = 'withdrawn';
      this.changeBalance(customer, gift.stampCost, 'corrected', gift.day);
    }
    return true;
  }

  private changeBalance(customer, delta, line, day) {
    customer.balance += delta;
    this.balanceChanges.push({delta, line, day});
  }

  private postChange(customer, delta, line, day = this.today) {
    this.changeBalance(customer, delta, line, day);
    this.exchangeFullCards(customer);
  }
}
