import {expect} from './browser.js';

const FAR = 1_000_000;

/** Scrolls a list to its bottom, or `up` to its top, until `text` shows there. An end cannot be overshot, but it moves as rows arrive. */
export const scrollTo = async (phone, text, {up} = {}) => {
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, up ? -FAR : FAR);
    await expect(phone.text(text)).toBeInViewport({timeout: 500});
  }).toPass({intervals: [0], timeout: 60_000});
};
