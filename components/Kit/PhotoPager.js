import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Dot, Dots, PagerFrame} from '../../assets/css/Kit/Photo.styles';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';
import Swiper from './Swiper';
import Touchable from './Touchable';

const PhotoPager = ({urls, label, ratio, fit, dotsAt = 'bottom', style}) => {
  const {t} = useTranslation();
  const [reached, setReached] = useState(0);
  const [enlarged, setEnlarged] = useState(null);
  const total = urls.length;
  const index = reached < total ? reached : 0;

  return (
    <PagerFrame $ratio={ratio} style={style}>
      <Swiper
        count={total}
        index={index}
        onChange={setReached}
        renderPage={page => (
          <Touchable
            label={t('kit.photos.enlarge', {label, number: page + 1, total})}
            style={StyleSheet.absoluteFill}
            onPress={() => setEnlarged(page)}>
            <Photo
              full
              url={urls[page]}
              fit={fit}
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        )}
      />
      {total > 1 && (
        <Dots aria-hidden $edge={dotsAt}>
          {urls.map((url, page) => (
            <Dot key={page} $current={page === index} />
          ))}
        </Dots>
      )}
      <PhotoViewer
        urls={urls}
        index={enlarged}
        label={label}
        onClose={() => setEnlarged(null)}
      />
    </PagerFrame>
  );
};

export default PhotoPager;
