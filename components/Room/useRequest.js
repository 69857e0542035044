import {useConnection} from '../../context/ConnectionContext';
import useToast from '../../hooks/useToast';

/** Gives `ask(event, payload)`, which shows a refusal and resolves to whether it was done. */
const useRequest = () => {
  const connection = useConnection();
  const toast = useToast();
  return async (event, payload) => {
    const answer = await connection.request(event, payload);
    if (!answer.ok) {
      toast.refusal(answer);
    }
    return Boolean(answer.ok);
  };
};

export default useRequest;
