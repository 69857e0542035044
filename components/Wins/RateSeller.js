import {ratingForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useField from '../../hooks/useField';
import useToast from '../../hooks/useToast';
import {useRateSellerMutation} from '../../store/api/wins';
import Button from '../Kit/Button';
import Field from '../Kit/Field';
import Sheet from '../Kit/Sheet';
import StarsInput from '../Kit/StarsInput';
import Text from '../Kit/Text';
import TextField from '../Kit/TextField';

// The form lives outside the sheet, so closing the sheet keeps what was typed.
const RateSeller = ({win}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [visible, setVisible] = useState(false);
  const [rateSeller, {isLoading, isSuccess}] = useRateSellerMutation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(ratingForm),
    defaultValues: {stars: 0, comment: ''},
  });
  const {field: stars, frame} = useField({control, name: 'stars'});

  const send = handleSubmit(async rating => {
    const {error} = await rateSeller({itemId: win.id, ...rating});
    if (error) {
      toast.refusal(error);
    } else {
      setVisible(false);
      toast.success(t('wins.rating.sent'));
    }
  });

  return (
    <>
      <Button
        small
        icon="star"
        label={t('wins.rating.open')}
        disabled={isSuccess}
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        onClose={() => setVisible(false)}
        title={t('wins.rating.open')}
        footer={
          <Button
            label={t('wins.rating.send')}
            loading={isLoading}
            onPress={send}
          />
        }>
        <Text align="center">
          {t('wins.rating.question', {seller: win.seller.displayName})}
        </Text>
        <Field {...frame}>
          <StarsInput value={stars.value} onChange={stars.onChange} />
          <Text variant="label" tone="muted" align="center">
            {t(`wins.rating.verdict.${stars.value}`)}
          </Text>
        </Field>
        <TextField
          control={control}
          name="comment"
          label={t('wins.rating.comment')}
          hint={t('wins.rating.public')}
          limit={LIMITS.comment}
          optional
          multiline
        />
      </Sheet>
    </>
  );
};

export default RateSeller;
