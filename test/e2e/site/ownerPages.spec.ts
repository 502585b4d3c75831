import {addDays} from 'date-fns';
import {generateEmail} from '../../support/shop';
import {readQrCode} from '../support/barcodes';
import {expect, test} from '../support/fixtures';
import {
  checkPage,
  fillFields,
  followLink,
  pressButton,
  signInToWebsite,
} from '../support/website';

test('the landing page fits and is accessible', async ({page, server}) => {
  await page.goto(server.url);
  await checkPage(page, 'landing');
});

test('the error page fits and is accessible', async ({page, server}) => {
  await page.goto(`${server.url}/card/unknown`);
  await checkPage(page, 'not-found');
});

test('the sign-in pages fit and are accessible', async ({page, server}) => {
  await page.goto(`${server.url}/sign-in`);
  await checkPage(page, 'sign-in');

  await fillFields(page, {Email: generateEmail()});
  await pressButton(page, 'Send code');
  await fillFields(page, {Code: '12'});
  await pressButton(page, 'Sign in');
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
    'The code has 6 digits.',
  );
  await checkPage(page, 'code');
});

test('the first set-up fits and is accessible', async ({page, server}) => {
  await signInToWebsite(page, server, generateEmail());
  await checkPage(page, 'new-brand');
});

test.describe('a signed-in owner', () => {
  test.beforeEach(({page, server, shop}) =>
    signInToWebsite(page, server, shop.ownerEmail),
  );

  for (const link of [
    'Overview',
    'Set-up',
    'Poster',
    'Events',
    'Managers',
    'Brands',
  ]) {
    test(`the ${link} page fits and is accessible`, async ({page, shop}) => {
      await shop.addManager();
      await followLink(page, link);
      await checkPage(page, link.toLowerCase());
    });
  }

  test('the event pages fit and are accessible', async ({
    page,
    server,
    shop,
  }) => {
    const event = await shop.addEvent({
      startsAt: addDays(server.clock.now(), 7),
      place: 'The roastery',
      capacity: 40,
    });
    await shop.addGuest(event, {email: 'mei@example.com'});
    const {code} = await shop.addGuest(event, {guestName: 'Leo Marsh'});
    await shop.staff.post('/tickets/scan', {code}).expect(200);

    await followLink(page, 'Events');
    await checkPage(page, 'event-list');
    await followLink(page, event.title);
    await checkPage(page, 'event');
    await followLink(page, 'Edit');
    await checkPage(page, 'event-form');
    await followLink(page, 'Go back');
    await followLink(page, 'Cancel event');
    await checkPage(page, 'event-cancel');
  });

  test('the printed poster holds the join QR', async ({page, shop}) => {
    await followLink(page, 'Poster');
    await page.emulateMedia({media: 'print'});

    await expect(page.getByRole('navigation')).toBeHidden();
    expect(await readQrCode(page)).toBe(shop.brand.joinUrl);
  });

  for (const format of ['A4', 'Letter']) {
    test(`the poster prints on one ${format} sheet`, async ({page}) => {
      await followLink(page, 'Poster');
      await expect(page.getByRole('button', {name: 'Print'})).toBeVisible();

      const pdf = await page.pdf({format});

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }

  test('Copy puts the join link on the clipboard', async ({
    page,
    context,
    shop,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    // The button says "Copied" for only two seconds.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);

    await pressButton(page, 'Copy');

    await expect(page.getByRole('button', {name: 'Copied'})).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      shop.brand.joinUrl,
    );
  });
});
