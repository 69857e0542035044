import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, selectors} from 'playwright-core';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const findChromium = () => {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const found =
    process.env.CHROMIUM_PATH || [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its program.',
    );
  }
  return found;
};

// Screens stay mounted under the one on top, and under an open sheet.
await selectors.register('on-top', () => ({
  queryAll() {
    const sheet = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
    return [
      ...(
        sheet?.parentElement ?? document.getElementById('app')
      ).querySelectorAll(':not([aria-hidden=true], [aria-hidden=true] *)'),
    ];
  },
}));

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
