import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useKeyboardOpen from '../../../hooks/useKeyboardOpen';
import useResting from '../../../hooks/useResting';
import {selectOpenId} from '../../../store/room/selectors';
import Arrived from '../Arrived';
import {itemOf, nextItem} from '../lots';
import RailButton from '../RailButton';
import Stage from '../Stage';
import StreamSignal from '../StreamSignal';
import useRoom from '../useRoom';
import useStream from '../useStream';
import Announcer from './Announcer';
import Bidding from './Bidding';
import Ceilings from './Ceilings';
import Interval from './Interval';
import SellerBand from './SellerBand';
import ViewerSheets from './ViewerSheets';

const ViewerRoom = ({show}) => {
  const {t} = useTranslation();
  const video = useStream(show, 'subscribe');
  const keyboardShown = useKeyboardOpen();
  const joined = useRoom(room => room.joined);
  const hostLeftAt = useRoom(room => room.hostLeftAt);
  const open = itemOf(show, useSelector(selectOpenId));
  const resting = useResting(open?.id);
  const [sheet, setSheet] = useState(null);

  const featured = open ?? nextItem(show);
  const breaks = [video.brokenAt, hostLeftAt && Date.parse(hostLeftAt)].filter(
    Boolean,
  );
  const inspect = item => setSheet({name: 'lot', itemId: item.id});

  return (
    <Stage
      show={show}
      video={video}
      band={<SellerBand show={show} />}
      banners={
        joined &&
        breaks.length > 0 && (
          <StreamSignal
            since={Math.min(...breaks)}
            verdict={t('room.stream.sellerOffline')}
          />
        )
      }
      pinned={<Ceilings show={show} item={featured} />}
      rail={
        <>
          <RailButton
            icon="lock-closed-outline"
            label={t('room.rail.maximum')}
            disabled={!featured}
            onPress={() => setSheet({name: 'maximum', itemId: featured.id})}
          />
          <RailButton
            icon="wallet-outline"
            label={t('room.rail.budget')}
            onPress={() => setSheet({name: 'budget'})}
          />
        </>
      }
      onLots={() => setSheet({name: 'lots'})}
      onChoose={setSheet}>
      {open ? (
        <Bidding
          key={open.id}
          show={show}
          item={open}
          compact={keyboardShown}
          onInspect={inspect}
        />
      ) : (
        <Arrived>
          <Interval show={show} resting={resting} onInspect={inspect} />
        </Arrived>
      )}
      <Announcer show={show} />
      <ViewerSheets show={show} sheet={sheet} onClose={() => setSheet(null)} />
    </Stage>
  );
};

export default ViewerRoom;
