import {randomUUID} from 'node:crypto';
import {endpoints} from '@stampwell/domain';
import fc from 'fast-check';
import {setUpServer} from '../../../support/setUpServer';
import {expectRefusal} from './assertions';
import {prepareRequest} from './validRequest';
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_JSON_VALUES,
  BAD_TEXTS,
  checkValues,
} from './values';

const server = setUpServer();

const allEndpoints = Object.values(endpoints).flatMap(Object.values);

function listEndpoints(isIncluded) {
  return allEndpoints
    .filter(isIncluded)
    .map(endpoint => [`${endpoint.method} ${endpoint.path}`, endpoint]);
}

function listFields(part) {
  return listEndpoints(endpoint => endpoint[part]).flatMap(
    ([title, endpoint]) =>
      Object.keys(endpoint[part].shape).map(field => [title, field, endpoint]),
  );
}

/** Some odd values are valid, such as the name "-1". Every other must get a clear 4xx. */
async function checkRequests(endpoint, values, toChanges) {
  let sendRequest = await prepareRequest(server, endpoint);
  await checkValues(values, async value => {
    let response = await sendRequest(toChanges(value));
    // An earlier success may have used up the record, such as a bill that is now decided.
    if (endpoint.body && [404, 409, 429].includes(response.status)) {
      sendRequest = await prepareRequest(server, endpoint);
      response = await sendRequest(toChanges(value));
    }
    expect(response.status).toBeLessThan(500);
    if (!response.ok) expectRefusal(response, response.body.error);
  });
}

describe.each(listFields('body'))(
  '%s, body field %s',
  (_title, field, endpoint) => {
    test('no value causes a 500', async () => {
      await checkRequests(endpoint, BAD_JSON_VALUES, value => ({
        body: {[field]: value},
      }));
    });

    test('a value of the wrong type is refused by name', async () => {
      const sendRequest = await prepareRequest(server, endpoint);

      const response = await sendRequest({body: {[field]: [[1]]}});

      expectRefusal(response, 'invalid_input');
      expect(Object.keys(response.body.fields)).toEqual([
        expect.stringContaining(field),
      ]);
    });
  },
);

test.each(listFields('query'))(
  '%s: no value of ?%s causes a 500',
  async (_title, field, endpoint) => {
    const values = field === 'cursor' ? BAD_CURSORS : BAD_TEXTS;
    const examples = [...values.examples, ['repeated', 'parameter']];

    await checkRequests(endpoint, {...values, examples}, value => ({
      query: {[field]: value},
    }));
  },
);

test.each(listEndpoints(({query}) => query?.shape.cursor))(
  '%s refuses a made-up cursor',
  async (_title, endpoint) => {
    const sendRequest = await prepareRequest(server, endpoint);

    expectRefusal(
      await sendRequest({query: {cursor: 'page-2'}}),
      'invalid_input',
    );
  },
);

test.each(listEndpoints(({params}) => params))(
  '%s: no path parameter causes a 500',
  async (_title, endpoint) => {
    await checkRequests(endpoint, BAD_TEXTS, value => ({
      param: encodeURIComponent(value),
    }));
  },
);

test.each(listEndpoints(({params}) => params?.shape.id))(
  '%s refuses a bad id',
  async (_title, endpoint) => {
    const sendRequest = await prepareRequest(server, endpoint);

    for (const param of [randomUUID(), '1', 'a%00b']) {
      expectRefusal(await sendRequest({param}), 'not_found');
    }
    expectRefusal(await sendRequest({param: '%E0%A4%A'}), 'invalid_input');
  },
);

describe.each(listEndpoints(({body}) => body))('%s', (_title, endpoint) => {
  let sendRequest;
  beforeAll(async () => {
    sendRequest = await prepareRequest(server, endpoint);
  });

  test('refuses a body that is not a JSON object', async () => {
    for (const rawBody of BAD_BODIES) {
      expectRefusal(await sendRequest({rawBody}), 'invalid_input');
    }
  });

  test('refuses an oversized body', async () => {
    expectRefusal(
      await sendRequest({body: {padding: 'x'.repeat(20_000)}}),
      'too_large',
    );
  });
});

test.each(listEndpoints(({bodyMediaType}) => bodyMediaType))(
  '%s: no file causes a 500',
  async (_title, endpoint) => {
    const examples = [
      '',
      'PK\u0003\u0004',
      '"',
      'Name,Mobile\nA\u0000,611000000',
    ].map(text => Buffer.from(text));
    const arbitrary = fc.uint8Array().map(bytes => Buffer.from(bytes));

    await checkRequests(endpoint, {examples, arbitrary}, rawBody => ({
      rawBody,
    }));
  },
);
