import {bidControls, reasonsToAsk} from '../../../store/room/controls';
import {ME, lotState} from './evening';

const lotWith = changes => ({
  ...lotState(1, changes)[1],
  currency: 'KWD',
  quickBids: ['5.000', '10.000', '50.000'],
});

const controls = ({lot, user, connected = true}) =>
  bidControls({lot: lotWith(lot), user: {id: ME, ...user}, connected});

test('a quick bid is the start price at first, and then the high bid plus its step', () => {
  expect(controls({lot: {leaderId: null}}).offers[0]).toBe('100.000');
  expect(controls({}).offers).toEqual(['105.000', '110.000', '150.000']);
});

test.each([
  ['an onlooker may bid', {}, {position: 'watching', canTap: true}],
  [
    'a leader rests, but may type',
    {lot: {leaderId: ME}},
    {position: 'winning', canTap: false, canType: true},
  ],
  [
    'a leader under the reserve may go on',
    {lot: {leaderId: ME, reserve: 'unmet'}},
    {position: 'winning', canTap: true},
  ],
  [
    'a bidder who lost the lead is outbid',
    {user: {hasBid: true}},
    {position: 'outbid', canTap: true},
  ],
  [
    'a maximum that never led is outbid',
    {user: {maximum: '100.000'}},
    {position: 'outbid'},
  ],
  [
    'a bid on its way allows no other',
    {user: {bid: {phase: 'sent'}}},
    {position: 'sending', canTap: false, canType: false},
  ],
  [
    'a bid in doubt allows no other',
    {user: {bid: {phase: 'doubted'}}},
    {position: 'doubted', canTap: false, canType: false},
  ],
  ['nobody bids offline', {connected: false}, {canTap: false, canType: false}],
  [
    'nobody is told that they lead while offline',
    {lot: {leaderId: ME}, connected: false},
    {position: 'stale'},
  ],
  [
    'nobody bids while muted',
    {user: {muted: true}},
    {canTap: false, canType: false},
  ],
])('%s', (rule, situation, shown) => {
  expect(controls(situation)).toMatchObject(shown);
});

test.each([
  ['just under three times the minimum', {amount: '314.999', typed: true}, []],
  ['three times the minimum', {amount: '315.000', typed: true}, ['farAbove']],
  [
    'a typed raise of one’s own bid',
    {amount: '110.000', typed: true, leaderId: ME},
    ['ownRaise'],
  ],
  ['a tapped raise of one’s own bid', {amount: '110.000', leaderId: ME}, []],
  [
    'all that is left of the budget',
    {amount: '105.000', budget: '305.000'},
    [],
  ],
  [
    'a fils past the budget',
    {amount: '105.001', budget: '305.000'},
    ['pastBudget'],
  ],
])(
  'the reasons to ask before %s',
  (rule, {budget, leaderId = 'badr', ...bid}, reasons) => {
    const show = {currency: 'KWD', spent: '200.000', budget};
    expect(
      reasonsToAsk({...bid, lot: lotWith({leaderId}), userId: ME, show}),
    ).toEqual(reasons);
  },
);
