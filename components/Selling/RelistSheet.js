import {showAllows} from '@dallal/rules/shows';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import {
  useCopyItemMutation,
  useCreateShowMutation,
  useMyShowsInfiniteQuery,
  useRerunItemMutation,
} from '../../store/api/selling';
import {rowsOf} from '../../utils/pages';
import Button from '../Kit/Button';
import Photo from '../Kit/Photo';
import QueryState from '../Kit/QueryState';
import Row from '../Kit/Row';
import Sheet from '../Kit/Sheet';
import useAttempt from './useAttempt';

/** Asks which show an item goes to. `kind` is 'copy' or 'rerun'. */
const RelistSheet = ({kind, show, item, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const {attempt, running} = useAttempt();
  const query = useMyShowsInfiniteQuery();
  const [createShow] = useCreateShowMutation();
  const [copy] = useCopyItemMutation();
  const [rerun] = useRerunItemMutation();
  const [newShowId] = useState(uuid);
  const shows = rowsOf(query.data);
  const targets = shows.filter(
    other => showAllows(other, 'edit') && other.currency === show.currency,
  );
  const busy = running.length > 0;

  const place = async (target, id) => {
    const relist = kind === 'copy' ? copy : rerun;
    await relist({id, itemId: item.id, showId: target.id}).unwrap();
    onClose();
    toast.success(t('selling.relist.done', {show: target.title}));
  };
  const placeInNewShow = async id => {
    const {title, categories, currency, quickBids} = show;
    const details = {id: newShowId, title, categories, currency, quickBids};
    await place(await createShow(details).unwrap(), id);
  };
  const describe = target =>
    [
      target.id === show.id && t('selling.relist.thisShow'),
      target.status === 'scheduled'
        ? format.showTime(target)
        : t(`kit.status.${target.status}`),
      t('kit.lotCount', {count: target.itemCount}),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet visible flush title={t(`selling.relist.${kind}`)} onClose={onClose}>
      <QueryState query={query} skeleton="rows">
        {() =>
          targets.map(target => (
            <Row
              key={target.id}
              leading={<Photo url={target.posterUrl} size={38} />}
              title={target.title}
              subtitle={describe(target)}
              disabled={busy}
              onPress={() => attempt(target.id, id => place(target, id))}
            />
          ))
        }
      </QueryState>
      {query.hasNextPage && showAllows(shows.at(-1), 'edit') && (
        <Button
          variant="ghost"
          label={t('selling.relist.more')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <Row
        icon="add"
        title={t('selling.relist.newShow')}
        subtitle={t('selling.relist.newShowHint')}
        disabled={busy}
        onPress={() => attempt(newShowId, placeInNewShow)}
      />
    </Sheet>
  );
};

export default RelistSheet;
