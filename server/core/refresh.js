import {userRoom} from './sockets.js';

const LOBBY = 'lobby';
const LOBBY_GATHER_MS = 1000;

/** Tells phones which of their cached lists are stale. A topic names a kind of list, such as 'Wins'. */
export const createRefresh = ({sockets, clock, onStop}) => {
  const tell = (rooms, topics) => {
    // With no room named, Socket.IO would send to everyone.
    if (rooms.length > 0) {
      sockets.io.to(rooms).emit('refresh', {topics});
    }
  };
  const changedShows = new Set();
  let cancelLobbyNotice;

  sockets.on('lobby:join', {}, (_, {socket}) => socket.join(LOBBY));
  sockets.on('lobby:leave', {}, (_, {socket}) => socket.leave(LOBBY));
  onStop(() => cancelLobbyNotice?.());

  return {
    users: (userIds, topics) => tell(userIds.map(userRoom), topics),

    /** Everyone who has a list of shows on screen. Changes that come together make one notice. */
    lobby(showId) {
      changedShows.add(showId);
      cancelLobbyNotice ??= clock.after(LOBBY_GATHER_MS, () => {
        cancelLobbyNotice = undefined;
        tell(
          [LOBBY],
          ['Shows', ...Array.from(changedShows, id => ({type: 'Show', id}))],
        );
        changedShows.clear();
      });
    },
  };
};
