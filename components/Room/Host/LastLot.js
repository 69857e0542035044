import {isLeftOver} from '@dallal/rules/shows';
import Stack from '../../Kit/Stack';
import {itemOf} from '../lots';
import Outcome from '../Outcome';
import useRoom from '../useRoom';
import RunAgain from './RunAgain';

// A lot that was skipped unopened has a result, but was never the room's lot.
const lastFinished = ({lot, results}) => {
  const latest = Object.values(results).at(-1);
  return latest?.status === 'skipped' ? latest : lot;
};

/** How the last lot ended, and one tap to run it again, which also mends a slip on "Skip". */
const LastLot = ({show}) => {
  const lot = useRoom(lastFinished);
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
