import {useTranslation} from 'react-i18next';
import useAlertSwitch from '../../hooks/useAlertSwitch';
import useToast from '../../hooks/useToast';
import {useSetCallMutation} from '../../store/api/browse';
import IconButton from '../Kit/IconButton';
import SwitchRow from '../Kit/SwitchRow';

const CallStar = ({item, explained, ...props}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [setCall] = useSetCallMutation();
  const [called, choose] = useAlertSwitch({
    kind: 'lots',
    subject: item.id,
    saved: Boolean(item.called),
    save: on => setCall({showId: item.showId, itemId: item.id, on}),
    onPromised: () => !explained && toast.success(t('kit.call.promise')),
  });
  const icon = called ? 'star' : 'star-outline';

  return explained ? (
    <SwitchRow
      icon={icon}
      tone="warning"
      title={t('kit.call.title')}
      subtitle={t('kit.call.promise')}
      value={called}
      onChange={choose}
    />
  ) : (
    <IconButton
      icon={icon}
      tone={called ? 'warning' : 'muted'}
      label={t('kit.call.label', {title: item.title})}
      selected={called}
      onPress={() => choose(!called)}
      {...props}
    />
  );
};

export default CallStar;
