import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Reason} from '../../assets/css/ReportSheet.styles';
import {REPORT_REASONS} from '../../constants/reportReasons';
import useToast from '../../hooks/useToast';
import {useSendReportMutation} from '../../store/api/moderation';
import Button from '../Kit/Button';
import Icon from '../Kit/Icon';
import Sheet from '../Kit/Sheet';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import TextField from '../Kit/TextField';
import useReasonForm from './useReasonForm';

const OTHER = {key: 'other', icon: 'create-outline'};

const ReportSheet = ({target, onClose}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [chosen, setChosen] = useState(null);
  const [sendReport, {isLoading}] = useSendReportMutation();
  const reasons = REPORT_REASONS.filter(({fits}) =>
    fits.includes(target.targetType),
  );

  // The list folds away while the user writes, to leave room for the keyboard.
  const isWriting = chosen === OTHER;

  const send = async reason => {
    const {error} = await sendReport({...target, reason});
    if (error) {
      toast.refusal(error);
    } else {
      onClose();
      toast.success(t('shell.report.thanks'));
    }
  };
  const {field, submit, close} = useReasonForm(send, onClose);

  return (
    <Sheet
      visible
      title={t(`shell.report.title.${target.targetType}`)}
      onClose={close}
      footer={
        <Button
          label={t('shell.report.send')}
          disabled={!chosen}
          loading={isLoading}
          onPress={isWriting ? submit : () => send(chosen.key)}
        />
      }>
      <Text tone="muted">{t('shell.report.intro')}</Text>
      <Stack gap={2} role="radiogroup" aria-label={t('shell.report.reason')}>
        {[...(isWriting ? [] : reasons), OTHER].map(reason => {
          const checked = reason === chosen;
          const tone = checked ? 'brand' : 'muted';
          const mark = checked ? 'radio-button-on' : 'radio-button-off';
          return (
            <Reason
              key={reason.key}
              role="radio"
              aria-checked={checked}
              $checked={checked}
              title={t(`shell.report.reasons.${reason.key}`)}
              leading={<Icon name={reason.icon} tone={tone} />}
              trailing={
                <Icon name={isWriting ? 'chevron-down' : mark} tone={tone} />
              }
              onPress={() => setChosen(isWriting ? null : reason)}
            />
          );
        })}
      </Stack>
      {isWriting && (
        <TextField autoFocus label={t('shell.report.details')} {...field} />
      )}
    </Sheet>
  );
};

export default ReportSheet;
