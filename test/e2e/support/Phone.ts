import {expect, type Page} from '@playwright/test';
import {STAFF_PIN, takeEmailCode} from '../../support/shop';
import {clearCamera, installFakeCamera, showToCamera} from './fakeCamera';
import {waitForLiveConnection} from './network';
import {routeWebExport} from './webExport';

const LONG_TIMER_MS = 1000;

/** Drives the app as its user does. Its locators match only the screen in front. */
export class Phone {
  page: Page;
  server;
  /** What the app asked of the phone, such as "haptics:success". */
  deviceCalls = [];

  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  async launchApp() {
    const {page} = this;
    await page.context().grantPermissions(['camera']);
    await installFakeCamera(page);
    await page.exposeFunction('recordDeviceCall', call =>
      this.deviceCalls.push(call),
    );
    await page.addInitScript(() =>
      window.addEventListener('devicecall', event =>
        window.recordDeviceCall(event.detail),
      ),
    );
    await page.goto(`${this.server.url}/index.html`);
  }

  async setOffline(isOffline) {
    await routeWebExport(this.page, isOffline);
    await this.page.context().setOffline(isOffline);
  }

  /** Drops the long timers that start from now on, so that a test which needs a toast cannot miss it. */
  async disableToastTimeout() {
    await this.page.evaluate(longTimerMs => {
      const {setTimeout} = window;
      window.setTimeout = (callback, delayMs, ...args) =>
        delayMs >= longTimerMs ? 0 : setTimeout(callback, delayMs, ...args);
    }, LONG_TIMER_MS);
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getHeading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** A tab of the tab bar, whatever its badge, or an option of a segmented control. */
  getTab(name) {
    return this.page.getByRole('tab', {
      name: new RegExp(`^${name}(, \\d+ waiting)?$`),
    });
  }

  getText(text) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getTab(name).click();
  }

  async submitPin(brandCode, pin) {
    await this.page.getByRole('tab', {name: 'Staff'}).click();
    await this.getField('Brand code').fill(brandCode);
    await this.getField('PIN').fill(pin);
    await this.pressButton('Open the counter');
  }

  async signInStaff(shop, pin = STAFF_PIN) {
    await Promise.all([
      waitForLiveConnection(this.page),
      this.submitPin(shop.brand.code, pin),
    ]);
    await expect(this.getButton('Scan card')).toBeVisible();
  }

  async submitEmailAndCode(email) {
    await this.page.getByRole('tab', {name: 'Email'}).click();
    await this.getField('Email address').fill(email);
    await this.pressButton('Send me a code');
    await this.getField('Six-digit code').fill(
      await takeEmailCode(this.server, email),
    );
    await this.pressButton('Sign in');
  }

  /** Signs in with the emailed code, as for `shop.ownerEmail`. */
  async signInMember(email) {
    await Promise.all([
      waitForLiveConnection(this.page),
      this.submitEmailAndCode(email),
    ]);
    await expect(this.getField('Six-digit code')).toBeHidden();
  }

  /** From the Counter, opens `customer` by showing their card's QR to the camera. */
  async scanCard(customer) {
    await showToCamera(this.page, customer.cardNumber);
    await this.pressButton('Scan card');
    await expect(this.getHeading(customer.name)).toBeVisible();
    await clearCamera(this.page);
  }

  /** From the customer at the counter, opens the keypad and types `amount`. */
  async typeBill(amount) {
    await this.pressButton('Record bill');
    for (const key of amount) {
      await this.pressButton(key === '.' ? 'Decimal point' : key);
    }
  }

  async recordBill(amount) {
    await this.typeBill(amount);
    await this.pressButton(/^Record /);
  }

  /** Holds a gift or reward until the haptic feedback says that the hold is complete. */
  async holdGift(title) {
    await this.page
      .getByRole('button', {name: `Hand over ${title}`})
      .first()
      .hover();
    const callCount = this.deviceCalls.length;
    await this.page.mouse.down();
    await expect
      .poll(() => this.deviceCalls.slice(callCount))
      .toContain('haptics:selection');
    await this.page.mouse.up();
  }
}
