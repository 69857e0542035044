import {stripDirectionMarks} from '@dallal/rules/text';
import {Platform} from 'react-native';

// Other apps may draw our invisible direction marks as boxes.
const encodeText = text => encodeURIComponent(stripDirectionMarks(text));

const BEFORE_SMS_BODY = Platform.select({ios: '&', default: '?'});

/** Links that open another app on the phone. Each `phone` is in E.164. */
export const contactLinks = {
  call: phone => `tel:${phone}`,
  sms: (phone, text) =>
    `sms:${phone}${BEFORE_SMS_BODY}body=${encodeText(text)}`,
  whatsApp: (phone, text) =>
    `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeText(text)}`,
  email: (address, text) =>
    `mailto:${address.split('@').map(encodeURIComponent).join('@')}?body=${encodeText(text)}`,
};
