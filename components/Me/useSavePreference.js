import useToast from '../../hooks/useToast';
import {useSetPreferencesMutation} from '../../store/api/account';

const useSavePreference = () => {
  const toast = useToast();
  const [setPreferences] = useSetPreferencesMutation();
  return change => setPreferences(change).unwrap().catch(toast.refusal);
};

export default useSavePreference;
