import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

const QueryState = ({query, skeleton = 'detail', children}) => {
  const {currentData, error, isFetching, refetch} = query;
  // A failed refresh keeps what was loaded, unless the thing itself is gone.
  if (currentData !== undefined && error?.code !== 'not_found') {
    return children(currentData);
  }
  return error && !isFetching ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonList shape={skeleton} pad={4} />
  );
};

export default QueryState;
