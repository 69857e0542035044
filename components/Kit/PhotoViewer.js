import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Darkroom, ViewerBar} from '../../assets/css/Kit/Photo.styles';
import Badge from './Badge';
import IconButton from './IconButton';
import NoticeLayer from './NoticeLayer';
import Overlay from './Overlay';
import Photo from './Photo';
import Swiper from './Swiper';
import Zoomable from './Zoomable';

const Gallery = ({urls, index: first, label, onClose}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const [reached, setReached] = useState(first);
  const [zoomedPage, setZoomedPage] = useState(null);
  const total = urls.length;
  const index = Math.min(reached, total - 1);

  const turnTo = page => {
    setZoomedPage(null);
    setReached(page);
  };

  return (
    <Darkroom>
      <Swiper
        count={total}
        index={index}
        locked={zoomedPage === index}
        onChange={turnTo}
        renderPage={page => (
          <Zoomable
            zoomed={zoomedPage === page}
            onZoom={zoomed => setZoomedPage(zoomed ? page : null)}>
            <Photo
              full
              fit="contain"
              url={urls[page]}
              label={label}
              style={StyleSheet.absoluteFill}
            />
          </Zoomable>
        )}
      />
      <ViewerBar $edge="top" $inset={top}>
        <IconButton
          variant="glass"
          icon="close"
          label={t('kit.close')}
          onPress={onClose}
        />
      </ViewerBar>
      {total > 1 && (
        <ViewerBar $edge="bottom" $inset={bottom}>
          <IconButton
            variant="glass"
            icon="chevron-back"
            label={t('kit.photos.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Badge
            glass
            label={t('kit.photos.place', {number: index + 1, total})}
          />
          <IconButton
            variant="glass"
            icon="chevron-forward"
            label={t('kit.photos.next')}
            disabled={index === total - 1}
            onPress={() => turnTo(index + 1)}
          />
        </ViewerBar>
      )}
    </Darkroom>
  );
};

const PhotoViewer = props =>
  props.index === null ? null : (
    <Overlay label={props.label} onClose={props.onClose}>
      <Gallery {...props} />
      <NoticeLayer />
    </Overlay>
  );

export default PhotoViewer;
