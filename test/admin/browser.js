import assert from 'node:assert/strict';

import { load } from 'cheerio';

import { addOperator } from '../../server/features/account/operators.js';
import { findSignInCode, generateEmail } from '../support/accounts.js';

async function parsePage(response) {
  const html = await response.text();
  const $ = load(html);
  const listTexts = (selector) =>
    $(selector)
      .toArray()
      .map((element) => $(element).text().replace(/\s+/g, ' ').trim());
  const { status, headers } = response;
  return {
    status,
    headers,
    location: headers.get('location'),
    html,
    $,
    listTexts,
    getText: (selector) => listTexts(selector).join(' '),
    getValue: (name) => $(`[name="${name}"]`).val(),
    listInvalidFields: () =>
      $('[aria-invalid=true]')
        .toArray()
        .map(({ attribs }) => attribs.name),
  };
}

/** An HTTP client that keeps cookies and the CSRF token, as a browser with a form would. */
export function createBrowser(server, defaultHeaders) {
  const cookies = new Map();
  let csrfToken;

  async function request(path, options) {
    const headers = { ...defaultHeaders, cookie: [...cookies.values()].join('; ') };
    const response = await fetch(server.url + path, { ...options, headers, redirect: 'manual' });
    for (const [cookie] of response.headers.getSetCookie().map((header) => header.split(';'))) {
      cookies.set(cookie.split('=')[0], cookie);
    }
    const page = await parsePage(response);
    csrfToken = page.getValue('_csrf') ?? csrfToken;
    return page;
  }

  function post(path, fields) {
    const body = new URLSearchParams({ _csrf: csrfToken, ...fields });
    return request(path, { method: 'POST', body });
  }

  return {
    get: (path) => request(path),
    post,

    /** Posts a form that must succeed, and resolves to the page that it redirects to. */
    async submit(path, fields) {
      const page = await post(path, fields);
      assert.equal(page.status, 303, `${page.getText('[role=alert]')} ${page.listInvalidFields()}`);
      return request(page.location);
    },
  };
}

/** Resolves to the reply to the code form. */
export async function signInWithCode(server, browser, email) {
  await browser.get('/admin/sign-in');
  await browser.submit('/admin/sign-in', { email });
  return browser.post('/admin/verify', { email, code: findSignInCode(server, email) });
}

/** Resolves to the browser of a new operator, signed in. */
export async function signInOperator(server) {
  const { email } = await addOperator(server.db, generateEmail());
  const browser = createBrowser(server);
  await signInWithCode(server, browser, email);
  return { ...browser, email };
}
