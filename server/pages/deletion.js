import * as field from '@dallal/rules/fields';
import formBody from '@fastify/formbody';
import {z} from 'zod';
import {pageQuery, sendPage} from '../core/page.js';
import {asRefusal, check} from '../core/refusal.js';

const typedForm = z.object({
  identifier: z.string(),
  code: z.string().optional(),
});
const cleanForm = z.object({
  identifier: field.identifier,
  code: field.signInCode.optional(),
});

/** Two steps in one plain form: ask for a code, then confirm with it. It never says whether an account exists. */
export const addDeletionPage = ({http, db, log}, {accounts, pageData}) => {
  /** Does the step that the form was filled in for, and gives the next. */
  const advance = async (request, locale) => {
    const {identifier, code} = check(cleanForm, request.body);
    if (!code) {
      await accounts.codes.send({identifier, locale, address: request.ip});
      return {step: 'code', identifier};
    }
    await accounts.codes.redeem({identifier, code});
    const user = await db.row('SELECT id FROM users WHERE auth_subject = $1', [
      identifier,
    ]);
    if (user) {
      await accounts.deleteAccount(user.id);
    }
    return {step: 'done'};
  };

  http.register(async scope => {
    await scope.register(formBody);

    scope.get(
      '/delete-account',
      {
        config: {public: true},
        schema: {
          summary: 'The page that deletes an account without the app',
          produces: ['text/html'],
          querystring: pageQuery,
        },
      },
      (request, reply) =>
        sendPage(reply, 'pages/deletion', {
          ...pageData(request, 'deletion'),
          step: 'identifier',
          identifier: '',
        }),
    );

    scope.post(
      '/delete-account',
      {
        config: {public: true},
        schema: {
          summary: "That page's form",
          querystring: pageQuery,
          body: typedForm,
          consumes: ['application/x-www-form-urlencoded'],
          produces: ['text/html'],
        },
      },
      async (request, reply) => {
        const data = pageData(request, 'deletion');
        const next = await advance(request, data.locale).catch(error => {
          const {
            status,
            body: {code, fields = {}},
          } = asRefusal(error, log);
          reply.code(status);
          return {
            step: 'code' in request.body ? 'code' : 'identifier',
            identifier: request.body.identifier,
            problem: Object.keys(fields)[0] ?? code,
          };
        });
        return sendPage(reply, 'pages/deletion', {...data, ...next});
      },
    );
  });
};
