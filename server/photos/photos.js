import {access, constants, mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {LIMITS} from '@dallal/rules/limits';
import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import {z} from 'zod';
import {convert} from './convert.js';
import {createLibrary} from './library.js';
import {receive} from './receive.js';
import {createTurns} from './turns.js';

// The path of a photo: receive.js, then convert.js when turns.js lets it, then library.js.

const readPhoto = async (request, inTurn) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'dallal-upload-'));
  const original = path.join(folder, 'original');
  try {
    await receive(request, original);
    return await convert(original, inTurn);
  } finally {
    await rm(folder, {recursive: true, maxRetries: 2});
  }
};

export const addPhotos = core => {
  const {settings, http, quotas} = core;
  const library = createLibrary(core);
  const takeTurns = createTurns();
  const uploads = quotas.define('uploads', {
    most: LIMITS.uploadsPerDay,
    hours: 24,
  });

  http.register(async scope => {
    await mkdir(settings.mediaDir, {recursive: true});
    await access(settings.mediaDir, constants.W_OK);
    await scope.register(multipart);
    await scope.register(serveStatic, {
      root: settings.mediaDir,
      serve: false,
      maxAge: '1y',
      immutable: true,
    });

    scope.post(
      '/photos',
      {
        config: {multipartBody: z.object({photo: z.file()})},
        schema: {
          summary: 'Upload a JPEG, PNG or WebP',
          response: {200: z.object({url: z.string()})},
        },
      },
      request => {
        const {user} = request;
        return takeTurns(user.id, async inTurn => {
          await uploads.spend(user.id);
          return {
            url: await library.save(user, await readPhoto(request, inTurn)),
          };
        });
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
          produces: ['image/jpeg'],
        },
      },
      (request, reply) => reply.sendFile(request.params.name),
    );
  });

  return library;
};
