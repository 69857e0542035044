import {useTranslation} from 'react-i18next';
import Button from '../Kit/Button';
import Sheet from '../Kit/Sheet';
import Text from '../Kit/Text';
import TextField from '../Kit/TextField';
import useReasonForm from '../Report/useReasonForm';

const SuspendSheet = ({name, isSaving, onSuspend, onClose}) => {
  const {t} = useTranslation();
  const {field, submit, close} = useReasonForm(onSuspend, onClose);

  return (
    <Sheet
      visible
      title={t('operator.suspend.title', {name})}
      onClose={close}
      footer={
        <Button
          tone="danger"
          label={t('operator.suspend.label')}
          loading={isSaving}
          onPress={submit}
        />
      }>
      <Text tone="muted">{t('operator.suspend.message')}</Text>
      <TextField
        label={t('operator.suspend.reason')}
        hint={t('operator.suspend.reasonHint')}
        {...field}
      />
    </Sheet>
  );
};

export default SuspendSheet;
