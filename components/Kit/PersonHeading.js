import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import useFormat from '../../hooks/useFormat';
import Avatar from './Avatar';
import Stack from './Stack';
import Text from './Text';

const PersonHeading = ({person, children}) => {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const format = useFormat();
  return (
    <Stack row={!isLargeText} gap={isLargeText ? 2 : 4}>
      <Avatar person={person} size={72} />
      <Stack grow={!isLargeText} gap={0.5}>
        <Text role="heading" variant="title" maxScale={1.4}>
          {format.name(person)}
        </Text>
        {children}
        <Text variant="caption" tone="muted">
          {t('me.since', {month: format.month(person.createdAt)})}
        </Text>
      </Stack>
    </Stack>
  );
};

export default PersonHeading;
