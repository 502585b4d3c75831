import {text} from 'node:stream/consumers';
import {acquireLock} from '../../../server/src/db/locks';
import {expect, test} from '../support/fixtures';
import {
  checkPage,
  fillFields,
  followLink,
  pressButton,
  signInToWebsite,
} from '../support/website';

const REGULARS = [
  'Name,Phone,Birthday,Beans,Spend,Card',
  'Rosa Vidal,611 000 001,03/04/1990,120.5,240.10,K-1',
  'Pau Ferrer,611 000 002,,35,18.00,K-2',
  'Eva Marín,3.46E+10,,5,4.50,K-3',
];

async function uploadLines(page, lines) {
  await followLink(page, 'Import');
  await page.getByLabel('Customer file').setInputFiles({
    name: 'regulars.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await pressButton(page, 'Preview');
}

async function answerDayFirst(page) {
  await page.getByLabel('Day first').check();
  await pressButton(page, 'Save answers');
  await expect(page.getByText('The preview is updated.')).toBeVisible();
}

async function readDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return text(await download.createReadStream());
}

test.beforeEach(({page, server, shop}) =>
  signInToWebsite(page, server, shop.ownerEmail),
);

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('an owner answers a question, corrects a column and imports', async ({
    page,
    shop,
  }) => {
    await uploadLines(page, REGULARS);
    await answerDayFirst(page);
    await page.getByLabel('Beans').selectOption('Points or stamps');
    await pressButton(page, 'Save columns');
    await expect(page.getByRole('row', {name: /Rosa Vidal/})).toContainText(
      '120 points',
    );

    await pressButton(page, 'Import 2 customers');

    await expect(
      page.getByRole('heading', {name: 'Import finished'}),
    ).toBeVisible();
    expect((await shop.owner.read('/customers?q=Rosa')).items).toMatchObject([
      {balance: 120, birthday: '1990-04-03'},
    ]);
  });
});

test('an import cannot be confirmed while a question is open', async ({
  page,
}) => {
  await uploadLines(page, REGULARS);

  await expect(page.getByText('How is “03/04/1990” written?')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Import/})).toHaveCount(0);
});

test('the import pages fit and are accessible', async ({
  page,
  server,
  shop,
}) => {
  await uploadLines(page, REGULARS);
  await answerDayFirst(page);
  await checkPage(page, 'import-preview');

  // Holding the job's lock keeps the import running.
  await server.context.db.transaction(async db => {
    await acquireLock(db, `import-batch:${shop.brand.id}`);
    await pressButton(page, 'Import 2 customers');
    await expect(
      page.getByRole('progressbar', {name: 'Customers added'}),
    ).toBeVisible();
  });
  await expect(
    page.getByRole('heading', {name: 'Import finished'}),
  ).toBeVisible();
  await checkPage(page, 'import-done');

  await followLink(page, 'Import another file');
  await checkPage(page, 'import');
});

test('the rejected rows download', async ({page}) => {
  await uploadLines(page, REGULARS);

  expect(
    await readDownload(page, () => followLink(page, 'Download these rows')),
  ).toContain('Eva Marín');
});

test('an unreadable file is refused with the cause', async ({page}) => {
  await uploadLines(page, ['Name,Mobile']);

  await expect(page.getByRole('alert')).toContainText('no customers below');
});

test('two columns for one detail are refused, and the choice is kept', async ({
  page,
}) => {
  await uploadLines(page, REGULARS);

  await page.getByLabel('Beans').selectOption('Name');
  await pressButton(page, 'Save columns');

  await expect(page.getByLabel('Beans')).toHaveAccessibleDescription(
    /matched to the same detail/,
  );
  await expect(page.getByLabel('Beans')).toHaveValue('name');
});

test('a discarded preview is no longer listed', async ({page}) => {
  await uploadLines(page, REGULARS);

  await pressButton(page, 'Discard');

  await expect(page.getByRole('status')).toContainText('deleted');
  await expect(page.getByText('Recent imports')).toHaveCount(0);
});

test('customers download with their card links', async ({page, shop}) => {
  const {cardUrl} = await shop.addCustomer();
  await followLink(page, 'Export');

  expect(
    await readDownload(page, () => followLink(page, 'Download customers')),
  ).toContain(cardUrl);
});

test('transactions download when the dates are left empty', async ({
  page,
  shop,
}) => {
  await shop.recordBill(await shop.addCustomer(), '45.80');
  await followLink(page, 'Export');

  expect(
    await readDownload(page, () => pressButton(page, 'Download transactions')),
  ).toContain('45.80');
});

test('a reversed range is explained beside its field', async ({page}) => {
  await followLink(page, 'Export');

  await fillFields(page, {'First day': '2024-01-10', 'Last day': '2024-01-09'});
  await pressButton(page, 'Download transactions');

  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(
    /must not be before/,
  );
  await checkPage(page, 'export');
});

test('an event’s page exports its guests', async ({page, shop}) => {
  await shop.addGuest(await shop.addEvent());
  await followLink(page, 'Events');
  await followLink(page, 'Winter tasting');

  expect(
    await readDownload(page, () => followLink(page, 'Export guests')),
  ).toContain('Mei Tan');
});
