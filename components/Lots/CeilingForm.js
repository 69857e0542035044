import {amount as amountSchema} from '@dallal/rules/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {Content, Foot} from '../../assets/css/Kit/Sheet.styles';
import AmountField from '../Kit/AmountField';
import Banner from '../Kit/Banner';
import Button from '../Kit/Button';
import Icon from '../Kit/Icon';
import Stack from '../Kit/Stack';
import useCeiling from './useCeiling';

/** Sets or removes a private amount that a buyer will not go past. */
const CeilingForm = ({
  hint,
  isMeant = () => true,
  onDone,
  children,
  ...ceiling
}) => {
  const {show, heldIn, wording} = ceiling;
  const {currency} = show;
  const current = heldIn(show);
  const {send, sending, notice} = useCeiling(ceiling);
  const [saved, setSaved] = useState(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({amount: amountSchema(currency)})),
    defaultValues: {amount: current ?? ''},
  });

  const submit = async ({amount}) => {
    if (!sending && (await isMeant(amount))) {
      setSaved(await send(amount));
    }
  };

  // An effect, so that a late answer cannot close a sheet that was opened since.
  useEffect(() => {
    if (saved) {
      onDone();
    }
  }, [onDone, saved]);

  return (
    <>
      <Content>
        {children}
        <AmountField
          autoFocus={!current}
          selectTextOnFocus={Boolean(current)}
          control={control}
          name="amount"
          currency={currency}
          label={wording('field')}
          hint={hint}
          onSubmitEditing={handleSubmit(submit)}
        />
        {notice && <Banner {...notice} />}
        <Stack row gap={2} align="flex-start">
          <Icon name="lock-closed-outline" size={18} tone="muted" />
          <Label variant="label" weight="regular" tone="muted">
            {wording('explanation')}
          </Label>
        </Stack>
        {current && (
          <Button
            small
            variant="ghost"
            tone="danger"
            label={wording('remove')}
            disabled={sending}
            onPress={() => submit({amount: null})}
          />
        )}
      </Content>
      <Foot>
        <Button
          label={wording('save')}
          loading={sending}
          onPress={handleSubmit(submit)}
        />
      </Foot>
    </>
  );
};

export default CeilingForm;
