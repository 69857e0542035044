import {LIMITS} from '@dallal/rules/limits';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Half} from '../../assets/css/ShowEditor.styles';
import AmountField from '../Kit/AmountField';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import Stack from '../Kit/Stack';
import TextField from '../Kit/TextField';
import PhotoField from './Photos/PhotoField';
import TimerField from './TimerField';

const ItemFields = ({form, uploads, currency, lastDescription, readOnly}) => {
  const {t} = useTranslation();
  const {control, setFocus, setValue} = form;
  const undescribed = useWatch({
    control,
    name: 'description',
    compute: typed => typed === '',
  });
  const field = name => ({
    control,
    name,
    readOnly,
    label: t(`selling.item.${name}`),
  });
  const leadingTo = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  });

  return (
    <>
      <Card>
        <PhotoField
          uploads={uploads}
          disabled={readOnly}
          label={t('selling.photos.label')}
          hint={t(
            uploads.photos.length > 0
              ? 'selling.photos.arrangeHint'
              : 'selling.photos.addHint',
          )}
        />
        <TextField
          limit={LIMITS.title}
          placeholder={t('selling.item.titleExample')}
          {...field('title')}
          {...leadingTo('startPrice')}
        />
        <Stack row wrap align="flex-start">
          <Half>
            <AmountField
              selectTextOnFocus
              currency={currency}
              hint={t('selling.item.startHint')}
              {...field('startPrice')}
              {...leadingTo('reservePrice')}
            />
          </Half>
          <Half>
            <AmountField
              currency={currency}
              placeholder={t('kit.optional')}
              hint={t('selling.item.reserveHint')}
              {...field('reservePrice')}
              {...leadingTo('description')}
            />
          </Half>
        </Stack>
        <TextField
          optional
          multiline
          limit={LIMITS.description}
          placeholder={t('selling.item.descriptionExample')}
          {...field('description')}
        />
        {Boolean(lastDescription) && undescribed && (
          <Button
            small
            variant="ghost"
            icon="copy-outline"
            label={t('selling.item.sameDescription')}
            onPress={() =>
              setValue('description', lastDescription, {shouldDirty: true})
            }
          />
        )}
      </Card>
      <Card>
        <TimerField control={control} readOnly={readOnly} />
      </Card>
    </>
  );
};

export default ItemFields;
