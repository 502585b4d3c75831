import request from 'supertest';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail} from '../../support/shop';
import {createSiteClient, openPage} from '../../support/siteClient';

const ANA = {name: 'Ana Ruiz', mobile: '612345678'};

async function postSignInForm({url}) {
  return request(url)
    .post('/sign-in')
    .type('form')
    .send({formToken: 'token', email: generateEmail()});
}

describe('under an http PUBLIC_URL', () => {
  const server = setUpServer({
    environment: {PUBLIC_URL: 'http://loyalty.example'},
  });
  let shop;

  beforeEach(async () => {
    shop = await createShop(server);
  });

  async function submitJoinForm(headers, fields = ANA) {
    const page = await createSiteClient(server, headers).open(
      shop.brand.joinUrl,
    );
    return page.submit(fields);
  }

  test.each([
    {Origin: 'https://other.example'},
    {Origin: 'null'},
    {'Sec-Fetch-Site': 'cross-site'},
    {'Sec-Fetch-Site': 'same-site'},
  ])('a post with %o saves nothing', async headers => {
    const page = await submitJoinForm(headers);

    expect(page.status).toBe(403);
    expect((await shop.owner.read('/customers')).total).toBe(0);
  });

  test('a post from PUBLIC_URL is accepted behind a proxy that rewrites the host', async () => {
    expect(
      (await submitJoinForm({Origin: 'http://loyalty.example'})).path,
    ).toMatch(/^\/card\//);
  });

  test('a post from another name of the same host is accepted', async () => {
    expect((await submitJoinForm({Origin: server.url})).path).toMatch(
      /^\/card\//,
    );
  });

  test('a post without the form’s token is refused', async () => {
    expect((await submitJoinForm({}, {...ANA, formToken: ''})).status).toBe(
      403,
    );
  });

  test('a repeated field is refused as missing', async () => {
    const page = await submitJoinForm({}, {...ANA, name: ['Ana', 'Leo']});

    expect(page.getFieldError('name')).toBe('Enter the name.');
  });

  test('an oversized post is refused', async () => {
    expect(
      (await submitJoinForm({}, {...ANA, name: 'a'.repeat(200_000)})).status,
    ).toBe(413);
  });

  test.each(['/join', '/card', '/open', '/register', '/ticket'])(
    'a NUL byte in a token under %s is not found',
    async prefix => {
      expect((await openPage(server, `${prefix}/a%00b`)).status).toBe(404);
    },
  );

  test('an undecodable path gets an error page', async () => {
    const page = await openPage(server, '/card/%E0%A4%A');

    expect(page).toMatchObject({
      status: 400,
      text: expect.stringContaining('could not be decoded'),
    });
  });

  test('a card stays out of caches, referrers and search engines', async () => {
    const {headers} = await openPage(
      server,
      (await shop.addCustomer()).cardUrl,
    );

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'strict-origin',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test('search engines may list the landing page', async () => {
    expect((await openPage(server, '/')).headers).not.toHaveProperty(
      'x-robots-tag',
    );
  });

  test('the content policy allows nothing inline and no other origin', async () => {
    const policy = (await openPage(server, '/')).headers[
      'content-security-policy'
    ];

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/unsafe|https?:|\*/);
  });

  test('a stylesheet is cached under its content hash', async () => {
    const {document} = await openPage(server, '/');
    const path = document
      .querySelector('[rel=stylesheet]')
      .getAttribute('href');

    const {headers} = await request(server.url).get(path).expect(200);

    expect(path).toMatch(/\.[0-9a-f]{12}\.css$/);
    expect(headers['cache-control']).toContain('immutable');
  });

  test('no header demands HTTPS', async () => {
    const {headers} = await postSignInForm(server);

    expect(headers['set-cookie']).toEqual([
      expect.stringMatching(/HttpOnly; SameSite=Lax$/),
    ]);
    expect(headers['content-security-policy']).not.toContain(
      'upgrade-insecure-requests',
    );
    expect(headers).not.toHaveProperty('strict-transport-security');
  });
});

describe('under an https PUBLIC_URL', () => {
  const server = setUpServer({
    environment: {PUBLIC_URL: 'https://loyalty.example'},
  });

  test('cookies and connections are restricted to HTTPS', async () => {
    const {headers} = await postSignInForm(server);

    expect(headers['set-cookie']).toEqual([
      expect.stringMatching(/^__Host-.*HttpOnly; Secure; SameSite=Lax$/),
    ]);
    expect(headers).toHaveProperty('strict-transport-security');
  });
});
