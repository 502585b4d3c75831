import {parse} from 'node-html-parser';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail, takeMail} from '../../support/shop';
import {openPage, signInToSite} from '../../support/siteClient';

const USER_TEXT = `"'></title></textarea><x-injected> &amp; 👩‍🍳 مقهى`;

const server = setUpServer();
const guestEmail = generateEmail();
let owner;
let urls;

beforeAll(async () => {
  const shop = await createShop(server, {
    name: USER_TEXT,
    rewards: [{title: USER_TEXT, cost: 10}],
    terms: USER_TEXT,
    contact: USER_TEXT,
  });
  const {cardUrl} = await shop.addCustomer({name: USER_TEXT});
  await shop.owner.create('/updates', {text: USER_TEXT, segment: 'all'});
  const event = await shop.addEvent({title: USER_TEXT, place: USER_TEXT});
  const registrationPage = await openPage(server, event.registrationUrl);
  const ticketPage = await registrationPage.submit({
    name: USER_TEXT,
    email: guestEmail,
  });
  owner = await signInToSite(server, shop.ownerEmail);

  const brandPath = `/brands/${shop.brand.id}`;
  const eventPath = `${brandPath}/events/${event.id}`;
  urls = {
    join: shop.brand.joinUrl,
    card: cardUrl,
    leave: `${cardUrl}/leave`,
    cardEvent: `${cardUrl}/events/${event.id}`,
    registration: event.registrationUrl,
    ticket: ticketPage.path,
    brands: '/brands',
    overview: brandPath,
    setup: `${brandPath}/setup`,
    poster: `${brandPath}/poster`,
    managers: `${brandPath}/managers`,
    events: `${brandPath}/events`,
    event: `${eventPath}?q=${encodeURIComponent(USER_TEXT)}`,
    eventForm: `${eventPath}/edit`,
    eventCancellation: `${eventPath}/cancel`,
  };
});

test('markup, quotes, emoji and right-to-left text stay text on every page', async () => {
  for (const [pageName, url] of Object.entries(urls)) {
    const {html, text} = await owner.open(url);

    expect({pageName, html, text}).toEqual({
      pageName,
      html: expect.not.stringContaining('<x-injected'),
      text: expect.stringContaining(USER_TEXT),
    });
  }
});

test('they stay text in a refused form', async () => {
  const page = await (await owner.open(urls.join)).submit({name: USER_TEXT});

  expect(page.values.name).toBe(USER_TEXT);
  expect(page.html).not.toContain('<x-injected');
});

test('they stay text in the subject and both bodies of an email', async () => {
  const {subject, text, html} = await takeMail(server, guestEmail);

  expect(subject).toBe(`Your ticket: ${USER_TEXT}`);
  expect(text).toContain(`Hello ${USER_TEXT},`);
  expect(parse(html).text).toContain(`Hello ${USER_TEXT},`);
  expect(html).not.toContain('<x-injected');
});

test('a link cannot put its own words in a notice', async () => {
  expect(
    (await owner.open(`${urls.card}?notice=Call+this+number`)).text,
  ).not.toContain('Call this number');
});
