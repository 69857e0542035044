import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startServer} from '../support/server.js';

const server = await startServer({
  environment: {SUPPORT_EMAIL: 'help@dallal.example'},
});
after(server.stop);

const submit = async form =>
  (
    await fetch(`${server.url}/delete-account?lang=en`, {
      method: 'POST',
      body: new URLSearchParams(form),
    })
  ).text();

test('the terms, the privacy notice and the deletion page are public, in both languages, with the support contact', async () => {
  for (const page of ['terms', 'privacy', 'delete-account']) {
    for (const [lang, dir] of [
      ['en', 'ltr'],
      ['ar', 'rtl'],
    ]) {
      const html = await server.visitor.get(`/${page}?lang=${lang}`);
      assert.match(html, new RegExp(`<html lang="${lang}" dir="${dir}">`));
      assert.match(html, /mailto:help@dallal.example/);
      assert.doesNotMatch(html, /\{\{|\$t\(|undefined/);
    }
  }
});

test('an account can be deleted without the app, and only with its code', async () => {
  const {identifier, request} = await server.person('Leaving');
  server.clock.advance(30_000);
  assert.match(
    await submit({identifier: identifier.toUpperCase()}),
    /We sent a code/,
  );
  const code = server.inbox.codeFor(identifier);
  assert.match(
    await submit({identifier, code: code === '111111' ? '222222' : '111111'}),
    /wrong or has expired/,
  );
  assert.equal((await request('GET', '/me')).status, 200);
  assert.match(await submit({identifier, code}), /No account is left/);
  assert.equal((await request('GET', '/me')).status, 401);
});

test('what is typed into the page comes back as text', async () => {
  const html = await submit({identifier: '"><b>bold</b>'});
  assert.match(html, /Enter one e-mail address/);
  assert.match(html, /value="&quot;&gt;&lt;b&gt;bold/);
});
