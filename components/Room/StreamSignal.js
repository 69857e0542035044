import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Signal} from '../../assets/css/Room/LiveRoom.styles';
import Icon from '../Kit/Icon';
import Text from '../Kit/Text';
import useSecondsUntil from './useSecondsUntil';

const PATIENCE_MS = 30_000;

/** "Reconnecting…" from the moment `since`, and then `verdict` if there is one. */
const StreamSignal = ({since, verdict}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const givenUp = useSecondsUntil(since + PATIENCE_MS) === 0 && verdict;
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
