import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList} from 'react-native';
import {useTheme} from 'styled-components/native';
import {
  GridCell,
  ListGap,
  ListHead,
  gridRow,
  listContent,
} from '../../assets/css/Kit/States.styles';
import useBottomClearance from '../../hooks/useBottomClearance';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import {rowsOf} from '../../utils/pages';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import RecycledList from './RecycledList';
import SkeletonList from './SkeletonList';
import Stack from './Stack';
import Text from './Text';

const Gap = () => <ListGap />;

// Small batches, a frame apart, fill as fast as large ones and never hold up a tap.
const BatchedList = props => (
  <FlatList
    initialNumToRender={4}
    maxToRenderPerBatch={2}
    updateCellsBatchingPeriod={16}
    {...props}
  />
);

const NoRows = ({query, empty, skeleton}) => {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.currentData ? (
    <EmptyState {...empty} />
  ) : (
    <SkeletonList shape={skeleton} />
  );
};

const ListEnd = ({query}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <Stack pad={4}>
        <ActivityIndicator aria-label={t('kit.loading')} color={colors.brand} />
      </Stack>
    );
  }
  const retry = query.isFetchNextPageError
    ? query.fetchNextPage
    : query.refetch;
  return (
    query.isError && (
      <Stack pad={4} gap={2} align="center">
        <Text variant="label" tone="muted" align="center">
          {t('kit.listFailed')}
        </Text>
        <Button
          small
          variant="secondary"
          label={t('kit.retry')}
          onPress={() => retry()}
        />
      </Stack>
    )
  );
};

/** The rows of a paged query. `recycled` is for one column of rows that suit a RecycledList. */
const PagedList = ({
  query,
  renderItem,
  empty,
  header,
  grid,
  recycled,
  ...props
}) => {
  const theme = useTheme();
  const bottom = useBottomClearance();
  const refreshControl = usePullToRefresh(query.refetch);
  const rows = useMemo(() => rowsOf(query.currentData), [query.currentData]);
  const columns = grid ? theme.columns : 1;
  const List = recycled ? RecycledList : BatchedList;

  // A list tells of its end only once, which may be in the middle of a refresh.
  const [endedAt, setEndedAt] = useState(null);
  const {fetchNextPage, hasNextPage, isFetching, isError} = query;
  const due = endedAt === rows.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (due) {
      fetchNextPage();
    }
  }, [due, fetchNextPage]);

  return (
    <List
      // A FlatList cannot change its number of columns.
      key={columns}
      data={rows}
      numColumns={columns}
      renderItem={
        columns > 1
          ? cell => <GridCell>{renderItem(cell)}</GridCell>
          : renderItem
      }
      columnWrapperStyle={columns > 1 ? gridRow(theme) : undefined}
      contentContainerStyle={listContent(theme, bottom)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <ListHead>{header}</ListHead> : null}
      ListEmptyComponent={
        <NoRows
          query={query}
          empty={empty}
          skeleton={grid ? 'cards' : 'rows'}
        />
      }
      ListFooterComponent={rows.length > 0 ? <ListEnd query={query} /> : null}
      refreshControl={refreshControl}
      onEndReached={() => setEndedAt(rows.length)}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};

export default PagedList;
