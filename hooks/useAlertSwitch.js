import useAlertPermission from './useAlertPermission';
import useSavedSwitch from './useSavedSwitch';

/** A saved switch that promises an alert, so it turns on only if one can arrive. */
const useAlertSwitch = (saved, save, subject) => {
  const ensureAlerts = useAlertPermission();
  const [on, choose] = useSavedSwitch(saved, save, subject);

  const chooseIfAllowed = async next => {
    if (!next || (await ensureAlerts())) {
      choose(next);
    }
  };

  return [on, chooseIfAllowed];
};

export default useAlertSwitch;
