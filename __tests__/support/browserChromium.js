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

// Each phone is a window, and a window's address bar costs more to draw than the app does.
// The list replaces Playwright's, so it ends with those of Playwright's that matter here.
const UNWANTED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

export const findChromium = () => {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const named = process.env.CHROMIUM_PATH;
  const found = (named ? [named] : [...onPath, ...USUAL_PLACES]).find(
    existsSync,
  );
  if (!found) {
    throw new Error(
      `Chromium was not found${named ? ` at ${named}` : ''}.\nInstall it or Chrome, or say where it is: CHROMIUM_PATH=/path/to/chromium`,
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
      `--disable-features=${UNWANTED_FEATURES}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
