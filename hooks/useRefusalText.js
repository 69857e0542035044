import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Words a refusal in the user's language, with its extra fields filled in. */
const useRefusalText = () => {
  const {t} = useTranslation();
  return useCallback(
    refusal =>
      t([`refusals.${refusal?.code}`, 'refusals.internal'], {replace: refusal}),
    [t],
  );
};

export default useRefusalText;
