import assert from 'node:assert/strict';
import {expect as impatientExpect} from '@playwright/test';
import {addPreview} from '../../dev/preview/routes.js';
import {loadBundle} from './browserBundle.js';
import {launchChromium} from './browserChromium.js';
import {openPhone} from './browserPhone.js';
import {startServer} from './server.js';

export const expect = impatientExpect.configure({timeout: 20_000});

/** The real server, as `startServer` gives it, with the real app on as many phones as a test opens. */
export const startApp = async options => {
  const files = await loadBundle();
  const browser = await launchChromium();
  const server = await startServer({
    ...options,
    beforeStart: core => addPreview(core, () => files),
  }).catch(async error => {
    await browser.close();
    throw error;
  });
  const phones = [];

  /** Closes the open phones, and fails if the app threw on one or called another host. */
  const closePhones = async () => {
    const closing = phones.splice(0);
    await Promise.all(closing.map(phone => phone.close()));
    assert.deepEqual(
      closing.flatMap(phone => phone.faults),
      [],
    );
  };

  return {
    ...server,
    closePhones,
    async phone(choices) {
      const phone = await openPhone(browser, server.url, choices);
      phones.push(phone);
      return phone;
    },
    stop: () =>
      closePhones().finally(async () => {
        await browser.close();
        await server.stop();
      }),
  };
};
