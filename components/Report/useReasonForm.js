import {reportForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import useConfirmDiscard from '../../hooks/useConfirmDiscard';

const resolver = zodResolver(reportForm.pick({reason: true}));

/** A sheet's written reason: the props of its `field`, and a `close` that asks before losing it. */
const useReasonForm = (onSend, onClose) => {
  const confirmDiscard = useConfirmDiscard();
  const {control, handleSubmit, formState} = useForm({
    resolver,
    defaultValues: {reason: ''},
  });
  const {isDirty} = formState;

  return {
    field: {control, name: 'reason', limit: LIMITS.reason, multiline: true},
    submit: handleSubmit(({reason}) => onSend(reason)),
    close: () => confirmDiscard(isDirty, onClose),
  };
};

export default useReasonForm;
