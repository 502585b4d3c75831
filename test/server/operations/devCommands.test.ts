import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import request from 'supertest';
import {createApiClient} from '../../support/apiClient';
import {createTestDatabase, findFreePort} from '../../support/testServer';
import {waitUntil} from '../../support/waitUntil';

const START_TIMEOUT_MS = 300_000;

let database;

jest.setTimeout(START_TIMEOUT_MS);

beforeAll(async () => {
  database = await createTestDatabase('template0');
});
afterAll(() => database.drop());

describe('npm run dev:brand', () => {
  function createBrand(input) {
    return promisify(execFile)(
      'npm',
      ['run', '-s', 'dev:brand', '--', JSON.stringify(input)],
      {
        env: {...process.env, DATABASE_URL: database.url},
      },
    );
  }

  test('prints only the brand, with its tickets', async () => {
    const {stdout} = await createBrand({
      name: 'Corner Café',
      ownerEmail: 'corner@example.com',
      timeZone: 'Asia/Kolkata',
      pointsPerCurrency: 1.5,
      events: [
        {title: 'Opening', startsAt: '2020-01-01T18:00', guests: ['Mei Tan']},
      ],
    });

    expect(JSON.parse(stdout)).toMatchObject({
      name: 'Corner Café',
      pointsPerCurrency: '1.5',
      events: [
        {
          startsAt: '2020-01-01T18:00:00.000+05:30',
          tickets: [
            {guestName: 'Mei Tan', url: expect.stringContaining('/ticket/')},
          ],
        },
      ],
    });
  });

  test('names a missing field', async () => {
    await expect(createBrand({name: 'Corner Café'})).rejects.toMatchObject({
      stdout: '',
      stderr: expect.stringMatching(/^ownerEmail: /),
    });
  });
});

describe('npm run dev, after a first run that was interrupted while seeding', () => {
  let ports;
  let runner;
  let serverUrl;

  async function startRunner(expectedOutput) {
    const child = spawn('npm', ['run', 'dev'], {
      env: {
        ...process.env,
        ...ports,
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
      },
    });
    const closed = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (output += chunk));
    }
    await waitUntil(
      () => output.includes(expectedOutput) || child.stderr.closed,
      START_TIMEOUT_MS,
    );
    expect(output).toContain(expectedOutput);
    return {
      output,
      stop() {
        child.kill('SIGINT');
        return closed;
      },
    };
  }

  beforeAll(async () => {
    ports = {PORT: await findFreePort(), EXPO_PORT: await findFreePort()};
    serverUrl = `http://127.0.0.1:${ports.PORT}`;
    await (await startRunner('Creating the demo brands')).stop();
    runner = await startRunner('Stampwell is running');
  });
  // This waits for Expo too, which shares the runner's standard error.
  afterAll(() => runner.stop());

  test('the printed login and card give the eighth stamp’s gift', async () => {
    const [, brandCode, pin] = /Jo +(\w+), PIN (\d+)/.exec(runner.output);
    const [, cardNumber] = /Tom Okafor +(\d+)/.exec(runner.output);
    const {body} = await createApiClient(serverUrl).post('/auth/staff', {
      brandCode,
      pin,
    });
    const staff = createApiClient(serverUrl, body.token);
    const {id} = await staff.read(`/cards/${cardNumber}`);

    const {earnedGifts} = await staff.create('/stamps', {
      customerId: id,
      count: 1,
    });

    expect(earnedGifts).toHaveLength(1);
  });

  test('the dev page answers only under a loopback name', async () => {
    const {text} = await request(serverUrl).get('/dev');
    const {status} = await request(serverUrl)
      .get('/dev')
      .set('Host', 'other.example');

    expect(text).toContain('Marigold Coffee');
    expect(status).toBe(403);
  });

  test('a second runner says that the port is in use', async () => {
    const {output} = await startRunner('choose another port');

    expect(output).toContain(`Port ${ports.PORT} is in use`);
  });
});
