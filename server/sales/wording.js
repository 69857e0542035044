import {createTranslator} from '../core/translate.js';

export const t = createTranslator({
  en: {
    deletedUser: 'Deleted user',
    columns: {
      lot: 'Lot',
      title: 'Item',
      outcome: 'Outcome',
      price: 'Price',
      amount: 'Amount',
      buyer: 'Buyer',
      phone: 'Phone',
      email: 'E-mail',
    },
    outcomes: {
      pending: 'Not opened yet',
      open: 'Open',
      sold: 'Sold',
      completed: 'Completed',
      fellThrough: 'Fell through',
      unsold: 'Unsold',
      skipped: 'Skipped',
    },
  },
  ar: {
    deletedUser: 'مستخدم محذوف',
    columns: {
      lot: 'الرقم',
      title: 'القطعة',
      outcome: 'النتيجة',
      price: 'السعر',
      amount: 'المبلغ',
      buyer: 'المشتري',
      phone: 'الهاتف',
      email: 'البريد الإلكتروني',
    },
    outcomes: {
      pending: 'بانتظار دورها',
      open: 'المزايدة جارية',
      sold: 'بيعت',
      completed: 'اكتمل البيع',
      fellThrough: 'تعثّر البيع',
      unsold: 'لم تُبَع',
      skipped: 'لم تُعرض',
    },
  },
});
