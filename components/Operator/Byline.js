import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Text from '../Kit/Text';

const Byline = ({person, at}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Text variant="caption" tone="muted">
      {t('operator.byline', {name: format.name(person), when: format.when(at)})}
    </Text>
  );
};

export default Byline;
