import {sendPage} from './page.js';
import {requestLocale} from './request.js';
import {createTranslator} from './translate.js';

const t = createTranslator({
  en: {
    gone: {
      title: 'This link does not work',
      advice:
        'It may have expired, or what it led to is no longer available. Get a new one in Dallal.',
    },
    down: {
      title: 'Dallal cannot answer right now',
      advice: 'Try again in a moment.',
    },
  },
  ar: {
    gone: {
      title: 'هذا الرابط لا يعمل',
      advice:
        'ربما انتهت صلاحيته أو لم يعد محتواه متاحًا. احصل على رابط جديد من دلّال.',
    },
    down: {title: 'تعذّر الوصول إلى دلّال الآن', advice: 'حاول بعد قليل.'},
  },
});

/** What someone who followed a link sees in place of a refusal's JSON. */
export const sendRefusalPage = (request, reply) => {
  const locale = requestLocale(request);
  return sendPage(reply, 'core/refusalPage', {
    locale,
    ...t(locale, reply.statusCode < 500 ? 'gone' : 'down'),
  });
};
