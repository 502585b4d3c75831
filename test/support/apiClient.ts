import request from 'supertest';

/** A supertest client for paths under /api. Chain `.expect(status)` or `.set(header, value)`. */
export function createApiClient(serverUrl, token?) {
  function send(method, path, body?) {
    const call = request(serverUrl)[method](`/api${path}`).send(body);
    return token ? call.auth(token, {type: 'bearer'}) : call;
  }

  return {
    token,
    send,
    get: path => send('get', path),
    post: (path, body?) => send('post', path, body),
    patch: (path, body) => send('patch', path, body),
    delete: path => send('delete', path),
    /** Returns the body of a GET that must answer 200. */
    read: async path => (await send('get', path).expect(200)).body,
    /** Returns the body of a POST that must answer 201. */
    create: async (path, body?) =>
      (await send('post', path, body).expect(201)).body,
  };
}
