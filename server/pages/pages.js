import {pageQuery, sendPage} from '../core/page.js';
import {requestLocale} from '../core/request.js';
import {createTranslator} from '../core/translate.js';
import {ar} from './ar.js';
import {addDeletionPage} from './deletion.js';
import {en} from './en.js';

const t = createTranslator({en, ar});

/** The pages that work in a browser with no app: the terms, the privacy notice and deleting an account. */
export const addPages = (core, {accounts}) => {
  const {settings, http} = core;

  const pageData = (request, name) => {
    const locale = requestLocale(request);
    return {
      locale,
      title: t(locale, `${name}.title`),
      t: key => t(locale, key),
      supportEmail: settings.supportEmail,
    };
  };

  for (const name of ['terms', 'privacy']) {
    http.get(
      `/${name}`,
      {
        config: {public: true},
        schema: {
          summary: `${en[name].title}, as a page`,
          querystring: pageQuery,
          produces: ['text/html'],
        },
      },
      (request, reply) => {
        const data = pageData(request, name);
        return sendPage(reply, 'pages/notice', {
          ...data,
          sections: data.t(`${name}.sections`),
        });
      },
    );
  }

  addDeletionPage(core, {accounts, pageData});
};
