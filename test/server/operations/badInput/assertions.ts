import {REFUSALS} from '@stampwell/domain';

export function expectRefusal({status, body}, code) {
  expect({status, body}).toMatchObject({
    status: REFUSALS[code][0],
    body: {error: code, message: expect.stringMatching(/\w \w/)},
  });
}

/** For the website, which explains a 4xx with an error page. */
export function expectNoServerError({status, text}, description) {
  expect(`${description}: ${status}`).toMatch(/: [234]\d\d$/);
  if (status >= 400) expect(text).toContain('<h1');
}
