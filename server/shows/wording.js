import {createTranslator} from '../core/translate.js';

export const t = createTranslator({
  en: {
    name: 'Dallal',
    about:
      'Dallal is the live auction app. You need it on your phone to watch and bid.',
    seller: 'Hosted by {{name}}',
    open: 'Open in Dallal',
    join: 'Join in Dallal',
    when: {
      scheduled: '{{time}}',
      late: 'Running late',
      live: 'Live now',
      ended: 'This show has ended',
      cancelled: 'This show was cancelled',
    },
  },
  ar: {
    name: 'دلّال',
    about: 'دلّال تطبيق المزادات المباشرة. ثبّته على هاتفك لتشاهد وتزايد.',
    seller: 'البائع: {{name}}',
    open: 'افتح في دلّال',
    join: 'ادخل المزاد في دلّال',
    when: {
      scheduled: '{{time}}',
      late: 'تأخّر عن موعده',
      live: 'مباشر الآن',
      ended: 'انتهى هذا المزاد',
      cancelled: 'أُلغي هذا المزاد',
    },
  },
});
