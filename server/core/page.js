import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {z} from 'zod';

const templates = new Eta({
  views: fileURLToPath(new URL('..', import.meta.url)),
  cache: true,
});
const POLICY =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

export const pageQuery = z.object({
  lang: z
    .string()
    .describe('ar for Arabic. Any other gives English')
    .optional(),
});

/**
 * Sends a template, named from server/, inside the site's frame. Eta escapes what it prints.
 * `data` needs `locale` and `title`, and may hold `meta`: Open Graph properties.
 */
export const sendPage = (reply, template, data) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(
      templates.render('core/page', {
        ...data,
        body: templates.render(template, data),
      }),
    );
