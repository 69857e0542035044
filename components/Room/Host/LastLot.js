import {isLeftOver} from '@dallal/rules/shows';
import Stack from '../../Kit/Stack';
import {itemOf} from '../lots';
import Outcome from '../Outcome';
import useRoom from '../useRoom';
import RunAgain from './RunAgain';

/** How the last lot ended, and one tap to run it again, which also mends a slip on "Skip". */
const LastLot = ({show}) => {
  const lot = useRoom(room => (room.lot?.status === 'open' ? null : room.lot));
  const item = itemOf(show, lot?.itemId);
  return (
    item && (
      <Stack row gap={2}>
        <Stack grow>
          <Outcome show={show} lot={lot} />
        </Stack>
        {isLeftOver(item) && <RunAgain key={item.id} show={show} item={item} />}
      </Stack>
    )
  );
};

export default LastLot;
