import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEV_ENVIRONMENT} from '../../dev/server.js';
import {readSettings} from '../../server/settings.js';

const read = environment =>
  readSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: 'postgres://localhost/dallal',
    ...environment,
  });

test('addresses are taken as operators write them', () => {
  for (const SMTP_URL of [
    'smtp://me@example.com:p@ss:word@localhost:587',
    'smtps://AKIA:ab%2Fcd+e=@localhost/',
    'SMTP://[::1]?pool=true',
  ]) {
    assert.equal(read({SMTP_URL}).smtpUrl, SMTP_URL);
  }
  for (const DATABASE_URL of [
    'postgresql://dallal:p@ss@localhost:5432/dallal?sslmode=require',
    'postgres://dallal@/dallal?host=/run/postgresql',
  ]) {
    assert.equal(read({DATABASE_URL}).databaseUrl, DATABASE_URL);
  }
});

test('a password that would be read as part of the host is refused, with the way to write it', () => {
  for (const password of ['12/ab', '12?ab', '12#ab', 'ab/cd']) {
    for (const [name, scheme] of [
      ['SMTP_URL', 'smtp'],
      ['DATABASE_URL', 'postgres'],
    ]) {
      assert.throws(
        () => read({[name]: `${scheme}://me:${password}@localhost`}),
        new RegExp(`${name} must be .* %2F`),
      );
    }
  }
});

test('an SMTP address needs a host, and a sender an address', () => {
  assert.throws(
    () => read({SMTP_URL: 'smtp:/localhost', MAIL_FROM: 'Dallal <@>'}),
    /SMTP_URL must.*\nMAIL_FROM must/,
  );
});
