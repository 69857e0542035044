import {LOCALES} from '@dallal/rules/catalogue';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {localeChosen, selectLocale} from '../store/settings';

/** The app's language, as the props of a choice. Each is named in its own script. */
const useLanguage = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return {
    label: t('shell.language'),
    options: LOCALES.map(lng => ({
      value: lng,
      label: t('shell.languageName', {lng}),
    })),
    value: useSelector(selectLocale),
    onChange: locale => dispatch(localeChosen(locale)),
  };
};

export default useLanguage;
