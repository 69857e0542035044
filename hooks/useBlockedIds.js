import {useMemo} from 'react';
import {useBlockedUsersQuery} from '../store/api/moderation';

const useBlockedIds = () => {
  const {data: people} = useBlockedUsersQuery();
  return useMemo(() => people?.map(person => person.id) ?? [], [people]);
};

export default useBlockedIds;
