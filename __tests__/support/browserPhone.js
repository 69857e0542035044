import {randomUUID} from 'node:crypto';
import {SIZES} from '../../dev/preview/sizes.js';
import {plainPicture} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {openRelay} from './relay.js';

/** The storage of a phone on which `user` has already signed in. */
const storedSession = async (name, user) => ({
  name: `${name}/secure/persist:session`,
  value: JSON.stringify({
    token: JSON.stringify(user.token),
    user: JSON.stringify(await user.get('/me')),
  }),
});

// The app wraps names and amounts in direction marks, which a reader does not see.
const UNSEEN = '[\\u200e\\u200f\\u2066-\\u2069]*';
const escape = text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
const asRead = text => {
  if (typeof text !== 'string') {
    return text;
  }
  const letters = [...text].map(letter => escape(letter).replace(/\s/, '\\s'));
  // The plain text comes first so that a failure says legibly what it looked for.
  return new RegExp(
    `^${escape(text)}$|${['^\\s*', ...letters, '\\s*$'].join(UNSEEN)}`,
  );
};

/** Locators that see only the screen or sheet on top. A string matches the whole text. */
const locatorsOf = page => {
  const onTop = locator =>
    locator.and(page.locator('on-top=')).filter({visible: true});
  const role = (kind, name, options) =>
    onTop(page.getByRole(kind, {name: asRead(name), ...options}));
  return {
    onTop,
    role,
    button: name => role('button', name),
    tab: name => role('tab', name),
    field: name => role('textbox', name),
    text: text => onTop(page.getByText(asRead(text))),
    label: text => onTop(page.getByLabel(asRead(text))),
  };
};

/** Opens the app on a new phone. Choices not named here are the conditions of dev/preview/phone. */
export const openPhone = async (
  browser,
  serverUrl,
  {
    user,
    language = 'en',
    theme = 'light',
    size = 'regular',
    pixelRatio = 1,
    timeZone = 'Asia/Kuwait',
    clockOffsetMs,
    ...device
  } = {},
) => {
  const name = randomUUID();
  const line = await openRelay(serverUrl);
  const {origin} = new URL(line.url);
  const context = await browser.newContext({
    viewport: SIZES[size],
    deviceScaleFactor: pixelRatio,
    colorScheme: theme,
    timezoneId: timeZone,
    storageState: {
      origins: user
        ? [{origin, localStorage: [await storedSession(name, user)]}]
        : [],
    },
  });
  if (clockOffsetMs) {
    await context.clock.install({time: Date.now() + clockOffsetMs});
  }

  const page = await context.newPage();
  const faults = [];
  const watchHost = request => {
    const {hostname} = new URL(request.url());
    if (hostname && hostname !== '127.0.0.1') {
      faults.push(`The app called ${request.url()}`);
    }
  };
  page.on('request', watchHost).on('websocket', watchHost);
  page.on('pageerror', error => faults.push(error.stack || error.message));
  // What an error boundary catches reaches only the console.
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      /^\w*Error: .*\n\s+at /.test(message.text())
    ) {
      faults.push(message.text());
    }
  });

  let gallery = [await plainPicture().jpeg().toBuffer()];
  page.on('filechooser', chooser =>
    chooser.setFiles(
      gallery
        .slice(0, chooser.isMultiple() ? undefined : 1)
        .map(buffer => ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer})),
    ),
  );

  const control = (action, argument) =>
    page.evaluate(call => window.device[call.action](call.argument), {
      action,
      argument,
    });
  const record = () => control('record');

  const phone = {
    ...locatorsOf(page),
    page,
    faults,
    line,
    record,
    set: conditions => control('set', conditions),
    openLink: link => control('openLink', link),

    /** What the gallery gives from now on. */
    fillGallery(...pictures) {
      gallery = pictures;
    },
    async goOffline() {
      line.cut();
      await phone.set({online: false});
    },
    async goOnline() {
      line.mend();
      await phone.set({online: true});
    },
    /** Holds the requests like `pattern` until `release()`, and the app waits however long that is. `sent` lists their methods. */
    async hold(pattern) {
      const sent = [];
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.evaluate(() => {
        Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});
      });
      await page.route(pattern, async route => {
        sent.push(route.request().method());
        await released;
        await route.continue();
      });
      return {sent, release};
    },
    /** Waits for a notification whose title or body matches, and taps it. */
    async tapAlert(pattern) {
      const {id} = await until(
        async () =>
          (await record()).alerts.find(({title, body}) =>
            `${title}\n${body}`.match(pattern),
          ),
        `an alert like ${pattern}`,
      );
      await control('pressAlert', id);
    },
    async screenshot(file) {
      await page.waitForFunction(
        () =>
          document.fonts.status === 'loaded' &&
          [...document.images].every(image => image.complete),
      );
      return page.screenshot({path: file});
    },
    async close() {
      await context.close();
      line.close();
    },
  };

  const query = new URLSearchParams({
    device: JSON.stringify({name, language, ...device}),
  });
  await page.goto(`${origin}/preview/phone.html?${query}`);
  // A passing banner must not take a tap that was meant for the top bar.
  await page.addStyleTag({content: '#alerts {pointer-events: none}'});
  return phone;
};
