import {CATEGORIES} from '@dallal/rules/catalogue';
import {LIMITS} from '@dallal/rules/limits';
import {toDecimal, unitOf} from '@dallal/rules/money';
import {showAllows} from '@dallal/rules/shows';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Half} from '../../assets/css/ShowEditor.styles';
import {CATEGORY_LOOKS} from '../../constants/categories';
import useCurrencyOptions from '../../hooks/useCurrencyOptions';
import useFormat from '../../hooks/useFormat';
import AmountField from '../Kit/AmountField';
import Card from '../Kit/Card';
import ChipField from '../Kit/ChipField';
import Field from '../Kit/Field';
import SelectField from '../Kit/SelectField';
import Stack from '../Kit/Stack';
import TextField from '../Kit/TextField';
import PhotoField from './Photos/PhotoField';

const ShowFields = ({control, uploads, show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const currencies = useCurrencyOptions();
  const currency = useWatch({control, name: 'currency'});
  const {quickBids: stepsError} = useFormState({control}).errors;
  const fixed = act => Boolean(show) && !showAllows(show, act);

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('selling.show.title')}
          placeholder={t('selling.show.titleExample')}
          limit={LIMITS.title}
        />
        <ChipField
          multiple
          control={control}
          name="categories"
          label={t('selling.show.categories')}
          options={CATEGORIES.map(value => ({
            value,
            label: format.category(value),
            icon: CATEGORY_LOOKS[value].icon,
            tone: CATEGORY_LOOKS[value].color,
          }))}
        />
        <PhotoField
          optional
          uploads={uploads}
          label={t('selling.show.cover')}
          hint={t('selling.show.coverHint')}
        />
      </Card>
      <Card title={t('selling.show.bidding')}>
        <SelectField
          control={control}
          name="currency"
          label={t('selling.show.currency')}
          hint={fixed('changeCurrency') && t('selling.show.currencyFixed')}
          disabled={fixed('changeCurrency')}
          options={currencies}
        />
        <Field
          error={(stepsError?.root ?? stepsError)?.message}
          hint={t(
            fixed('changeQuickBids')
              ? 'selling.show.quickBidsFixed'
              : 'selling.show.quickBidsHint',
            {
              step: format.money(
                toDecimal(unitOf(currency), currency),
                currency,
              ),
            },
          )}>
          <Stack row wrap align="flex-start">
            {Array.from({length: LIMITS.quickBids}, (box, index) => (
              <Half key={index}>
                <AmountField
                  control={control}
                  name={`quickBids.${index}`}
                  label={t('selling.show.quickBid', {number: index + 1})}
                  currency={currency}
                  readOnly={fixed('changeQuickBids')}
                />
              </Half>
            ))}
          </Stack>
        </Field>
      </Card>
    </>
  );
};

export default ShowFields;
