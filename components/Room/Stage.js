import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {ChatSpace} from '../../assets/css/Room/Chat.styles';
import {
  Apron,
  Backdrop,
  Band,
  Cover,
  Dock,
  DockGround,
  Floor,
  Front,
  Hall,
  Middle,
  Pinned,
  Rail,
  Showcase,
  Talk,
  Wings,
} from '../../assets/css/Room/LiveRoom.styles';
import useServerAddress from '../../hooks/useServerAddress';
import {selectWonId} from '../../store/room/selectors';
import OfflineBanner from '../Kit/OfflineBanner';
import PhotoPager from '../Kit/PhotoPager';
import Celebration from './Celebration';
import Chat from './Chat';
import Composer from './Composer';
import {itemOf, nextItem, openItem} from './lots';
import RailButton from './RailButton';
import RoomNotice from './RoomNotice';
import useRoom from './useRoom';

const usePictures = show => {
  const lastId = useRoom(room => room.lot?.itemId);
  const wonId = useSelector(selectWonId);
  const item =
    openItem(show) ??
    itemOf(show, wonId) ??
    nextItem(show) ??
    itemOf(show, lastId);
  return item?.photoUrls.length > 0
    ? {id: item.id, label: item.title, urls: item.photoUrls}
    : {id: show.id, label: show.title, urls: [show.posterUrl].filter(Boolean)};
};

/**
 * The frame of both rooms: video or the lot's photos, a band on top, chat and a
 * rail over the picture, and `children` docked under the thumb.
 */
const Stage = ({
  show,
  video,
  band,
  banners,
  pinned,
  rail,
  onLots,
  onChoose,
  children,
}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const focused = useIsFocused();
  const addressOf = useServerAddress();
  const {id, label, urls} = usePictures(show);
  const [chatShown, setChatShown] = useState(true);
  const playing = video.state === 'live';
  const pictured = !playing && urls.length > 0;

  return (
    <Hall>
      {focused && <StatusBar barStyle="light-content" />}
      <Cover aria-hidden>
        {playing && <video.stream.View />}
        {pictured && (
          <Backdrop blurRadius={30} source={{uri: addressOf(urls[0])}} />
        )}
      </Cover>
      <Front behavior="padding" keyboardVerticalOffset={-bottom}>
        <Band $top={top}>{band}</Band>
        <Middle>
          {pictured && (
            <Showcase>
              <PhotoPager
                key={id}
                urls={urls}
                label={label}
                fit="contain"
                dotsAt="top"
              />
            </Showcase>
          )}
          {pictured && <Apron />}
          {focused && <OfflineBanner edge />}
          <Floor>
            {banners}
            <RoomNotice show={show} />
            <Wings>
              <Talk>
                <Pinned>{pinned}</Pinned>
                {chatShown ? (
                  <Chat sellerId={show.sellerId} onChoose={onChoose} />
                ) : (
                  <ChatSpace />
                )}
                <Composer
                  showId={show.id}
                  chatShown={chatShown}
                  onShowChat={setChatShown}
                />
              </Talk>
              <Rail>
                <RailButton
                  icon="albums-outline"
                  label={t('room.rail.lots')}
                  onPress={onLots}
                />
                {rail}
              </Rail>
            </Wings>
          </Floor>
        </Middle>
        <DockGround $filled={pictured}>
          <Dock $bottom={bottom}>{children}</Dock>
        </DockGround>
      </Front>
      <Celebration />
    </Hall>
  );
};

export default Stage;
