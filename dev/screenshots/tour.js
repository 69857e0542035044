import {WALKS} from './scenes.js';
import {STRINGS} from './strings.js';

const STILL_FOR_MS = 150;

/** Waits until nothing is loading and nothing moves. */
const settle = page =>
  page.waitForFunction(
    stillness => {
      const places = [...document.querySelectorAll('[role]')]
        .map(element => JSON.stringify(element.getBoundingClientRect()))
        .join();
      const isLoading = document.querySelector(
        '[aria-busy=true], [role=progressbar]',
      );
      if (isLoading || !places || places !== stillness.places) {
        Object.assign(stillness, {places, since: performance.now()});
      }
      return performance.now() - stillness.since > stillness.ms;
    },
    {ms: STILL_FOR_MS},
  );

const stepsOn = (phone, language, onScene) => {
  const {page} = phone;
  const named = key =>
    new RegExp(
      `^${STRINGS[language][key].replace(/[().?]/g, '\\$&').replace(/{{.*?}}/g, '.*')}`,
    );
  const tap = key =>
    phone
      .button(named(key))
      .or(phone.tab(named(key)))
      .first()
      .click();
  const scene = async name => {
    await settle(page);
    await onScene(name, phone);
  };
  const back = async () => {
    await ((await page.getByRole('dialog').count())
      ? page.keyboard.press('Escape')
      : tap('kit.back'));
  };
  return {
    phone,
    named,
    tap,
    scene,
    back,
    field: key => phone.field(named(key)),
    tapText: text => phone.text(text).first().click(),
    async visit(key, name) {
      await tap(key);
      await scene(name);
      await back();
    },
  };
};

/** Takes every walk on a phone of the given `choices`, calling `onScene(name, phone)` at each scene. */
export const tour = async (world, choices, onScene) => {
  const {app, language} = world;
  for (const {as, link, walk} of WALKS) {
    const phone = await app.phone({
      user: world[as],
      link: link?.(world),
      language,
      hasVideo: false,
      ...choices,
    });
    await walk(stepsOn(phone, language, onScene), world);
    await app.closePhones();
  }
};
