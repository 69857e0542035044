import {PassThrough} from 'node:stream';
import {OPEN_ROUTE} from './routes.js';

/** Streams the sign-in codes and the state of the build to the preview page. Gives the way to announce a change. */
export const addNews = ({http}) => {
  const news = {codes: []};
  const readers = new Set();
  const tell = reader =>
    reader.write(`retry: 500\ndata: ${JSON.stringify(news)}\n\n`);

  http.get('/preview/news', OPEN_ROUTE, (request, reply) => {
    const reader = new PassThrough().on('close', () => readers.delete(reader));
    readers.add(reader);
    tell(reader);
    return reply
      .type('text/event-stream')
      .header('connection', 'close')
      .send(reader);
  });
  http.addHook('preClose', async () => {
    readers.forEach(reader => reader.end());
    readers.clear();
  });

  return changes => {
    Object.assign(news, changes);
    readers.forEach(tell);
  };
};
