import {randomInt} from 'node:crypto';

const BIDS_AMONG_THEMSELVES = 7;
const TURNS_BETWEEN_RATINGS = 20;

const anyOf = list => list[randomInt(list.length)];
const oneIn = count => randomInt(count) === 0;

/** The bidders in one room. They outbid a real person once on each lot, and then let them win. */
const attend = (bidders, showId) => {
  const seats = bidders.map(bidder => ({...bidder, line: bidder.socket()}));
  const remarks = seats[0].lines.flatMap((_, round) =>
    seats.map(({line, lines}) => ({line, text: lines[round]})),
  );
  let remarksMade = 0;
  let lot = {};
  let contestedId;

  for (const {line} of seats) {
    line.on('lot:state', state => (lot = state));
    line.on('connect', () => line.emit('show:join', {showId})).connect();
  }

  const wantsToBid = ({itemId, status, leaderId, bidCount}) => {
    if (status !== 'open' || itemId === contestedId) {
      return false;
    }
    if (leaderId && !bidders.some(({id}) => id === leaderId)) {
      contestedId = itemId;
      return true;
    }
    return bidCount < BIDS_AMONG_THEMSELVES && oneIn(2);
  };

  return {
    leave: () => seats.forEach(({line}) => line.close()),
    takeTurn() {
      if (wantsToBid(lot)) {
        const {line} = anyOf(seats.filter(({id}) => id !== lot.leaderId));
        line.emit('bid:place', {itemId: lot.itemId, amount: lot.minimum});
      } else if (remarksMade < 2 || oneIn(5)) {
        const {line, text} = remarks[remarksMade++ % remarks.length];
        line.emit('chat:send', {showId, text});
      }
    },
  };
};

const rateSellers = async bidder => {
  const {rows} = await bidder.get('/me/wins');
  for (const {id} of rows.filter(win => win.completedAt && !win.rating)) {
    await bidder.request('POST', `/items/${id}/rating`, {
      stars: oneIn(4) ? 4 : 5,
    });
  }
};

/** Gives the bidders' turn. They attend every live show, a real seller's too. */
export const createCrowd = bidders => {
  const rooms = new Map();
  let turns = 0;

  return async () => {
    const present = bidders.filter(({line}) => line.active);
    const {rows} = await anyOf(present).get('/shows?tab=live');
    for (const {id} of rows.filter(show => !rooms.has(show.id))) {
      rooms.set(id, attend(bidders, id));
    }
    for (const [showId, room] of rooms) {
      if (rows.some(({id}) => id === showId)) {
        room.takeTurn();
      } else {
        room.leave();
        rooms.delete(showId);
      }
    }
    if (++turns % TURNS_BETWEEN_RATINGS === 0) {
      await Promise.all(present.map(rateSellers));
    }
  };
};
