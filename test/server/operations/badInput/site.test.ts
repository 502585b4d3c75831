import {pick, uniqBy, without} from 'es-toolkit';
import sql from 'sql-template-tag';
import {CARD_PREVIEW_PATH} from '../../../../server/src/site/paths';
import {setUpServer} from '../../../support/setUpServer';
import {createShop} from '../../../support/shop';
import {signInToSite} from '../../../support/siteClient';
import {previewFile} from '../../imports/support';
import {expectNoServerError} from './assertions';
import {BAD_TEXTS, checkValues} from './values';

const CRAWL_TIMEOUT_MS = 600_000;
/** An id or a token in a path. */
const PARAMETER_PATTERN =
  /[0-9a-f-]{36}|(?<=^\/(join|card|open|register|ticket)\/)[\w-]+/g;

/** Fills the required fields, so that the field under test decides the outcome. */
const VALID_VALUES = {
  name: 'Leo Park',
  mobile: '612345678',
  email: 'leo@example.com',
  code: '123456',
  title: 'Tasting',
  startsAt: '2090-01-01T18:00',
};

const server = setUpServer({environment: {SIGNUP_ALLOW: '*'}});
let client;
let pages;

jest.setTimeout(CRAWL_TIMEOUT_MS);

/** Opens one page of each kind that links lead to from `startUrls`. */
async function crawlPages(startUrls) {
  const pagesByPattern = new Map();
  const urls = [...startUrls];
  for (const url of urls) {
    const {origin, pathname} = new URL(url, server.url);
    const pattern = pathname.replace(PARAMETER_PATTERN, ':id');
    const isPage = origin === server.url && !pathname.includes('.');
    if (!isPage || pagesByPattern.has(pattern)) continue;

    const page = await client.open(pathname);
    pagesByPattern.set(pattern, page);
    urls.push(
      ...page.document
        .querySelectorAll('a')
        .map(link => link.getAttribute('href')),
    );
  }
  return [...pagesByPattern.values()];
}

beforeAll(async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  const event = await shop.addEvent();
  const ticket = await shop.addGuest(event);
  const handoff = await shop.staff.create(
    `/customers/${customer.id}/card-handoffs`,
  );
  await shop.addManager();
  await previewFile(shop, ['Name,Mobile,Birthday', 'Leo,611000000,01/02/1990']);

  client = await signInToSite(server, shop.ownerEmail);
  const codePage = await (
    await client.open('/sign-in')
  ).submit({email: shop.ownerEmail});
  pages = await crawlPages([
    '/sign-in',
    '/sign-up',
    codePage.path,
    shop.brand.joinUrl,
    event.registrationUrl,
    handoff.url,
    customer.cardUrl,
    `/ticket/${ticket.token}`,
    client.startPage.path,
  ]);
});

/** Numbered fields, such as the rewards', count as one. */
function listFieldKinds({fieldNames}) {
  return uniqBy(fieldNames, name => name.replace(/\d+/, ''));
}

function postForm(form, changes) {
  return form.post({...pick(VALID_VALUES, form.fieldNames), ...changes});
}

test('no id or token in an address causes a 500', async () => {
  for (const {path} of pages) {
    for (const parameter of path.match(PARAMETER_PATTERN) ?? []) {
      await checkValues(BAD_TEXTS, async value => {
        const badPath = path.replace(parameter, encodeURIComponent(value));
        expectNoServerError(await client.agent.get(badPath), path);
      });
    }
  }
});

test('no query parameter causes a 500', async () => {
  for (const {path, document} of pages) {
    const form = document.querySelector('form:not([method=post])');
    const target = form?.getAttribute('action') ?? path;
    const fields = form?.querySelectorAll('[name]') ?? [];
    for (const name of [
      'cursor',
      ...fields.map(field => field.getAttribute('name')),
    ]) {
      await checkValues(BAD_TEXTS, async value => {
        expectNoServerError(
          await client.agent.get(target).query({[name]: value}),
          `${target}?${name}`,
        );
      });
    }
  }
});

test('no value of a form field causes a 500', async () => {
  const fields = pages.flatMap(({path, forms}) =>
    forms.flatMap(form =>
      without(listFieldKinds(form), 'formToken').map(name => ({
        path,
        form,
        name,
      })),
    ),
  );
  expect(fields.map(field => field.name)).toEqual(
    expect.arrayContaining(['code', 'mobile', 'capacity', 'logo', 'file']),
  );

  for (const {path, form, name} of fields) {
    await checkValues(BAD_TEXTS, async value => {
      // A rate limit would refuse the value before it is read.
      await server.context.db.query(sql`DELETE FROM rate_limits`);
      const response = await postForm(form, {[name]: value});
      expectNoServerError(response, `${path} ${name}`);
    });
  }
});

test('no value in the set-up form breaks the card preview', async () => {
  const [form] = pages.find(({path}) => path.endsWith('/setup')).forms;

  for (const name of listFieldKinds(form)) {
    await checkValues(BAD_TEXTS, async value => {
      const {status} = await client.agent
        .post(CARD_PREVIEW_PATH)
        .type('form')
        .send({[name]: value});
      expect(`${name}: ${status}`).toBe(`${name}: 200`);
    });
  }
});

test('every form refuses an oversized post', async () => {
  for (const {path, forms} of pages) {
    for (const form of forms) {
      const {status} = await postForm(form, {padding: 'x'.repeat(110_000)});

      expect(`${path}: ${status}`).toMatch(/: (400|413)$/);
    }
  }
});
