import {useTranslation} from 'react-i18next';
import {useRequestCodeMutation} from '../../store/api/account';

// Asking again too soon is no failure: the code sent a moment ago still works.
const isFailure = error => Boolean(error) && error.code !== 'code_too_soon';

const useCodeRequest = onSent => {
  const {i18n} = useTranslation();
  const [requestCode, state] = useRequestCodeMutation();

  return {
    isSending: state.isLoading,
    refusal: isFailure(state.error) ? state.error : undefined,
    reset: state.reset,
    send: async identifier => {
      const {data, error} = await requestCode({
        identifier,
        locale: i18n.language,
      });
      if (!isFailure(error)) {
        const waitSec = data?.resendAfterSec ?? error.retryAfterSec;
        onSent({identifier, resendAt: Date.now() + waitSec * 1000});
      }
    },
  };
};

export default useCodeRequest;
