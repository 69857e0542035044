import {fileURLToPath} from 'node:url';
import * as field from '@dallal/rules/fields';
import {Eta} from 'eta';
import {z} from 'zod';
import {requestLocale} from './http.js';

const templates = new Eta({
  views: fileURLToPath(new URL('..', import.meta.url)),
  cache: true,
});
const POLICY =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

export const pageQuery = z.object({lang: field.locale.optional()});

/** The language that the link names, or else the browser's first. */
export const pageLocale = request =>
  request.query.lang ?? requestLocale(request);

/**
 * Sends a template, named from server/, inside the site's frame. Eta escapes what it prints.
 * `data` needs `locale` and `title`, and may hold `meta`: Open Graph properties.
 */
export const sendPage = (reply, template, data) =>
  reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': POLICY,
      'x-content-type-options': 'nosniff',
      vary: 'accept-language',
    })
    .send(
      templates.render('core/page', {
        ...data,
        body: templates.render(template, data),
      }),
    );
