import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {registerDevice} from '../store/api/alerts';
import useAlertPermission from './useAlertPermission';
import useMe from './useMe';
import useSavedSwitch from './useSavedSwitch';
import useToast from './useToast';

/**
 * A saved switch that promises an alert, so it turns on only if the phone can show one.
 * Once on, it calls `onPromised`, or says that this `kind` is turned off in Settings.
 */
const useAlertSwitch = ({kind, saved, save, subject, onPromised}) => {
  const {t} = useTranslation();
  const {alerts} = useMe();
  const toast = useToast();
  const dispatch = useDispatch();
  const mayAlert = useAlertPermission();

  const turnOn = async () => {
    const device = await dispatch(registerDevice());
    const outcome = device.error ? device : await save(true);
    if (outcome.error) {
      return outcome;
    }
    if (alerts[kind]) {
      onPromised();
    } else {
      const name = t(`me.alerts.${kind}.title`);
      toast.info(t('shell.alertsSilenced', {name}));
    }
    return outcome;
  };
  const [on, choose] = useSavedSwitch(
    saved,
    next => (next ? turnOn() : save(false)),
    subject,
  );

  const chooseIfAllowed = async next => {
    if (!next || (await mayAlert())) {
      choose(next);
    }
  };

  return [on, chooseIfAllowed];
};

export default useAlertSwitch;
