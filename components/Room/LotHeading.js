import {useTranslation} from 'react-i18next';
import {Summary} from '../../assets/css/Room/Lot.styles';
import NumberedPhoto from '../Kit/NumberedPhoto';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

/** A lot's photo, number and title, over its figure. */
const LotHeading = ({
  item,
  caption = item.title,
  onPress,
  trailing,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <Stack row gap={2}>
      <Summary accessibilityHint={t('room.lot.details')} onPress={onPress}>
        <NumberedPhoto
          url={item.photoUrls[0]}
          number={item.position}
          size={56}
        />
        <Stack grow gap={0}>
          <Text variant="label" numberOfLines={1} maxScale={1.3}>
            {caption}
          </Text>
          {children}
        </Stack>
      </Summary>
      {trailing}
    </Stack>
  );
};

export default LotHeading;
