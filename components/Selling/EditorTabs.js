import {useTranslation} from 'react-i18next';
import Segments from '../Kit/Segments';

const EditorTabs = ({show, value, onLeave}) => {
  const {t} = useTranslation();
  const total = show?.items.length ?? 0;
  return (
    <Segments
      value={value}
      onChange={tab => tab !== value && onLeave()}
      options={[
        {value: 'details', label: t('selling.show.details')},
        {value: 'items', label: t('selling.show.items', {total})},
      ]}
    />
  );
};

export default EditorTabs;
