import {createTranslator} from '../core/translate.js';

export const t = createTranslator({
  en: {
    reminder: {
      title: 'Starting within {{minutes}} minutes',
      body: '{{title}}, with {{name}}',
    },
    live: {
      title: '{{name}} is live',
      body: '{{title}} has started. Tap to join.',
    },
    cancelled: {
      title: 'Show cancelled',
      body: '{{title}} will not take place.',
    },
    lot_next: {
      title: 'Your lot is next',
      body: '{{title}} is about to come up. Tap to join.',
    },
    lot_open: {
      title: 'Bidding is open',
      body: '{{title}} is up now. Tap to bid.',
    },
    lot_changed: {
      title: 'The seller changed a lot',
      body: 'Your secret maximum on {{title}} still stands. Check that you still want it.',
    },
    won: {
      title: 'You won',
      body: '{{title}} is yours for {{price}}. Contact the seller to arrange it.',
    },
    fell_through: {
      title: 'Sale fell through',
      body: '{{name}} marked your purchase of {{title}} as fallen through.',
    },
    offer: {
      title: 'A second chance',
      body: '{{name}} offers you {{title}} at your bid of {{price}}.',
    },
    offer_accepted: {
      title: 'Offer accepted',
      body: '{{name}} is buying {{title}} for {{price}}.',
    },
    offer_declined: {
      title: 'Offer declined',
      body: '{{name}} passed on {{title}}.',
    },
    offer_expired: {
      title: 'Offer expired',
      body: 'Your offer of {{title}} got no answer.',
    },
  },
  ar: {
    reminder: {
      title: 'يبدأ المزاد خلال {{minutes}} دقيقة',
      body: 'استعد لـ«{{title}}» مع {{name}}.',
    },
    live: {
      title: 'بدأ بث {{name}}',
      body: 'انطلق «{{title}}» الآن. اضغط للدخول.',
    },
    cancelled: {title: 'أُلغي المزاد', body: 'لن يُقام «{{title}}».'},
    lot_next: {
      title: 'قطعتك هي التالية',
      body: 'اقترب دور «{{title}}». اضغط للدخول.',
    },
    lot_open: {title: 'بدأت المزايدة', body: 'حان دور «{{title}}». زايِد الآن.'},
    lot_changed: {
      title: 'عدّل البائع قطعة تهمّك',
      body: 'ما زال حدّك الأقصى السري على «{{title}}» ساريًا. راجع القطعة بعد التعديل.',
    },
    won: {
      title: 'مبروك، فزت',
      body: 'رست عليك «{{title}}» بسعر {{price}}. تواصل مع البائع لإتمام الشراء.',
    },
    fell_through: {
      title: 'تعثّر البيع',
      body: 'أفاد البائع {{name}} بأن بيع «{{title}}» لم يتم.',
    },
    offer: {
      title: 'فرصة ثانية',
      body: 'يعرض عليك البائع {{name}} شراء «{{title}}» بقيمة مزايدتك: {{price}}.',
    },
    offer_accepted: {
      title: 'قُبل عرضك',
      body: 'بيعت «{{title}}» إلى {{name}} بسعر {{price}}.',
    },
    offer_declined: {
      title: 'لم يُقبل عرضك',
      body: 'وصلك اعتذار من {{name}} عن شراء «{{title}}».',
    },
    offer_expired: {
      title: 'انتهت مهلة العرض',
      body: 'لم يصل ردّ على عرضك لبيع «{{title}}».',
    },
  },
});
