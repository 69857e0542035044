import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {scheduledShow} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

test('the shared page previews the show, opens the app, and prints its title as text', async () => {
  const seller = await server.person('Salem');
  const show = await scheduledShow(server, seller, {title: '"><b>ساعات</b>'});
  assert.equal(show.shareUrl, `${server.url}/s/${show.id}`);
  const page = await server.visitor.get(`/s/${show.id}`);
  assert.ok(
    page.includes(
      'property="og:title" content="&quot;&gt;&lt;b&gt;ساعات&lt;/b&gt;"',
    ),
  );
  assert.ok(
    page.includes(
      `property="og:image" content="${server.url}${show.posterUrl}"`,
    ),
  );
  assert.ok(page.includes(`href="dallal://show/${show.id}"`));
  assert.match(page, /Kuwait Time/);
  assert.ok(!page.includes('<b>') && !page.includes(seller.phone));
  assert.match(
    await server.visitor.get(`/s/${show.id}?lang=ar`),
    /dir="rtl"[^]*توقيت الكويت/,
  );

  await seller.delete('/me');
  const gone = await server.visitor.request('GET', `/s/${show.id}`);
  assert.deepEqual(
    [gone.status, gone.body],
    [404, {error: 'Not found', code: 'not_found'}],
  );
});
