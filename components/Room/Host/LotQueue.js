import {isLeftOver} from '@dallal/rules/shows';
import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {lotSpacing} from '../../../assets/css/Kit/States.styles';
import {findItems} from '../../../utils/findItems';
import Button from '../../Kit/Button';
import EmptyState from '../../Kit/EmptyState';
import RecycledList from '../../Kit/RecycledList';
import Segments from '../../Kit/Segments';
import Sheet from '../../Kit/Sheet';
import ItemFinder from '../../Lots/ItemFinder';
import LotRow from '../../Lots/LotRow';
import {itemOf} from '../lots';
import QueueActions from './QueueActions';
import RunAgain from './RunAgain';

const TABS = {
  waiting: ['pending'],
  finished: ['sold', 'unsold', 'skipped'],
};

const QueueRow = memo(({show, item, onChoose}) => {
  const {t} = useTranslation();
  const pending = item.status === 'pending';
  const number = t('kit.lot.number', {number: item.position});
  return (
    <LotRow
      item={item}
      currency={show.currency}
      caption={
        pending && item.callCount > 0
          ? `${number} · ${t('room.queue.callers', {count: item.callCount})}`
          : number
      }
      style={lotSpacing(useTheme())}
      trailing={
        isLeftOver(item) && <RunAgain key={item.id} show={show} item={item} />
      }
      onPress={pending ? () => onChoose(item.id) : undefined}
    />
  );
});

const LotQueue = ({show, onEdit, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('waiting');
  const [chosenId, setChosenId] = useState(null);
  const [sought, setSought] = useState('');
  const itemsUnder = name =>
    show.items.filter(({status}) => TABS[name].includes(status));
  const listed = itemsUnder(tab);
  const nextStep = {
    waiting: {icon: 'add', label: t('room.queue.add'), onPress: () => onEdit()},
    finished: {
      icon: 'receipt-outline',
      label: t('selling.actions.results'),
      onPress: () => {
        onClose();
        navigation.navigate('Results', {showId: show.id});
      },
    },
  };

  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('room.rail.lots')}
      onClose={onClose}
      footer={<Button variant="secondary" {...nextStep[tab]} />}>
      <Segments
        value={tab}
        onChange={name => {
          setTab(name);
          setSought('');
        }}
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`room.queue.${value}`, {total: itemsUnder(value).length}),
        }))}
      />
      <RecycledList
        key={tab}
        data={findItems(listed, sought)}
        renderItem={({item}) => (
          <QueueRow show={show} item={item} onChoose={setChosenId} />
        )}
        ListHeaderComponent={
          <ItemFinder
            total={listed.length}
            value={sought}
            onChange={setSought}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="albums-outline"
            title={t(
              listed.length > 0
                ? 'selling.find.none'
                : `room.queue.empty.${tab}`,
            )}
          />
        }
      />
      <QueueActions
        show={show}
        item={itemOf(show, chosenId)}
        onEdit={onEdit}
        onOpened={onClose}
        // A move gives the lot another number, which the search would no longer find.
        onMoved={() => setSought('')}
        onClose={() => setChosenId(null)}
      />
    </Sheet>
  );
};

export default LotQueue;
