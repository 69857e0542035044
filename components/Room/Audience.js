import {groupDigits} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import Badge from '../Kit/Badge';
import Icon from '../Kit/Icon';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import useRoom from './useRoom';

const Audience = () => {
  const {t} = useTranslation();
  const count = useRoom(room => room.viewers);
  return (
    <Stack
      row
      gap={1}
      accessible
      role="img"
      aria-label={t('kit.liveWith', {count})}>
      <Badge tone="live" label={t('kit.status.live')} />
      <Icon name="eye" size={14} tone="white" />
      <Text variant="caption" weight="semibold" tone="white" maxScale={1.3}>
        {groupDigits(String(count))}
      </Text>
    </Stack>
  );
};

export default Audience;
