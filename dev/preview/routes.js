import path from 'node:path';
import {picture, PICTURE_NAMES} from '../pictures/pictures.js';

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
  let shots = 0;
  http.get('/preview/camera.jpg', OPEN_ROUTE, (request, reply) => {
    reply.type('image/jpeg');
    return picture(PICTURE_NAMES[shots++ % PICTURE_NAMES.length]);
  });
  for (const url of ['/', '/preview']) {
    http.get(url, OPEN_ROUTE, (request, reply) => reply.redirect('/preview/'));
  }
  http.get('/preview/*', OPEN_ROUTE, (request, reply) => {
    const name = request.params['*'] || 'page.html';
    const file = currentFiles().get(name);
    return file
      ? reply.type(TYPES[path.extname(name)]).send(file.contents)
      : reply.callNotFound();
  });
};
