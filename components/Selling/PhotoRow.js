import {useTranslation} from 'react-i18next';
import {Line, Summary} from '../../assets/css/MyShows.styles';
import IconButton from '../Kit/IconButton';
import NumberedPhoto from '../Kit/NumberedPhoto';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import Touchable from '../Kit/Touchable';

/** The head of a show's or an item's card: photo, title, facts and its options. */
const PhotoRow = ({
  photoUrl,
  number,
  title,
  onPress,
  onOptions,
  trailing,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <Line>
      <Summary as={onPress && Touchable} onPress={onPress}>
        <NumberedPhoto url={photoUrl} number={number} size={number ? 64 : 76} />
        <Stack grow gap={0.5}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Stack>
      </Summary>
      {trailing || (
        <IconButton
          icon="ellipsis-vertical"
          tone="muted"
          size={18}
          label={t('selling.optionsFor', {title})}
          onPress={onOptions}
        />
      )}
    </Line>
  );
};

export default PhotoRow;
