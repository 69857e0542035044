import {LIMITS} from '@dallal/rules/limits';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {asRefusal, invalidFields, refuse} from './refusal.js';

const UPLOAD_WITHIN_MS = 120_000;

// An address can carry a search or a signed link, and a driver's error the row it
// refused, so the log takes named fields only.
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
  reply.code(status).type('application/json').send(body);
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

  // Many clients label every request as JSON, including those that have no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );

  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Dallal', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
      security: [{session: []}],
    },
    transform: entry => {
      const {schema, url} = jsonSchemaTransform(entry);
      return {
        url,
        schema: entry.route.config?.public ? {...schema, security: []} : schema,
      };
    },
  });
  http.get(
    '/openapi.json',
    {config: {public: true}, schema: {summary: 'This reference'}},
    () => http.swagger(),
  );

  return http;
};

/** The server's address as the public reaches it, for links that leave the app. */
export const publicOrigin = (settings, request) =>
  settings.publicUrl ?? `${request.protocol}://${request.host}`;

export const requestLocale = request =>
  /^ar\b/i.test(request.headers['accept-language']) ? 'ar' : 'en';
