import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LOCALES} from '@dallal/rules/catalogue';
import {STRINGS} from '../../dev/screenshots/strings.js';
import {tour} from '../../dev/screenshots/tour.js';
import {buildWorld} from '../../dev/screenshots/world.js';
import {startApp} from '../support/browser.js';

const PARTS = [
  ...new Set(Object.keys(STRINGS.en).map(key => key.split('.')[0])),
];
const UNTRANSLATED = new RegExp(
  `\\b(${PARTS.join('|')})\\.[a-zA-Z]|{{|undefined|NaN`,
);

/** Runs in the page, on each element of the screen on top. */
const findFaults = (elements, untranslated) => {
  const CONTROL =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const TARGET = 44;

  // A pager or a row of chips holds more than it shows, by design.
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  return elements.flatMap(element => {
    const {left, right, width, height} = element.getBoundingClientRect();
    const ownText = [...element.childNodes]
      .map(node => node.nodeValue ?? '')
      .join('')
      .trim();
    const name = element.ariaLabel || element.textContent;
    const isControl = element.matches(CONTROL);
    return Object.entries({
      'is not translated': untranslated.test(
        `${ownText} ${element.ariaLabel} ${element.placeholder ?? ''}`,
      ),
      'has no label': isControl && !/[\p{L}\p{N}]/u.test(name),
      [`is only ${Math.round(width)} by ${Math.round(height)}`]:
        isControl && Math.round(Math.min(width, height)) < TARGET,
      'runs off the side':
        (isControl || ownText) &&
        (left < -1 || right > innerWidth + 1) &&
        !scrollsSideways(element.parentElement),
      // A browser draws it, and a phone does not. Only a View is laid out as flex.
      'is text outside <Text>':
        ownText && getComputedStyle(element).display === 'flex',
    })
      .filter(([, isSo]) => isSo)
      .map(
        ([fault]) =>
          `${element.role ?? element.localName} "${name.slice(0, 40)}" ${fault}`,
      );
  });
};

test('the audit finds a planted fault of each kind', async context => {
  const app = await startApp();
  context.after(() => app.stop());
  const phone = await app.phone();
  await phone
    .button('Send code')
    .evaluate(button =>
      button.insertAdjacentHTML(
        'afterend',
        '<input style="position: fixed; right: -9px; height: 20px"><p style="display: flex">room.lost</p>',
      ),
    );
  const faults = await phone
    .onTop(phone.page.locator('*'))
    .evaluateAll(findFaults, UNTRANSLATED);
  assert.match(
    faults.join(),
    /no label.*is only.*off the side.*not translated.*outside <Text>/,
  );
});

for (const language of LOCALES) {
  test(`in ${language} every scene is translated, labelled and tappable, and fits 320 points with the longest titles and prices`, async context => {
    const app = await startApp();
    context.after(() => app.stop());
    const world = await buildWorld(app, {language, extreme: true});
    const faults = [];
    await tour(world, {size: 'small'}, async (scene, phone) => {
      const elements = phone.onTop(phone.page.locator('*'));
      assert.ok((await elements.count()) > 5, `${scene} is blank`);
      const found = await elements.evaluateAll(findFaults, UNTRANSLATED);
      faults.push(...found.map(fault => `${scene}: ${fault}`));
    });
    assert.equal(faults.length, 0, faults.join('\n'));
  });
}
