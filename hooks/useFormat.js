import {isEmail} from '@dallal/rules/contact';
import {formatAmount} from '@dallal/rules/money';
import {isolate} from '@dallal/rules/text';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../context/ConnectionContext';
import {spellPhone} from '../utils/phone';
import {timeFormats} from '../utils/time';

const useFormat = () => {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const connection = useConnection();

  return useMemo(
    () => ({
      ...timeFormats({t, language, now: () => connection.serverNow()}),
      money: (amount, currency) =>
        isolate(formatAmount(amount, currency, language)),
      name: person =>
        person.deleted ? t('kit.deletedUser') : person.displayName,
      phone: spellPhone,
      identifier: value => (isEmail(value) ? value : spellPhone(value)),
      category: name => t(`kit.categories.${name}`),
      currency: code => t(`kit.currencies.${code}`),
    }),
    [t, language, connection],
  );
};

export default useFormat;
