import {endpoints} from '@stampwell/domain';
import {mapValues} from 'es-toolkit';
import {createApi} from '../../src/services/api/createApi';
import {createFakeServer} from '../fakes/createFakeServer';
import {setUpServer} from '../support/setUpServer';
import {createEmptyShop, takeEmailCode} from '../support/shop';

function setUpFake() {
  const fake = createFakeServer();
  afterEach(() => fake.clock.reset());
  return {
    getApiOptions: () => ({
      serverUrl: 'http://stampwell.test',
      adapter: fake.adapter,
    }),
    getClock: () => fake.clock,
    addShop: fake.addShop,
    getEmailCode: fake.getEmailCode,
  };
}

function setUpRealServer() {
  const server = setUpServer();
  return {
    getApiOptions: () => ({serverUrl: server.url}),
    getClock: () => server.clock,
    addShop: setup => createEmptyShop(server, setup),
    getEmailCode: email => takeEmailCode(server, email),
  };
}

/** The app's own client, which here also checks each result against its endpoint's schema. */
function createCheckedApi(options, token) {
  const api = createApi(options);
  api.setToken(token);
  return mapValues(endpoints, (group, area) =>
    mapValues(group, (endpoint, name) => async input => {
      const result = await api[area][name](input);
      // Parsing drops undeclared properties, so this also fails on those.
      expect(result).toEqual(endpoint.response?.parse(result));
      return result;
    }),
  );
}

/** Defines the same tests for the fake and for the real server. */
export function describeContract(defineTests) {
  describe.each([
    ['the fake', setUpFake],
    ['the real server', setUpRealServer],
  ])('%s', (_name, setUpBackend) => {
    const {getApiOptions, getClock, addShop, getEmailCode} = setUpBackend();
    const connect = ({token = null} = {}) =>
      createCheckedApi(getApiOptions(), token);

    /** A brand with its owner's client, and that of the login Sam, whose PIN is 1234. */
    async function openShop(setup?) {
      const shop = await addShop(setup);
      const owner = connect(shop.owner);
      const staff = connect(await shop.addStaff('Sam', '1234'));
      return {
        ...shop,
        owner,
        staff,
        getCustomer: ({id}) => owner.customers.getCustomer({params: {id}}),
        recordBill: ({id}, amount, idempotencyKey?) =>
          staff.counter.recordBill({
            body: {customerId: id, amount},
            idempotencyKey,
          }),
        addStamps: ({id}, count) =>
          staff.counter.addStamps({body: {customerId: id, count}}),
      };
    }

    beforeEach(() => getClock().set('2027-03-10T12:00:00+01:00'));
    defineTests({
      connect,
      openShop,
      getEmailCode,
      advanceClock: duration => getClock().advance(duration),
    });
  });
}

export async function expectRefusal(call, status, code, details = {}) {
  await expect(call).rejects.toMatchObject({status, code, details});
}
