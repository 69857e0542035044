import {createTranslator} from '../core/translate.js';

export const t = createTranslator({
  en: {
    subject: 'Your Dallal code is {{code}}',
    sms: 'Your Dallal code is {{code}}. Never share it.',
    mail: 'Your Dallal code is {{code}}\n\nIt works once, for {{limits.codeMinutes}} minutes. Never share it: we will not ask you for it.\nIf you did not ask for a code, you can ignore this message.',
  },
  ar: {
    subject: 'رمز التحقق من دلّال: {{code}}',
    sms: 'رمز التحقق من دلّال: {{code}}. لا تشاركه مع أحد.',
    mail: 'رمز التحقق من دلّال: {{code}}\n\nيُستخدم مرة واحدة خلال {{limits.codeMinutes}} دقائق. لا تشاركه مع أحد، فلن نطلبه منك أبدًا.\nإن لم تطلب الرمز فتجاهل هذه الرسالة.',
  },
});
