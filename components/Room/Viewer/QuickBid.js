import {formatAmount, groupDigits} from '@dallal/rules/money';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Paddle} from '../../../assets/css/Room/Lot.styles';
import {selectControls} from '../../../store/room/selectors';
import {typedAmount} from '../../../utils/typedAmount';
import PaddleFace from './PaddleFace';

// A press can be reported a little after the finger has lifted.
const LIFT_MS = 150;

const shortStep = step => `+${groupDigits(typedAmount(step))}`;

/** One quick button. It holds its amount from the moment the finger comes down, and bids that. */
const QuickBid = ({show, itemId, index, disabled, onBid}) => {
  const {t, i18n} = useTranslation();
  const offer = useSelector(
    state => selectControls(state, show)?.offers[index],
  );
  const [held, setHeld] = useState(null);
  const lift = useRef(null);

  const main = index === 0;
  const amount = held ?? offer;
  const step = shortStep(show.quickBids[index]);
  const action = amount
    ? t('room.bid.quick', {
        amount: formatAmount(amount, show.currency, i18n.language),
      })
    : t('room.bid.tooLarge');

  return (
    <Paddle
      label={`${action} (${step})`}
      disabled={disabled || !amount}
      delayPressIn={0}
      $main={main}
      $stacked={!main && show.quickBids.length > 3}
      onPressIn={() => {
        clearTimeout(lift.current);
        setHeld(amount);
      }}
      onPressOut={() => {
        lift.current = setTimeout(() => setHeld(null), LIFT_MS);
      }}
      onPress={() => onBid({itemId, amount})}>
      <PaddleFace main={main} step={step} amount={amount} action={action} />
    </Paddle>
  );
};

export default QuickBid;
