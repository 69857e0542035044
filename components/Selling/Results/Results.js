import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useBuyersInfiniteQuery,
  useLeftOversInfiniteQuery,
  useResultsInfiniteQuery,
  useTotalsQuery,
} from '../../../store/api/selling';
import {rowsOf} from '../../../utils/pages';
import PagedList from '../../Kit/PagedList';
import Screen from '../../Kit/Screen';
import Segments from '../../Kit/Segments';
import WithShow from '../WithShow';
import BuyerCard from './BuyerCard';
import BuyerLots from './BuyerLots';
import ResultCard from './ResultCard';
import {isSold} from './sales';
import Totals from './Totals';

const FRESH = {refetchOnMountOrArgChange: true};
// A card is cheaper to reuse for a lot that ended the same way.
const shapeOf = row => (isSold(row) ? 'sold' : 'other');

const Results = ({route}) => {
  const {t} = useTranslation();
  const {showId} = route.params;
  const [view, setView] = useState('byItem');
  const [listedId, setListedId] = useState(null);
  const totals = useTotalsQuery(showId, FRESH);
  const under = name => ({...FRESH, skip: view !== name});
  const lots = {idOf: result => result.id, RowCard: ResultCard};
  const views = {
    byItem: {
      query: useResultsInfiniteQuery(showId, under('byItem')),
      icon: 'receipt-outline',
      ...lots,
    },
    byBuyer: {
      query: useBuyersInfiniteQuery(showId, under('byBuyer')),
      icon: 'people-outline',
      idOf: ({buyer}) => buyer.id,
      RowCard: BuyerCard,
    },
    leftOver: {
      query: useLeftOversInfiniteQuery(showId, under('leftOver')),
      icon: 'checkmark-done',
      ...lots,
    },
  };
  const {query, icon, idOf, RowCard} = views[view];
  const listed = rowsOf(views.byBuyer.query.currentData).find(
    ({buyer}) => buyer.id === listedId,
  );
  const refetch = () => Promise.all([query.refetch(), totals.refetch()]);
  const title = t('selling.results.title');

  return (
    <WithShow showId={showId} title={title}>
      {show => (
        <Screen
          title={title}
          subtitle={show.title}
          tabs={
            <Segments
              value={view}
              onChange={setView}
              options={Object.keys(views).map(value => ({
                value,
                label: t(`selling.results.${value}.name`),
              }))}
            />
          }>
          <PagedList
            key={view}
            recycled
            query={{...query, refetch}}
            keyExtractor={idOf}
            getItemType={shapeOf}
            renderItem={({item}) => (
              <RowCard show={show} row={item} onList={setListedId} />
            )}
            header={
              totals.currentData &&
              show.items.length > 0 && (
                <Totals showId={showId} totals={totals.currentData} />
              )
            }
            empty={{
              icon,
              title: t(`selling.results.${view}.none`),
              message: t(`selling.results.${view}.noneHint`),
            }}
          />
          {listed && (
            <BuyerLots
              show={show}
              row={listed}
              onClose={() => setListedId(null)}
            />
          )}
        </Screen>
      )}
    </WithShow>
  );
};

export default Results;
