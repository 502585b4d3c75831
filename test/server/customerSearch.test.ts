import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let zoe;

beforeAll(async () => {
  shop = await createShop(server, {country: 'GB'});
  zoe = await shop.addCustomer({name: 'Zoë O’Rourke', mobile: '+447400123456'});
  await shop.addCustomer({name: 'Søren Núñez', mobile: '+447400993456'});
  await shop.addCustomer({name: 'Алёна Ким', mobile: '+447400777777'});
  await shop.addCustomer({name: '山田太郎', mobile: '+447400888888'});
});

async function searchNames(query) {
  const {items} = await shop.owner.read(
    `/customers?q=${encodeURIComponent(query)}`,
  );
  return items.map(customer => customer.name.split(' ')[0]);
}

test.each([
  ['07400 123456', ['Zoë']],
  ['+44 7400 123456', ['Zoë']],
  ['3456', ['Søren', 'Zoë']],
  ['456', []],
  ['ZOE', ['Zoë']],
  ["o'rourke", ['Zoë']],
  ['nunez soren', ['Søren']],
  ['une', ['Søren']],
  ['z', ['Zoë']],
  ['алена', ['Алёна']],
  ['太郎', ['山田太郎']],
  ['١٢٣٤٥٦', ['Zoë']],
  ['０７４００－１２３４５６', ['Zoë']],
  ['%', []],
  ['_', []],
])('searching for %j finds %j', async (query, expectedNames) => {
  expect(await searchNames(query)).toEqual(expectedNames);
});

test('a card number is found as it is printed', async () => {
  expect(
    await searchNames(
      `${zoe.cardNumber.slice(0, 5)} ${zoe.cardNumber.slice(5)}`,
    ),
  ).toEqual(['Zoë']);
});

test('the total is the brand’s, whatever the search', async () => {
  expect((await shop.owner.read('/customers?q=zoe')).total).toBe(4);
});

test('paging lists each namesake once, also when they joined at the same instant', async () => {
  server.clock.set(new Date());
  const busyShop = await createShop(server);
  const customers = await Promise.all(
    Array.from({length: 45}, () => busyShop.addCustomer()),
  );

  const firstPage = await busyShop.owner.read('/customers?q=ana');
  const secondPage = await busyShop.owner.read(
    `/customers?q=ana&cursor=${firstPage.nextCursor}`,
  );

  const listedIds = [...firstPage.items, ...secondPage.items].map(({id}) => id);
  expect(listedIds.sort()).toEqual(customers.map(({id}) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});
