import {isFrozen} from '@dallal/rules/shows';
import {useCallback, useMemo} from 'react';
import useToast from './useToast';
import {useReorderItemsMutation} from '../store/api/selling';
import {moved} from '../utils/order';

/** The ids of a show's pending items in order, and `shift`, which moves one by a number of places. */
const useQueue = ({id: showId, items}) => {
  const toast = useToast();
  const [reorder] = useReorderItemsMutation();
  const queue = useMemo(
    () => items.filter(item => !isFrozen(item)).map(item => item.id),
    [items],
  );
  const shift = useCallback(
    (item, places) => {
      const from = queue.indexOf(item.id);
      reorder({showId, itemIds: moved(queue, from, from + places)})
        .unwrap()
        .catch(toast.refusal);
    },
    [queue, reorder, showId, toast],
  );
  return {queue, shift};
};

export default useQueue;
