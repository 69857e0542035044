import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import useCurrencyOptions from '../../hooks/useCurrencyOptions';
import useFormat from '../../hooks/useFormat';
import useLanguage from '../../hooks/useLanguage';
import useMe from '../../hooks/useMe';
import {
  appearanceChosen,
  APPEARANCES,
  selectAppearance,
} from '../../store/settings';
import Card from '../Kit/Card';
import ChipChoices from '../Kit/ChipChoices';
import Field from '../Kit/Field';
import Select from '../Kit/Select';
import useSavePreference from './useSavePreference';

const DisplaySettings = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const me = useMe();
  const language = useLanguage();
  const appearance = useSelector(selectAppearance);
  const currencies = useCurrencyOptions();
  const save = useSavePreference();

  return (
    <Card>
      <Field label={language.label}>
        <ChipChoices {...language} />
      </Field>
      <Field label={t('me.appearance.title')}>
        <ChipChoices
          label={t('me.appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`me.appearance.${value}`),
          }))}
          value={appearance}
          onChange={chosen => dispatch(appearanceChosen(chosen))}
        />
      </Field>
      <Field
        label={t('entry.profile.currency')}
        hint={t('entry.profile.currencyHint')}>
        <Select
          label={t('entry.profile.currency')}
          shown={format.currency(me.currency)}
          options={currencies}
          value={me.currency}
          onChange={currency => save({currency})}
        />
      </Field>
    </Card>
  );
};

export default DisplaySettings;
