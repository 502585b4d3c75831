import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail} from '../../support/shop';
import {openPage} from '../../support/siteClient';
import {listMail} from './listMail';

const ANA = {name: 'Ana Ruiz', mobile: '612 34 56 78'};

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

function openJoinPage() {
  return openPage(server, shop.brand.joinUrl);
}

async function submitJoinForm(fields) {
  return (await openJoinPage()).submit(fields);
}

test('joining saves the customer and opens their card', async () => {
  const page = await submitJoinForm({
    ...ANA,
    email: 'Ana@Example.com',
    day: '1',
    monthName: 'March',
    year: '1990',
  });

  const {items} = await shop.owner.read('/customers');
  expect(await shop.getCustomer(items[0])).toMatchObject({
    name: 'Ana Ruiz',
    mobile: '+34612345678',
    email: 'ana@example.com',
    birthday: '1990-03-01',
    cardUrl: server.url + page.path,
  });
});

test('the join page does not hold the brand code', async () => {
  expect((await openJoinPage()).html).not.toContain(shop.brand.code);
});

test.each([
  ['1', 'Earn 1 point for every €1 you'],
  ['0.01', 'Earn 1 point for every €100 you'],
  ['2.5', 'Earn 25 points for every €10 you'],
])(
  'a rate of %s is explained in whole points',
  async (pointsPerCurrency, expected) => {
    await shop.changeSetup({pointsPerCurrency});

    expect((await openJoinPage()).text).toContain(expected);
  },
);

test.each([
  ['name', ' ', 'Enter the name'],
  ['name', 'Ana\u0000', 'cannot be saved'],
  ['mobile', '12345', 'not a valid mobile'],
  ['email', 'ana@', 'such as name@example.com'],
])(
  'the %s %j is refused beside its field, and the form keeps its values',
  async (field, value, message) => {
    const fields = {...ANA, [field]: value};

    const page = await submitJoinForm(fields);

    expect(page.getFieldError(field)).toContain(message);
    expect(page.values).toMatchObject(fields);
  },
);

test('the mobile is refused together with the other fields', async () => {
  const page = await submitJoinForm({...ANA, mobile: '12', email: 'ana@'});

  expect(page.getFieldError('mobile')).toContain('not a valid mobile');
});

test('a birthday needs no year', async () => {
  await submitJoinForm({...ANA, day: '29', monthName: 'February'});

  const {items} = await shop.owner.read('/customers');
  expect(items[0].birthday).toBe('--02-29');
});

test.each([
  [{day: '30', monthName: 'February'}, 'not a real date'],
  [{day: '1', monthName: 'January', year: '2990'}, 'in the future'],
  [{day: '1', monthName: 'January', year: '90'}, 'four digits'],
  [{day: '1'}, 'choose the month'],
])(
  'the birthday %j is refused, and the form keeps its values',
  async (birthday, message) => {
    const fields = {...ANA, ...birthday};

    const page = await submitJoinForm(fields);

    expect(page.getFieldError('birthday')).toContain(message);
    expect(page.values).toMatchObject(fields);
  },
);

test('every post of a double tap ends on the new card', async () => {
  const joinPage = await openJoinPage();

  const pages = await Promise.all(range(3).map(() => joinPage.submit(ANA)));

  expect(pages[0].path).toMatch(/^\/card\//);
  expect(pages.map(page => page.path)).toEqual(Array(3).fill(pages[0].path));
});

test('a second person can join from the same rendered form', async () => {
  const joinPage = await openJoinPage();
  await joinPage.submit(ANA);

  const page = await joinPage.submit({name: 'Leo Marsh', mobile: '612345679'});

  expect(page.text).toContain('Leo Marsh');
});

test('a network address may post 200 forms before it is limited', async () => {
  const joinPage = await openJoinPage();

  for (let postCount = 0; postCount < 200; postCount += 1) {
    expect((await joinPage.submit()).status).toBe(400);
  }

  expect(await joinPage.submit(ANA)).toMatchObject({status: 429, values: ANA});
});

describe('a mobile that is already a member', () => {
  let member;
  let stranger;

  beforeEach(async () => {
    member = await shop.addCustomer({email: generateEmail()});
    stranger = {
      name: 'Someone Else',
      mobile: member.mobile,
      email: generateEmail(),
    };
  });

  test('reveals nothing of the card', async () => {
    const {html} = await submitJoinForm(stranger);

    for (const secret of [
      member.name,
      member.email,
      member.cardNumber,
      '/card/',
    ]) {
      expect(html).not.toContain(secret);
    }
  });

  test('does not open the card for someone who retypes the same details', async () => {
    await submitJoinForm(ANA);

    expect((await submitJoinForm(ANA)).text).toContain('Already have a card?');
  });

  test('does not reveal whether an email address is on file', async () => {
    const {mobile} = await shop.addCustomer();

    expect((await submitJoinForm({...stranger, mobile})).html).toBe(
      (await submitJoinForm(stranger)).html,
    );
  });

  test('changes nothing', async () => {
    await submitJoinForm(stranger);

    expect(await shop.getCustomer(member)).toEqual(member);
  });

  test('sends one link, to the address on file, however often it is typed', async () => {
    await Promise.all(range(5).map(() => submitJoinForm(stranger)));

    expect(await listMail(server, member.email)).toMatchObject([
      {text: expect.stringContaining(member.cardUrl)},
    ]);
    expect(await listMail(server, stranger.email)).toEqual([]);
  });
});
