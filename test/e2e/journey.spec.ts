import {addDays, format} from 'date-fns';
import {takeMail} from '../support/shop';
import {startTestServer} from '../support/testServer';
import {readQrCode} from './support/barcodes';
import {showToCamera} from './support/fakeCamera';
import {test as base, expect} from './support/fixtures';
import {Phone} from './support/Phone';
import {serveWebExport} from './support/webExport';
import {
  fillFields,
  followLink,
  pressButton,
  submitEmailAndCode,
} from './support/website';

const OWNER_EMAIL = 'owner@marigold.example';
const PIN = '481516';

const test = base.extend({
  async emptyServer({}, provide) {
    const server = await startTestServer({
      environment: {SIGNUP_ALLOW: OWNER_EMAIL},
      middleware: [serveWebExport],
    });
    await provide(server);
    await server.stop();
  },

  /** Opens a page that shares no cookies or storage with the others. */
  async openDevice({browser}, provide) {
    const pages = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

test('from an empty database to a stamped card and a checked-in guest', async ({
  emptyServer: server,
  page: ownerPage,
  openDevice,
}) => {
  test.slow();
  const ownerPhone = new Phone(await openDevice(), server);
  const counterPhone = new Phone(await openDevice(), server);
  const customerPage = await openDevice();

  const brandCode =
    await test.step('the owner signs up and makes a brand', async () => {
      await ownerPage.goto(server.url);
      await followLink(ownerPage, 'Set up your brand');
      await submitEmailAndCode(ownerPage, server, OWNER_EMAIL);
      await fillFields(ownerPage, {'Brand name': 'Marigold Coffee'});
      await pressButton(ownerPage, 'Create my card');
      return ownerPage.getByText(/^[A-Z0-9]{6}$/).innerText();
    });

  await test.step('the owner adds a staff login in the app', async () => {
    await ownerPhone.launchApp();
    await ownerPhone.signInMember(OWNER_EMAIL);
    await ownerPhone.openTab('Staff');
    await ownerPhone.getButton('Add a login').first().click();
    await ownerPhone.getField('Name').fill('Sam');
    await ownerPhone.getField('PIN').fill(PIN);
    await ownerPhone.pressButton('Add login');
    await expect(ownerPhone.getText('Give these to Sam')).toBeVisible();
  });

  await test.step('a customer joins from the QR on the counter’s screen', async () => {
    await counterPhone.launchApp();
    await counterPhone.submitPin(brandCode, PIN);
    await counterPhone.pressButton('Join QR');
    await expect.poll(() => readQrCode(counterPhone.page)).toBeTruthy();
    await customerPage.goto(await readQrCode(counterPhone.page));
    await counterPhone.pressButton('Done');

    await fillFields(customerPage, {
      Name: 'Ana Ruiz',
      'Mobile number': '(202) 555-0143',
      Email: 'ana@example.com',
    });
    await pressButton(customerPage, 'Join and get my card');
    await expect(customerPage.getByText('0 of 8 stamps')).toBeVisible();
  });

  await test.step('staff scan the card and add a stamp, which the card shows', async () => {
    await counterPhone.scanCard({
      name: 'Ana Ruiz',
      cardNumber: await readQrCode(customerPage),
    });
    await counterPhone.pressButton('Add 1 stamp');

    await expect(customerPage.getByText('1 of 8 stamps')).toBeVisible();
  });

  await test.step('the owner creates an event, and the customer registers', async () => {
    await followLink(ownerPage, 'Events');
    await followLink(ownerPage, 'New event');
    await fillFields(ownerPage, {
      Title: 'Winter tasting',
      Start: format(addDays(server.clock.now(), 2), "yyyy-MM-dd'T19:00'"),
    });
    await pressButton(ownerPage, 'Create event');
    await expect(ownerPage.getByText('open for registration')).toBeVisible();

    await customerPage.reload();
    await followLink(customerPage, 'Winter tasting');
    await pressButton(customerPage, 'Register');
    await expect(customerPage.getByText('Ticket for Ana Ruiz')).toBeVisible();
    expect((await takeMail(server, 'ana@example.com')).text).toContain(
      customerPage.url(),
    );
  });

  await test.step('staff check the guest in', async () => {
    await counterPhone.page.reload();
    await counterPhone.pressButton('Scan ticket');
    await showToCamera(counterPhone.page, await readQrCode(customerPage));
    await expect(counterPhone.getText('Checked in')).toBeVisible();

    await ownerPage.reload();
    await expect(
      ownerPage.getByRole('listitem').filter({hasText: 'Ana Ruiz'}),
    ).toContainText('Arrived');
  });
});
