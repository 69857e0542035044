import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useOpenReportsInfiniteQuery,
  useOperatorActsInfiniteQuery,
  useSuspensionsInfiniteQuery,
} from '../../store/api/moderation';
import PagedList from '../Kit/PagedList';
import Screen from '../Kit/Screen';
import Segments from '../Kit/Segments';
import ActCard from './ActCard';
import CaseCard from './CaseCard';
import SuspensionCard from './SuspensionCard';

const LISTS = {
  open: {
    useRows: useOpenReportsInfiniteQuery,
    RowCard: CaseCard,
    icon: 'shield-checkmark-outline',
  },
  suspended: {
    useRows: useSuspensionsInfiniteQuery,
    RowCard: SuspensionCard,
    icon: 'people-outline',
  },
  record: {
    useRows: useOperatorActsInfiniteQuery,
    RowCard: ActCard,
    icon: 'reader-outline',
  },
};

const List = ({name}) => {
  const {t} = useTranslation();
  const {useRows, RowCard, icon} = LISTS[name];
  return (
    <PagedList
      query={useRows()}
      renderItem={({item}) => <RowCard row={item} />}
      empty={{
        icon,
        title: t(`operator.empty.${name}.title`),
        message: t(`operator.empty.${name}.message`),
      }}
    />
  );
};

const Reports = () => {
  const {t} = useTranslation();
  const [name, setName] = useState('open');
  const options = Object.keys(LISTS).map(value => ({
    value,
    label: t(`operator.lists.${value}`),
  }));

  return (
    <Screen
      title={t('operator.title')}
      tabs={<Segments options={options} value={name} onChange={setName} />}>
      <List key={name} name={name} />
    </Screen>
  );
};

export default Reports;
