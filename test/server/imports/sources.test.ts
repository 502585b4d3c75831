import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile} from './support';

const server = setUpServer();

const US_SETUP = {country: 'US', currency: 'USD', timeZone: 'America/New_York'};
const GB_SETUP = {country: 'GB', currency: 'GBP', timeZone: 'Europe/London'};

async function previewSample(setup, lines) {
  return (await previewFile(await createShop(server, setup), lines)).sample;
}

test('a Square customer directory is read', async () => {
  const sample = await previewSample(US_SETUP, [
    'Square Customer ID,First Name,Last Name,Phone Number,Birthday,First Visit,Last Visit,Transaction Count,Total Spend,Email Subscription Status',
    'Q7,Tessa,Holloway,(415) 555-0112,1984-07-09,2023-05-20,2024-01-15,63,"$2,018.75",unsubscribed',
  ]);

  expect(sample).toEqual([
    {
      name: 'Tessa Holloway',
      mobile: '+14155550112',
      email: null,
      birthday: '1984-07-09',
      balance: 0,
      gifts: [],
      visits: 63,
      totalSpend: '2018.75',
      createdAt: '2023-05-20T00:00:00.000-04:00',
      lastVisitAt: '2024-01-15T00:00:00.000-05:00',
      acceptsUpdates: false,
      legacyCodes: [],
    },
  ]);
});

test('a Shopify customer’s address phone is used only where their own is missing', async () => {
  const sample = await previewSample(GB_SETUP, [
    'First Name,Last Name,Default Address Phone,Phone,Total Spent,Total Orders',
    "Gwen,Parry,07400 900100,'+447400900200,18.20,2",
    'Tariq,Malik,07400 900300,,0.00,0',
  ]);

  expect(sample).toMatchObject([
    {mobile: '+447400900200', totalSpend: '18.20', visits: 2},
    {mobile: '+447400900300'},
  ]);
});

test('a Loyverse customer base is read', async () => {
  const sample = await previewSample({}, [
    'Customer name,Phone,Customer code,Points balance,First visit,Last visit,Total visits,Total spent',
    'Rosa Vidal,0034 611 00 00 01,K-77,58.00,04/05/2023 09:15,19/11/2024 18:40,6,58.30',
  ]);

  expect(sample).toMatchObject([
    {
      mobile: '+34611000001',
      legacyCodes: ['K77'],
      balance: 58,
      createdAt: '2023-05-04T09:15:00.000+02:00',
    },
  ]);
});

test('a PassKit member list is read', async () => {
  const sample = await previewSample({}, [
    'externalId,person.forename,person.surname,person.mobileNumber,person.emailAddress,points,optOut',
    'm5531,Pau,Ferrer,+34611000002,Pau@Example.com,40,true',
  ]);

  expect(sample).toMatchObject([
    {
      name: 'Pau Ferrer',
      email: 'pau@example.com',
      balance: 40,
      acceptsUpdates: false,
      legacyCodes: ['M5531'],
    },
  ]);
});

test('a Mailchimp audience is read', async () => {
  const sample = await previewSample(US_SETUP, [
    'Email Address,First Name,Last Name,Phone Number,Birthday,MEMBER_RATING,OPTIN_TIME,UNSUB_TIME',
    'cal@example.com,Cal,Brandt,415-555-0113,10/24,2,2022-02-01 08:00:00,2023-03-05 10:00:00',
  ]);

  expect(sample).toMatchObject([
    {
      birthday: '--10-24',
      createdAt: '2022-02-01T08:00:00.000-05:00',
      acceptsUpdates: false,
    },
  ]);
});

test('a Google Contacts export is read', async () => {
  const sample = await previewSample(US_SETUP, [
    'First Name,Middle Name,Last Name,Birthday,Notes,Phone 1 - Label,Phone 1 - Value',
    'Noor,Z.,Haddad,--02-29,"Decaf.\nSits outside.",Mobile,+1 415-555-0114 ::: +1 415-555-0115',
  ]);

  expect(sample).toMatchObject([
    {name: 'Noor Z. Haddad', birthday: '--02-29', mobile: '+14155550114'},
  ]);
});

test.each([
  ['Name,Surname', 'Rosa,Vidal'],
  ['Name,Vorname', 'Vidal,Rosa'],
  ['Nombre,Apellidos', 'Rosa,Vidal'],
  ['Full name,First name,Last name', 'Rosa Vidal,Rosa,Vidal'],
])('the columns %s make one name', async (headings, cells) => {
  const sample = await previewSample({}, [
    `${headings},Móvil`,
    `${cells},611000001`,
  ]);

  expect(sample).toMatchObject([{name: 'Rosa Vidal'}]);
});
