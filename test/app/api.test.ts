import {Refusal} from '@stampwell/domain';
import {AxiosError} from 'axios';
import {createApi} from '../../src/services/api/createApi';
import {ConnectionError} from '../../src/services/api/errors';

function createStubbedApi(status, data) {
  const adapter = jest.fn(async config => {
    const response = {status, data, config, headers: {}};
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  });
  return {
    adapter,
    api: createApi({serverUrl: 'http://stampwell.test', adapter}),
  };
}

test('a path parameter is percent-encoded', async () => {
  const {adapter, api} = createStubbedApi(200, {});

  await api.counter.lookUpCard({params: {numberOrMobile: 'a/b?c#d'}});

  expect(adapter.mock.lastCall[0].url).toBe('/cards/a%2Fb%3Fc%23d');
});

test('a call times out after 15 seconds', async () => {
  const {adapter, api} = createStubbedApi(200, {});

  await api.system.checkHealth();

  expect(adapter.mock.lastCall[0].timeout).toBe(15_000);
});

test.each([
  ['a captive portal’s page', 200, '<html>Sign in to the Wi-Fi</html>'],
  ['a proxy’s 404', 404, 'Not Found'],
  ['a 5xx', 500, new Refusal('internal').toBody()],
])('%s is a ConnectionError', async (_name, status, data) => {
  const {api} = createStubbedApi(status, data);

  await expect(api.system.checkHealth()).rejects.toBeInstanceOf(
    ConnectionError,
  );
});

test('a refusal with an unknown code keeps its message', async () => {
  const {api} = createStubbedApi(409, {
    error: 'newer_code',
    message: 'The shop is closed.',
  });

  await expect(api.system.checkHealth()).rejects.toMatchObject({
    name: 'Refusal',
    message: 'The shop is closed.',
  });
});
