import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLobby from '../../hooks/useLobby';
import {useSearchInfiniteQuery} from '../../store/api/browse';
import {rowsOf} from '../../utils/pages';
import PagedList from '../Kit/PagedList';
import Segments from '../Kit/Segments';
import ShowCard from '../Kit/ShowCard';
import FoundLot from './FoundLot';
import SellerRow from './SellerRow';

const RENDERERS = {
  shows: ({item}) => <ShowCard show={item} />,
  items: ({item}) => <FoundLot item={item} />,
  sellers: ({item}) => <SellerRow seller={item} />,
};
const KINDS = Object.keys(RENDERERS);

const SearchResults = ({words}) => {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(null);
  const queries = {
    shows: useSearchInfiniteQuery({q: words, kind: 'shows'}),
    items: useSearchInfiniteQuery({q: words, kind: 'items'}),
    sellers: useSearchInfiniteQuery({q: words, kind: 'sellers'}),
  };
  useLobby();

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [words]);

  const countOf = kind => rowsOf(queries[kind].data).length;
  const labelOf = kind => {
    const name = t(`browse.search.${kind}`);
    const more = queries[kind].hasNextPage ? '+' : '';
    return countOf(kind) ? `${name} (${countOf(kind)}${more})` : name;
  };
  // Until a tab is chosen, the first one with a match is shown, or one that may yet have one.
  const shown =
    chosen ??
    KINDS.find(countOf) ??
    KINDS.find(kind => queries[kind].isLoading) ??
    KINDS[0];
  const query = queries[shown];

  return (
    <>
      <Segments
        options={KINDS.map(value => ({value, label: labelOf(value)}))}
        value={shown}
        onChange={setChosen}
      />
      <PagedList
        key={shown}
        ref={list}
        grid={shown === 'shows'}
        recycled={shown === 'items'}
        // The last matches stay up while the next letter's are fetched.
        query={query.isFetching ? {...query, currentData: query.data} : query}
        renderItem={RENDERERS[shown]}
        empty={{
          icon: 'search-outline',
          title: t('kit.noMatch'),
          message: t('browse.search.tryAgain'),
        }}
      />
    </>
  );
};

export default memo(SearchResults);
