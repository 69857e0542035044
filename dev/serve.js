// The real server with its stand-ins and the preview. main.js restarts this on each change.
import {setTimeout as pause} from 'node:timers/promises';
import {watchPreview} from './preview/bundle.js';
import {addNews} from './preview/news.js';
import {addPreview} from './preview/routes.js';
import {runSample} from './sample/sample.js';
import {buildWithStandIns} from './server.js';

const CODES_SHOWN = 3;
const STOP_WITHIN_MS = 1000;

const server = await buildWithStandIns(process.env, {
  onCode: ({to, code}) => {
    console.log(`Sign-in code for ${to}: ${code}`);
    announce({codes: server.inbox.messages.slice(-CODES_SHOWN).reverse()});
  },
});
const announce = addNews(server);

let files;
addPreview(server, () => files);
await watchPreview(build => {
  files = build.files ?? files ?? new Map();
  announce({
    problems: build.problems,
    version: [...files.values()].map(file => file.hash).join(),
  });
});

const url = await server.start();
const stop = () =>
  Promise.race([server.stop(), pause(STOP_WITHIN_MS)]).finally(() =>
    process.exit(),
  );
for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
  process.once(event, stop);
}
// main.js may have gone while this was starting.
if (!process.connected) {
  await stop();
}

if (process.argv.includes('--sample')) {
  await runSample({...server, url});
}
console.log(`\nDallal is running. Open ${url}/preview/\n`);
