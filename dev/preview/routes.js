import path from 'node:path';

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.map': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

export const OPEN_ROUTE = {config: {public: true}, schema: {hide: true}};

/** Serves the preview from the server's own port, so that the app needs no cross-origin rules. */
export const addPreview = ({http}, currentFiles) => {
  http.get('/preview/*', OPEN_ROUTE, (request, reply) => {
    const name = request.params['*'];
    const file = currentFiles().get(name);
    return file
      ? reply.type(TYPES[path.extname(name)]).send(file.contents)
      : reply.callNotFound();
  });
};
