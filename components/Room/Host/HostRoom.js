import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useShareAction from '../../../hooks/useShareAction';
import Sheet from '../../Kit/Sheet';
import LotSheet from '../../Lots/LotSheet';
import {itemOf} from '../lots';
import RailButton from '../RailButton';
import Stage from '../Stage';
import useStream from '../useStream';
import BidFeed from './BidFeed';
import BroadcastNotice from './BroadcastNotice';
import CameraButtons from './CameraButtons';
import HostBand from './HostBand';
import LotQueue from './LotQueue';
import ModerationSheet from './ModerationSheet';
import Prompter from './Prompter';
import Rostrum from './Rostrum';
import useBroadcastAccess from './useBroadcastAccess';

const HostRoom = ({show}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const share = useShareAction(show);
  const allowed = useBroadcastAccess();
  const video = useStream(show, 'publish', allowed === true);
  const [sheet, setSheet] = useState(null);

  const inspected = itemOf(show, sheet?.itemId);
  const closeSheet = () => setSheet(null);
  const edit = itemId => {
    closeSheet();
    navigation.navigate('ItemEditor', {showId: show.id, itemId});
  };

  return (
    <Stage
      show={show}
      video={video}
      band={<HostBand show={show} />}
      banners={<BroadcastNotice allowed={allowed} video={video} />}
      pinned={<Prompter show={show} onChoose={setSheet} />}
      rail={
        <>
          <RailButton
            icon="people-outline"
            label={t('room.rail.bids')}
            onPress={() => setSheet({name: 'bids'})}
          />
          {video.stream && video.state !== 'unavailable' && (
            <CameraButtons stream={video.stream} />
          )}
          {share && <RailButton {...share} />}
        </>
      }
      onLots={() => setSheet({name: 'lots'})}
      onChoose={setSheet}>
      <Rostrum
        show={show}
        onInspect={item => setSheet({itemId: item.id})}
        onAdd={() => edit()}
      />
      {sheet?.name === 'lots' && (
        <LotQueue show={show} onEdit={edit} onClose={closeSheet} />
      )}
      <Sheet
        visible={sheet?.name === 'bids'}
        scroll={false}
        title={t('room.rail.bids')}
        onClose={closeSheet}>
        <BidFeed show={show} onChoose={setSheet} />
      </Sheet>
      {inspected && (
        <LotSheet show={show} item={inspected} onClose={closeSheet} />
      )}
      <ModerationSheet
        showId={show.id}
        person={sheet?.person}
        message={sheet?.message}
        onClose={closeSheet}
      />
    </Stage>
  );
};

export default HostRoom;
