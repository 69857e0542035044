import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Card from '../Kit/Card';
import IconTile from '../Kit/IconTile';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import {ACT_LOOKS} from './acts';
import Byline from './Byline';

const ActCard = ({row: {action, subject, operator, reason, createdAt}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack row align="flex-start">
        <IconTile {...ACT_LOOKS[action]} />
        <Stack grow gap={0}>
          <Text weight="semibold">{t(`operator.${action}.done`)}</Text>
          <Text>{format.name(subject)}</Text>
          {reason ? <Text tone="muted">{reason}</Text> : null}
          <Byline person={operator} at={createdAt} />
        </Stack>
      </Stack>
    </Card>
  );
};

export default ActCard;
