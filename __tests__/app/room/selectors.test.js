import {selectRoomTells, selectLiveShow} from '../../../store/room/selectors';
import reducer, {
  focusChanged,
  heard,
  roomEntered,
} from '../../../store/room/slice';
import {ME, SHOW_ID, item, sale} from './evening';

const afterMyWin = inFront => ({
  room: [
    roomEntered({showId: SHOW_ID, userId: ME}),
    focusChanged(inFront),
    heard('lot:result', sale(1, {winnerId: ME})),
  ].reduce(reducer, undefined),
});

test.each([
  [
    'before the show is fetched again',
    item('a'),
    '20.000',
    {spent: '120.000', won: true},
  ],
  [
    'once it is fetched',
    {...item('a'), status: 'sold', won: true},
    '120.000',
    {spent: '120.000', won: true},
  ],
  [
    'until it falls through',
    {...item('a'), status: 'sold', won: false},
    '20.000',
    {spent: '20.000', won: false},
  ],
])('a win counts once against the budget %s', (when, fetched, spent, shown) => {
  const show = selectLiveShow(afterMyWin(true), {
    currency: 'KWD',
    spent,
    items: [fetched],
  });
  expect({spent: show.spent, won: show.items[0].won}).toEqual(shown);
});

test('an alert is spared only for a win that the room in front has shown', () => {
  const won = {kind: 'won', collapseKey: 'sale:a'};
  expect(selectRoomTells(afterMyWin(true), won)).toBe(true);
  expect(selectRoomTells(afterMyWin(false), won)).toBe(false);
  expect(
    selectRoomTells(afterMyWin(true), {...won, collapseKey: 'sale:z'}),
  ).toBe(false);
  expect(
    selectRoomTells(afterMyWin(true), {...won, kind: 'fell_through'}),
  ).toBe(false);
});
