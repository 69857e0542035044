import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Button from '../../Kit/Button';
import OpenLot from '../OpenLot';
import BidControls from './BidControls';
import Position from './Position';
import TypedBidSheet from './TypedBidSheet';

const Bidding = ({show, item, compact, onInspect}) => {
  const {t} = useTranslation();
  const [typing, setTyping] = useState(false);
  return (
    <>
      <OpenLot show={show} item={item} onPress={() => onInspect(item)} />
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
