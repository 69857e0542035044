import ar from './ar';
import en from './en';

export default {en: {translation: en}, ar: {translation: ar}};
