import {reportForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useConfirmDiscard from '../../hooks/useConfirmDiscard';
import Button from '../Kit/Button';
import Sheet from '../Kit/Sheet';
import Text from '../Kit/Text';
import TextField from '../Kit/TextField';

const reasonForm = reportForm.pick({reason: true});

const SuspendSheet = ({name, isSaving, onSuspend, onClose}) => {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(reasonForm),
    defaultValues: {reason: ''},
  });

  return (
    <Sheet
      visible
      title={t('operator.suspend.title', {name})}
      onClose={() => confirmDiscard(isDirty, onClose)}
      footer={
        <Button
          tone="danger"
          label={t('operator.suspend.label')}
          loading={isSaving}
          onPress={handleSubmit(({reason}) => onSuspend(reason))}
        />
      }>
      <Text tone="muted">{t('operator.suspend.message')}</Text>
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('operator.suspend.reason')}
        hint={t('operator.suspend.reasonHint')}
        limit={LIMITS.reason}
      />
    </Sheet>
  );
};

export default SuspendSheet;
