import {useState} from 'react';
import {useDispatch} from 'react-redux';
import useFormat from '../../hooks/useFormat';
import useRefusalText from '../../hooks/useRefusalText';
import useToast from '../../hooks/useToast';
import {readSettledShow} from '../../store/ceilings';
import {isInDoubt} from '../../store/doubt';

/**
 * Gives `send(amount)`, which saves a maximum or a budget and resolves to whether it did, and
 * the `notice` to show meanwhile. If the answer is lost, `heldIn(show)` tells what became of it.
 */
const useCeiling = ({show, heldIn, save, wording, describeSaved}) => {
  const dispatch = useDispatch();
  const format = useFormat();
  const toast = useToast();
  const refusalText = useRefusalText();
  const [sending, setSending] = useState(false);
  const [notice, setNotice] = useState(null);

  const findOut = async (amount, {expiresAt}) => {
    setNotice({tone: 'warning', message: wording('doubted')});
    const settled = await dispatch(readSettledShow(show.id, expiresAt));
    const saved = Boolean(settled?.id) && heldIn(settled) === amount;
    setNotice(null);
    // A toast, because the sheet may have been closed during the wait.
    if (settled && !saved) {
      toast.error(wording('unchanged'));
    }
    return saved;
  };

  const deliver = async amount => {
    const {error} = await save(amount);
    if (!error) {
      return true;
    }
    if (isInDoubt(error)) {
      return findOut(amount, error);
    }
    const min = error.min && format.money(error.min, show.currency);
    const message =
      error.code === 'bid_expired'
        ? wording('unchanged')
        : refusalText({...error, min});
    setNotice({tone: 'danger', message});
    return false;
  };

  const send = async amount => {
    setNotice(null);
    setSending(true);
    const saved = await deliver(amount);
    setSending(false);
    if (saved) {
      toast.success(amount ? describeSaved(amount) : wording('removed'));
    }
    return saved;
  };

  return {send, sending, notice};
};

export default useCeiling;
