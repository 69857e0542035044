import {SHOULD_AUTOBATCH, createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from '../session';
import {SERVER_EVENTS, addMessages, releaseShownBid} from './events';

// A busy room sends these faster than a slow phone draws, so they share one redraw a frame.
const FLOODING = ['lot:state', 'bid:new', 'chat:message'];

const initialState = {
  showId: null,
  userId: null,
  /** True from a snapshot until the link drops, while the room is known to be current. */
  joined: false,
  /** False while another screen covers the room. */
  inFront: false,
  status: null,
  hostLeftAt: null,
  viewers: 0,
  muted: false,
  /** The lot on the block, or the last one to leave it. */
  lot: null,
  details: null,
  awaitsLot: false,
  /** How many times a price has jumped far past its minimum. */
  leaps: 0,
  /** The last item that the user has a standing bid on. */
  bidItemId: null,
  results: {},
  notice: null,
  chat: [],
  /** Messages held back while the user reads older ones, else null. */
  unread: null,
  feed: [],
  mutedPeople: [],
  /** The user's unsettled bid on each item. These outlive the room, and the app. */
  ownBids: {},
};

const slice = createSlice({
  name: 'room',
  initialState,
  reducers: {
    roomEntered: (room, {payload}) =>
      room.showId === payload.showId
        ? room
        : {...initialState, ...payload, ownBids: room.ownBids},
    roomLeft: (room, {payload: showId}) =>
      room.showId === showId ? {...initialState, ownBids: room.ownBids} : room,
    focusChanged: (room, {payload: inFront}) => {
      room.inFront = inFront;
    },
    linkLost: room => {
      room.joined = false;
    },
    heard: {
      prepare: (event, payload) => ({
        payload,
        meta: {event, [SHOULD_AUTOBATCH]: FLOODING.includes(event)},
      }),
      reducer: (room, {payload, meta}) => {
        if ((payload.showId ?? room.showId) === room.showId) {
          SERVER_EVENTS[meta.event](room, payload);
        }
      },
    },
    bidSent: (room, {payload: bid}) => {
      room.ownBids[bid.itemId] = {...bid, phase: 'sent'};
    },
    bidDoubted: (room, {payload: {itemId}}) => {
      room.ownBids[itemId].phase = 'doubted';
    },
    bidRefused: (room, {payload: {itemId}}) => {
      delete room.ownBids[itemId];
    },
    bidAccepted: (room, {payload: {itemId}}) => {
      if (room.lot?.itemId === itemId) {
        room.bidItemId = itemId;
        room.ownBids[itemId].phase = 'accepted';
        releaseShownBid(room);
      } else {
        delete room.ownBids[itemId];
      }
    },
    chatPaused: room => {
      room.unread ??= [];
    },
    chatResumed: room => {
      const {unread} = room;
      if (unread) {
        room.unread = null;
        addMessages(room, unread);
      }
    },
    noticeRead: room => {
      room.notice = null;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  roomEntered,
  roomLeft,
  focusChanged,
  linkLost,
  heard,
  bidSent,
  bidDoubted,
  bidRefused,
  bidAccepted,
  chatPaused,
  chatResumed,
  noticeRead,
} = slice.actions;

export default slice.reducer;
