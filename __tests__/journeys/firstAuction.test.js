import {test} from 'node:test';
import {expect, startApp} from '../support/browser.js';
import {
  addItem,
  beginShow,
  expectPrice,
  quickBid,
  RESET_TO_TEN,
  signUp,
  typeBid,
  watchCountdown,
} from '../support/browserSteps.js';

const FAISAL = {
  name: 'Faisal',
  email: 'faisal@example.com',
  number: '+965 6000 0001',
};
const NOOR = {
  name: 'Noor',
  email: 'noor@example.com',
  number: '+965 6000 0002',
};
const BADR = {
  name: 'Badr',
  email: 'badr@example.com',
  number: '+965 6000 0003',
};

test("three strangers hold an auction by the screens alone, and only the winner and the seller get each other's number", async context => {
  const app = await startApp();
  context.after(() => app.stop());
  const [seller, winner, loser] = await Promise.all(
    [FAISAL, NOOR, BADR].map(person => signUp(app, person)),
  );

  await beginShow(seller, 'Thursday watches');
  await addItem(seller, {Title: 'Steel diver', 'Start price': '100'});
  await seller.button('Go live now').click();
  for (const buyer of [winner, loser]) {
    await buyer.button(/Thursday watches/).click();
    await expect(buyer.field('Message')).toBeVisible();
  }

  await seller.role('radio', '15 s').click();
  await seller.button('Open lot').click();
  const countdown = await watchCountdown(loser);
  await quickBid(loser, 5).click();
  await expect(loser.text("You're winning")).toBeVisible();
  await expectPrice(winner, '100.000 KWD');

  await typeBid(winner, '120.5');
  await expect.poll(countdown, {intervals: [100]}).toMatch(/0:0\d/);
  await winner.button('Place bid').click();
  await Promise.all([
    expect(winner.text("You're winning")).toBeVisible(),
    expect(loser.text('Outbid')).toBeVisible(),
    expect.poll(countdown).toMatch(RESET_TO_TEN),
  ]);

  await expect(loser.text('Sold to Noor')).toBeVisible();
  await winner.button('Go to Won').click();
  await expect(winner.role('article', 'Steel diver')).toContainText('120.500');
  await expect(winner.text(FAISAL.number)).toBeVisible();

  await seller.button('End show').first().click();
  await seller.button('Yes, end show').click();
  await expect(seller.text(NOOR.number)).toBeVisible();
  await expect(seller.page.locator('body')).not.toContainText(/6000\s?0003/);

  await expect(loser.page.locator('body')).not.toContainText(/6000\s?000[12]/);
  await loser.button('Browse other shows').click();
  await loser.tab('Won').click();
  await expect(loser.text('No wins yet')).toBeVisible();
});
