import {useTranslation} from 'react-i18next';
import {Quote} from '../../assets/css/Reports.styles';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import Text from '../Kit/Text';
import Subject from './Subject';
import useAct from './useAct';

const SuspensionCard = ({row}) => {
  const {t} = useTranslation();
  const {askThenAct, isActing} = useAct({
    targetType: 'user',
    targetId: row.id,
    subject: row,
  });
  return (
    <Card>
      <Subject person={row} since={row.createdAt} />
      <Quote>
        <Text>{row.reason}</Text>
      </Quote>
      <Button
        small
        variant="secondary"
        label={t('operator.restore.label')}
        loading={isActing}
        onPress={() => askThenAct('restore')}
      />
    </Card>
  );
};

export default SuspensionCard;
