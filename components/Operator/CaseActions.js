import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WideButton} from '../../assets/css/Kit/WideButton.styles';
import useFormat from '../../hooks/useFormat';
import ActionSheet from '../Kit/ActionSheet';
import Stack from '../Kit/Stack';
import {ACT_LOOKS, TAKE_DOWN} from './acts';
import SuspendSheet from './SuspendSheet';
import useAct from './useAct';

const CaseActions = ({target}) => {
  const {t} = useTranslation();
  const {act, askThenAct, isActing} = useAct(target);
  const [isChoosing, setChoosing] = useState(false);
  const [isSuspending, setSuspending] = useState(false);
  const {subject, targetType} = target;
  const name = useFormat().name(subject);
  const takeDown = TAKE_DOWN[targetType];

  const suspend = async reason => {
    if (await act('suspend', reason)) {
      setSuspending(false);
    }
  };

  const choice = (action, onPress) => ({
    label: t(`operator.${action}.label`),
    icon: ACT_LOOKS[action].icon,
    destructive: true,
    onPress,
  });
  const choices = [
    takeDown && choice(takeDown, () => askThenAct(takeDown)),
    !subject.suspended && choice('suspend', () => setSuspending(true)),
  ].filter(Boolean);
  const first =
    choices.length > 1
      ? {label: t('operator.decide'), onPress: () => setChoosing(true)}
      : choices[0];

  return (
    <Stack row wrap gap={2}>
      <WideButton
        small
        variant="outline"
        tone="text"
        label={t('operator.dismiss.label')}
        disabled={isActing}
        onPress={() => askThenAct('dismiss')}
      />
      {first && (
        <WideButton
          small
          variant="secondary"
          tone="danger"
          label={first.label}
          disabled={isActing}
          onPress={first.onPress}
        />
      )}
      <ActionSheet
        visible={isChoosing}
        title={t('operator.about', {name})}
        actions={choices}
        onClose={() => setChoosing(false)}
      />
      {isSuspending && (
        <SuspendSheet
          name={name}
          isSaving={isActing}
          onSuspend={suspend}
          onClose={() => setSuspending(false)}
        />
      )}
    </Stack>
  );
};

export default CaseActions;
