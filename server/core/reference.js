import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {EVERY_REFUSAL} from './refusal.js';

const REFUSED = {
  description: 'A refusal',
  content: {
    'application/json': {schema: {$ref: '#/components/schemas/Refusal'}},
  },
};

const refusalSchema = () =>
  z.toJSONSchema(
    z.looseObject({
      error: z.string().describe('The reason, in English'),
      code: z.union(
        Object.entries(EVERY_REFUSAL).map(([code, [status, error]]) =>
          z.literal(code).describe(`${status}: ${error}`),
        ),
      ),
      fields: z
        .record(z.string(), z.string())
        .describe("With `invalid`, the code of each field's first problem")
        .optional(),
      retryAfterSec: z
        .int()
        .describe('With a 429, how long to wait')
        .optional(),
    }),
  );

const describeRoute = entry => {
  const {public: isPublic, multipartBody} = entry.route.config ?? {};
  const {url, schema = {}} = jsonSchemaTransform(entry);
  const replies = schema.response ?? {
    200: {description: schema.summary, type: 'string'},
  };
  return {
    url,
    schema: {
      ...schema,
      ...(isPublic && {security: []}),
      ...(multipartBody && {
        consumes: ['multipart/form-data'],
        body: z.toJSONSchema(multipartBody),
      }),
      response: {...replies, default: REFUSED},
    },
  };
};

/**
 * Serves the OpenAPI document, drawn from the routes' own schemas. A body that is streamed cannot
 * be checked by a schema, so its route describes it in `config.multipartBody`.
 */
export const addReference = async http => {
  await http.register(swagger, {
    convertConstToEnum: false,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Dallal', version: '1'},
      components: {
        schemas: {Refusal: refusalSchema()},
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
      security: [{session: []}],
    },
    transform: describeRoute,
  });
  http.get(
    '/openapi.json',
    {
      config: {public: true},
      schema: {summary: 'This reference', response: {200: z.looseObject({})}},
    },
    () => http.swagger(),
  );
};
