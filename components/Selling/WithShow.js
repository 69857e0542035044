import {useShowQuery} from '../../store/api/shows';
import QueryState from '../Kit/QueryState';
import Screen from '../Kit/Screen';

/** Draws a screen once its show has loaded. A failed refresh never takes a form away. */
const WithShow = ({showId, title, children}) => {
  const query = useShowQuery(showId, {refetchOnMountOrArgChange: true});
  return query.currentData ? (
    children(query.currentData, query)
  ) : (
    <Screen title={title}>
      <QueryState query={query} skeleton="rows" />
    </Screen>
  );
};

export default WithShow;
