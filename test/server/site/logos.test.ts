import sharp from 'sharp';
import {createImage} from '../../support/images';
import {setUpServer} from '../../support/setUpServer';
import {createEmptyShop} from '../../support/shop';
import {openPage, signInToSite} from '../../support/siteClient';

const server = setUpServer();
let shop;
let setupPage;

beforeEach(async () => {
  shop = await createEmptyShop(server);
  const {startPage} = await signInToSite(server, shop.ownerEmail);
  setupPage = await startPage.followLink('Set-up');
});

async function getLogoUrl() {
  return (await shop.owner.read('/auth/session')).brand.logoUrl;
}

async function fetchImageMetadata(url) {
  const response = await fetch(new URL(url, server.url));
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function uploadSmallLogo() {
  return setupPage.submit({logo: await createImage(90, 30).png().toBuffer()});
}

test('a photo is stored upright as a PNG of at most 660 px, without its metadata', async () => {
  const logo = await createImage(2000, 1000)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  await setupPage.submit({logo});

  const metadata = await fetchImageMetadata(await getLogoUrl());
  expect(metadata).toMatchObject({format: 'png', width: 330, height: 660});
  expect(metadata.exif).toBeUndefined();
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 'not a picture'],
  ['text', async () => Buffer.from('Marigold Coffee'), 'not a picture'],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    'Use a PNG',
  ],
  [
    'a truncated PNG',
    async () => (await createImage(900, 900).png().toBuffer()).subarray(0, 200),
    'not a picture',
  ],
  [
    'too many pixels',
    () => createImage(6000, 5000).png().toBuffer(),
    '25 megapixels',
  ],
  ['too many bytes', async () => Buffer.alloc(6_000_000), '5 MB'],
])(
  '%s is refused, and the typed name is kept',
  async (_description, createFile, message) => {
    const page = await setupPage.submit({
      name: 'Renamed',
      logo: await createFile(),
    });

    expect(page.getFieldError('logo')).toContain(message);
    expect(page.values.name).toBe('Renamed');
  },
);

test('saving without a file keeps the logo', async () => {
  const page = await uploadSmallLogo();

  await page.submit({name: 'Renamed'});

  expect(await fetchImageMetadata(await getLogoUrl())).toMatchObject({
    width: 90,
  });
});

test('a removed logo gives way to the monogram', async () => {
  await (await uploadSmallLogo()).submit({removeLogo: 'on'});

  const {document} = await openPage(server, shop.brand.joinUrl);
  expect(document.querySelector('.brand-monogram').text).toBe('M');
});

test('a logo uploaded after a removal has a new URL', async () => {
  const page = await uploadSmallLogo();
  const firstUrl = await getLogoUrl();
  await page.submit({removeLogo: 'on'});

  await uploadSmallLogo();

  expect([null, firstUrl]).not.toContain(await getLogoUrl());
});

test.each([true, false])(
  'the manifest’s icons have their stated sizes (with a logo: %s)',
  async hasLogo => {
    if (hasLogo) await uploadSmallLogo();
    const {cardUrl} = await shop.addCustomer();
    const {icons} = await (
      await fetch(`${cardUrl}/manifest.webmanifest`)
    ).json();

    const images = await Promise.all(
      icons.map(icon => fetchImageMetadata(icon.src)),
    );

    expect(images.map(({width, height}) => `${width}x${height}`)).toEqual([
      '180x180',
      '192x192',
      '512x512',
    ]);
  },
);
