import {LIMITS} from '@dallal/rules/limits';
import Fastify from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {addReference} from './reference.js';
import {asRefusal, invalidFields, refuse} from './refusal.js';
import {sendRefusalPage} from './refusalPage.js';
import {wantsPage} from './request.js';

const UPLOAD_WITHIN_MS = 120_000;

// The log takes named fields only: a URL can hold a search or a signed link, and a
// database error can hold the row that it refused.
const serializers = {
  req: request => ({method: request.method, route: request.routeOptions.url}),
  err: error =>
    error && {
      type: error.name,
      code: error.code,
      message: error.message,
      stack: error.stack,
    },
};

const refusalFor = (error, log) => {
  if (error.validation) {
    return invalidFields(
      error.validation.map(({instancePath, message}) => ({
        path: instancePath.split('/').slice(1),
        message,
      })),
    );
  }
  if (error.statusCode < 500) {
    return refuse(
      {403: 'not_found', 404: 'not_found', 413: 'too_large'}[
        error.statusCode
      ] ?? 'invalid',
    );
  }
  return asRefusal(error, log);
};

const sendRefusal = (error, request, reply) => {
  const {status, body} = refusalFor(error, request.log);
  reply.code(status);
  if (body.retryAfterSec) {
    reply.header('retry-after', body.retryAfterSec);
  }
  if (wantsPage(request)) {
    sendRefusalPage(request, reply);
  } else {
    reply.type('application/json').send(body);
  }
};

/** Clients label a request that has no body as JSON or as a form, and leave `?cursor=` empty for a first page. */
const readEmptyAsAbsent = http => {
  const parsers = {
    'application/json': http.getDefaultJsonParser('error', 'error'),
    '*': (request, body, done) =>
      done(refuse('invalid', {error: 'Send the body as application/json'})),
  };
  for (const [type, parse] of Object.entries(parsers)) {
    http.addContentTypeParser(
      type,
      {parseAs: 'string'},
      (request, body, done) =>
        body === '' ? done(null) : parse(request, body, done),
    );
  }
  http.addHook('preValidation', async request => {
    request.query = Object.fromEntries(
      Object.entries(request.query).filter(([, value]) => value !== ''),
    );
  });
};

/** Behind a proxy that is not named, all users share one allowance of sign-in codes, and nothing else would say why. */
const warnOfUnnamedProxy = http => {
  let warned = false;
  http.addHook('onRequest', async ({headers}) => {
    if (!warned && headers['x-forwarded-for']) {
      warned = true;
      http.log.warn(
        'a forwarded address was ignored: name your proxy in TRUSTED_PROXIES',
      );
    }
  });
};

/** Fastify with zod schemas, one shape of refusal, and OpenAPI drawn from the routes. */
export const createHttp = async ({settings, logStream}) => {
  const http = Fastify({
    logger: {level: settings.logLevel, serializers, stream: logStream},
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: UPLOAD_WITHIN_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendRefusal,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendRefusal);
  http.setNotFoundHandler((request, reply) =>
    sendRefusal(refuse('not_found'), request, reply),
  );

  // A phone's HTTP cache would keep contacts on its disk after a sign-out.
  http.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });
  if (settings.trustedProxies.length === 0) {
    warnOfUnnamedProxy(http);
  }
  readEmptyAsAbsent(http);
  await addReference(http);
  return http;
};
