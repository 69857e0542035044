import {amount as amountSchema} from '@dallal/rules/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {Content, Foot} from '../../assets/css/Kit/Sheet.styles';
import useFormat from '../../hooks/useFormat';
import useRefusalText from '../../hooks/useRefusalText';
import useToast from '../../hooks/useToast';
import AmountField from './AmountField';
import Banner from './Banner';
import Button from './Button';
import Icon from './Icon';
import Stack from './Stack';

/** Sets or removes a private amount that a buyer will not go past. */
const CeilingForm = ({
  wording,
  current,
  currency,
  hint,
  save,
  onDone,
  children,
}) => {
  const format = useFormat();
  const toast = useToast();
  const refusalText = useRefusalText();
  const [saving, setSaving] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({amount: amountSchema(currency)})),
    defaultValues: {amount: current ?? ''},
  });

  const send = async ({amount}) => {
    setSaving(true);
    const {error} = await save(amount);
    setSaving(false);
    setRefusal(error);
    if (!error) {
      toast.success(
        amount
          ? wording('saved', {amount: format.money(amount, currency)})
          : wording('removed'),
      );
      onDone();
    }
  };

  return (
    <>
      <Content>
        {children}
        <AmountField
          selectTextOnFocus={Boolean(current)}
          control={control}
          name="amount"
          currency={currency}
          label={wording('field')}
          hint={hint}
          onSubmitEditing={handleSubmit(send)}
        />
        {refusal && (
          <Banner
            tone="danger"
            message={refusalText({
              ...refusal,
              min: refusal.min && format.money(refusal.min, currency),
            })}
          />
        )}
        <Stack row gap={2} align="flex-start">
          <Icon name="lock-closed-outline" size={18} tone="muted" />
          <Label variant="label" weight="regular" tone="muted">
            {wording('explanation')}
          </Label>
        </Stack>
      </Content>
      <Foot>
        <Button
          label={wording('save')}
          loading={saving}
          onPress={handleSubmit(send)}
        />
        {current && (
          <Button
            small
            variant="ghost"
            tone="danger"
            label={wording('remove')}
            disabled={saving}
            onPress={() => send({amount: null})}
          />
        )}
      </Foot>
    </>
  );
};

export default CeilingForm;
