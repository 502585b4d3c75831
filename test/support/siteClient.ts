import {uniq} from 'es-toolkit';
import {parse} from 'node-html-parser';
import request from 'supertest';
import {takeEmailCode} from './shop';

/** The values that a browser would post for an untouched `form`. */
function readFormValues(form) {
  const values = {};
  for (const control of form.querySelectorAll('[name]')) {
    const {name, type, value = ''} = control.attributes;
    if (type === 'file' || control.closest('[disabled]')) continue;
    if (type === 'radio' || type === 'checkbox') {
      if (control.hasAttribute('checked')) values[name] = value || 'on';
    } else if (control.tagName === 'SELECT') {
      const option =
        control.querySelector('[selected]') ?? control.querySelector('option');
      values[name] = option.getAttribute('value');
    } else {
      values[name] = control.tagName === 'TEXTAREA' ? control.text : value;
    }
  }
  return values;
}

/** A client for the website that keeps cookies and hidden fields, follows redirects and runs no script. */
export function createSiteClient(server, headers = {}) {
  const agent = request.agent(server.url).set(headers);

  function postForm(path, form, fields) {
    const call = agent.post(form.getAttribute('action') ?? path);
    const values = {...readFormValues(form), ...fields};
    if (!form.hasAttribute('enctype')) return call.type('form').send(values);

    for (const [name, value] of Object.entries(values)) {
      if (Buffer.isBuffer(value)) call.attach(name, value, 'upload.png');
      else call.field(name, value);
    }
    return call;
  }

  function readPage(path, response) {
    if (response.redirect) return open(response.headers.location);

    const document = parse(response.text);
    const form = document.querySelector('main form[method=post]');
    return {
      path,
      document,
      status: response.status,
      headers: response.headers,
      html: response.text,
      text: document.querySelector('body').text,
      /** The values of the page's first form. */
      values: form && readFormValues(form),
      getFieldError: name =>
        document.querySelector(`.field-error[id="${name}-description"]`)?.text,
      /** Posts the first form, with `fields` replacing its values. A Buffer is posted as a file. */
      submit: async (fields = {}) =>
        readPage(path, await postForm(path, form, fields)),
      forms: document
        .querySelectorAll('main form[method=post]')
        .map(element => ({
          fieldNames: uniq(
            element
              .querySelectorAll('[name]')
              .map(control => control.getAttribute('name')),
          ),
          /** Returns the response itself, without following or parsing it. */
          post: fields => postForm(path, element, fields),
        })),
      followLink: text =>
        open(
          document
            .querySelectorAll('a')
            .find(link => link.text === text)
            .getAttribute('href'),
        ),
    };
  }

  async function open(pathOrUrl) {
    const {pathname, search} = new URL(pathOrUrl, server.url);
    return readPage(pathname, await agent.get(pathname + search));
  }

  return {agent, open};
}

/** Signs in by emailed code. Returns the client, with the page on which it arrived. */
export async function signInToSite(server, email, headers?) {
  const client = createSiteClient(server, headers);
  const emailPage = await client.open('/sign-in');
  const codePage = await emailPage.submit({email});
  const startPage = await codePage.submit({
    code: await takeEmailCode(server, email),
  });
  return {...client, startPage};
}

/** Opens a page as a visitor without cookies. */
export function openPage(server, pathOrUrl) {
  return createSiteClient(server).open(pathOrUrl);
}
