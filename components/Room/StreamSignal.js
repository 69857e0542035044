import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Signal} from '../../assets/css/Room/LiveRoom.styles';
import Icon from '../Kit/Icon';
import Text from '../Kit/Text';
import useSecondsUntil from './useSecondsUntil';

const PATIENCE_SEC = 30;
// A host takes a moment to be counted after going live or changing network.
const UNNOTICED_SEC = 2;

/** "Reconnecting…" for a break that began at `since`, and then `verdict` if there is one. */
const StreamSignal = ({since, verdict}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const secondsLeft = useSecondsUntil(since + PATIENCE_SEC * 1000);
  const givenUp = secondsLeft === 0 && verdict;
  if (secondsLeft > PATIENCE_SEC - UNNOTICED_SEC) {
    return null;
  }
  return (
    <Signal role="status" aria-live="polite">
      {givenUp ? (
        <Icon name="videocam-off" tone="warning" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.white} />
      )}
      <Text variant="label" tone="white" maxScale={1.3}>
        {givenUp ? verdict : t('room.stream.reconnecting')}
      </Text>
    </Signal>
  );
};

export default StreamSignal;
