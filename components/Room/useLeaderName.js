import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useMe from '../../hooks/useMe';
import useRoom from './useRoom';

/** Names are not unique, and a buyer must not take a namesake's lead for their own. */
const useLeaderName = () => {
  const {t} = useTranslation();
  const me = useMe();
  const name = useFormat().name({
    displayName: useRoom(room => room.lot?.leaderName),
    deleted: useRoom(room => room.lot?.leaderDeleted),
  });
  const isOther = useRoom(room => room.lot?.leaderId !== me.id);
  return isOther && name === me.displayName ? t('room.namesake', {name}) : name;
};

export default useLeaderName;
