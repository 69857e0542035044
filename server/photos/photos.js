import {mkdir} from 'node:fs/promises';
import {LIMITS} from '@dallal/rules/limits';
import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import {z} from 'zod';
import {convert} from './convert.js';
import {createLibrary} from './library.js';
import {refuse} from './refusals.js';

const MOST_BYTES = LIMITS.photoMegabytes * 1024 * 1024;

/** Streams the upload to a temporary file, which the plugin removes after the reply. */
const receive = async request => {
  if (!request.isMultipart()) {
    throw refuse('photo_missing');
  }
  if (request.headers['content-length'] > MOST_BYTES + LIMITS.jsonBytes) {
    throw refuse('photo_too_large');
  }
  const {files} = await request.saveRequestFiles().catch(error => {
    if (error.syscall) {
      throw error;
    }
    throw refuse(
      error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? 'photo_too_large'
        : 'photo_missing',
    );
  });
  if (files[0]?.fieldname !== 'photo') {
    throw refuse('photo_missing');
  }
  return files[0].filepath;
};

export const addPhotos = core => {
  const {settings, http, quotas} = core;
  const library = createLibrary(core);
  const uploads = quotas.define('uploads', {
    most: LIMITS.uploadsPerDay,
    hours: 24,
  });

  http.register(async scope => {
    await mkdir(settings.mediaDir, {recursive: true});
    await scope.register(multipart, {
      limits: {fileSize: MOST_BYTES, files: 1, fields: 8, fieldSize: 1024},
    });
    await scope.register(serveStatic, {
      root: settings.mediaDir,
      serve: false,
      maxAge: '1y',
      immutable: true,
    });

    scope.post(
      '/photos',
      {
        schema: {
          summary:
            'Upload a JPEG, PNG or WebP as multipart, in the field "photo"',
          response: {200: z.object({url: z.string()})},
        },
      },
      async request => {
        await uploads.spend(request.user.id);
        const photo = await convert(await receive(request));
        return {url: await library.save(request.user.id, photo)};
      },
    );

    scope.get(
      '/media/:name',
      {
        config: {public: true},
        logLevel: 'warn',
        schema: {
          summary: 'A photo, or with .thumb.jpg its thumbnail',
          params: z.object({name: z.string().regex(/^[\w-]+(\.thumb)?\.jpg$/)}),
        },
      },
      (request, reply) =>
        reply
          .header('x-content-type-options', 'nosniff')
          .sendFile(request.params.name),
    );
  });

  return library;
};
