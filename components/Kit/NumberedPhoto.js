import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LotNumber} from '../../assets/css/Kit/Photo.styles';
import Photo from './Photo';
import Text from './Text';

const NumberedPhoto = ({number, ...photo}) => {
  const {t} = useTranslation();
  return (
    <View>
      <Photo {...photo} />
      {number && (
        <LotNumber>
          <Text
            aria-label={t('kit.lot.number', {number})}
            variant="caption"
            weight="bold"
            tone="white"
            maxScale={1.3}>
            {String(number)}
          </Text>
        </LotNumber>
      )}
    </View>
  );
};

export default NumberedPhoto;
