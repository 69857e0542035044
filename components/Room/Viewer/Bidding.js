import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Button from '../../Kit/Button';
import Countdown from '../Countdown';
import LivePrice from '../LivePrice';
import LotHeading from '../LotHeading';
import BidControls from './BidControls';
import Position from './Position';
import TypedBidSheet from './TypedBidSheet';

const Bidding = ({show, item, compact, onInspect}) => {
  const {t} = useTranslation();
  const [typing, setTyping] = useState(false);
  return (
    <>
      <LotHeading
        item={item}
        trailing={<Countdown />}
        onPress={() => onInspect(item)}>
        <LivePrice currency={show.currency} />
      </LotHeading>
      <Position show={show} />
      {compact ? (
        <Button
          small
          variant="secondary"
          label={t('room.bid.resume')}
          onPress={Keyboard.dismiss}
        />
      ) : (
        <BidControls
          show={show}
          itemId={item.id}
          onType={() => setTyping(true)}
        />
      )}
      {typing && (
        <TypedBidSheet
          show={show}
          itemId={item.id}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
};

export default Bidding;
