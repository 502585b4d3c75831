import {createImage} from '../../support/images';
import {generateEmail} from '../../support/shop';
import {expect, test} from '../support/fixtures';
import {
  fillFields,
  followLink,
  pressButton,
  signInToWebsite,
} from '../support/website';

async function chooseLogo(page, buffer) {
  await page
    .getByLabel('Logo')
    .setInputFiles({name: 'logo.png', mimeType: 'image/png', buffer});
}

test.use({timezoneId: 'Asia/Kolkata'});
test.beforeEach(({page, server}) =>
  signInToWebsite(page, server, generateEmail()),
);

test('the browser’s time zone suggests the region and the amounts', async ({
  page,
}) => {
  await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Kolkata');
  await expect(page.getByLabel('Country')).toHaveValue('IN');
  await expect(page.getByLabel('Currency')).toHaveValue('INR');
  await expect(page.getByLabel('Big-bill threshold')).toHaveValue('20000');
});

test('choosing a country changes only the suggestions that were not edited', async ({
  page,
}) => {
  await fillFields(page, {'Big-bill threshold': '75'});

  await page.getByLabel('Country').selectOption('France');

  await expect(page.getByLabel('Currency')).toHaveValue('EUR');
  await expect(page.getByLabel('Time zone')).toHaveValue('Europe/Paris');
  await expect(page.getByLabel('Big-bill threshold')).toHaveValue('75');
});

test('the preview follows the name, the stamps and the color', async ({
  page,
}) => {
  await fillFields(page, {
    'Brand name': 'Chai Corner',
    'Stamps for a gift': '10',
  });
  await pressButton(page, 'Cream');

  const card = page.locator('.pass');
  await expect(card).toContainText('Chai Corner');
  await expect(card).toContainText('6 of 10 stamps');
  await expect(card).toHaveCSS('background-color', 'rgb(244, 235, 218)');
  await expect(card).toHaveCSS('color', 'rgb(34, 27, 46)');
});

test('a chosen logo shows in the preview and on the saved card', async ({
  page,
}) => {
  const logo = page.locator('.pass img');
  await fillFields(page, {'Brand name': 'Chai Corner'});
  await chooseLogo(page, await createImage(1320, 1320).png().toBuffer());
  await expect(logo).toHaveJSProperty('naturalWidth', 1320);

  await pressButton(page, 'Create my card');

  await expect(logo).toHaveJSProperty('naturalWidth', 660);
});

test('an oversized logo is refused, and everything typed is kept', async ({
  page,
}) => {
  await fillFields(page, {
    'Brand name': 'Chai Corner',
    'Card colour': '#123456',
  });
  await chooseLogo(page, Buffer.alloc(20_000_000));

  await pressButton(page, 'Create my card');

  await expect(page.getByLabel('Logo')).toHaveAccessibleDescription(
    /limit of 5 MB/,
  );
  await expect(page.getByLabel('Brand name')).toHaveValue('Chai Corner');
  await expect(page.getByLabel('Card colour')).toHaveValue('#123456');
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('an owner sets up rewards, and a customer joins and sees them', async ({
    page,
  }) => {
    await page.getByRole('radio', {name: 'Points'}).check();
    await expect(page.getByLabel('Reward 3', {exact: true})).toBeHidden();
    await fillFields(page, {
      'Brand name': 'Chai Corner',
      'Reward 2': 'Samosa',
      'Cost of reward 2': '80',
      'Reward 3': 'Thali',
      'Cost of reward 3': '1,000',
    });
    await pressButton(page, 'Create my card');
    await followLink(page, 'Poster');

    await page.goto(await page.getByText('/join/').innerText());
    await fillFields(page, {
      Name: 'Ana Ruiz',
      'Mobile number': '(202) 555-0143',
    });
    await pressButton(page, 'Join and get my card');

    await expect(page.getByRole('listitem')).toHaveText([
      /Free coffee/,
      /Samosa.*80 points/,
      /Thali.*1,000 points/,
    ]);
  });
});
