import {expect} from './browser.js';

// What a person does on the screens, in English.

export const signUp = async (app, {name, email, number}) => {
  const phone = await app.phone();
  await phone.field('E-mail').fill(email);
  await phone.button('Send code').click();
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(app.inbox.codeFor(email));
  await phone.field('Display name').fill(name);
  await phone.field('Phone number').fill(number);
  await phone.button('Save and continue').click();
  await expect(phone.tab('Live Now')).toBeVisible();
  return phone;
};

/** Leaves the seller on the items of a new show with quick bids of 5, 10 and 50. */
export const beginShow = async (phone, title) => {
  await phone.tab('My Shows').click();
  await phone.button('Create show').click();
  await phone.field('Title').fill(title);
  await phone.role('checkbox', 'Watches').click();
  for (const [index, amount] of ['5', '10', '50'].entries()) {
    await phone.field(`Quick bid ${index + 1}`).fill(amount);
  }
  await phone.button('Next: items').click();
};

/** `fields` maps a field's label to what is typed in it. */
export const addItem = async (phone, fields) => {
  await phone.button('Add item').click();
  await phone.button('Gallery').click();
  await expect(phone.button(/^Photo 1/)).toBeVisible();
  for (const [label, text] of Object.entries(fields)) {
    await phone.field(label).fill(text);
  }
  await phone.button('Save item').click();
};

export const quickBid = (phone, step) =>
  phone.button(new RegExp(`\\+${step}\\D`));

export const typeBid = async (phone, amount) => {
  await phone.button('Custom').click();
  await phone.field('Your bid').fill(amount);
};

export const expectPrice = (phone, price) =>
  expect(phone.label(`Current price ${price}`)).toBeVisible();

/** From now on notes each figure that the countdown shows, so that a slow test misses none. Gives the way to read them. */
export const watchCountdown = async phone => {
  const seen = await phone.role('timer').evaluateHandle(() => {
    const figures = [];
    const note = () => {
      const [figure] =
        document.querySelector('[role=timer]')?.textContent.match(/\d:\d\d/) ??
        [];
      if (figure && figure !== figures.at(-1)) {
        figures.push(figure);
      }
    };
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    note();
    return figures;
  });
  return async () => (await seen.jsonValue()).join(' ');
};

export const RESET_TO_TEN = /0:0\d 0:10/;
