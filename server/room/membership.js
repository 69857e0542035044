import {id} from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {z} from 'zod';
import {found, refuse} from '../core/refusal.js';
import {showRoom} from '../core/sockets.js';
import {openLocalRoom} from './localRoom.js';

const PREFIX = showRoom('');

const showIdsOf = socket =>
  [...socket.rooms]
    .filter(name => name.startsWith(PREFIX))
    .map(name => name.slice(PREFIX.length));

/** Joining and leaving. A room is in `rooms` for as long as it has a member on this process. */
export const addMembership = (core, {rooms, presence}) => {
  const {sockets} = core;
  const byShow = {schema: z.object({showId: id})};
  let stopping = false;

  const noteChange = (room, socket) => {
    presence.changed(room.showId);
    if (room.isHost(socket.data.user.id)) {
      presence.beatNow();
    }
  };

  const close = room => {
    rooms.delete(room.showId);
    presence.changed(room.showId);
    return room.close();
  };

  const leave = (socket, showId) => {
    const room = rooms.get(showId);
    socket.leave(showRoom(showId));
    if (room?.leave(socket)) {
      if (room.isEmpty()) {
        close(room);
      }
      noteChange(room, socket);
    }
  };

  sockets.on('show:join', byShow, async ({showId}, {socket}) => {
    if (stopping) {
      throw refuse('unavailable');
    }
    if (!rooms.has(showId)) {
      rooms.set(showId, openLocalRoom(core, showId));
    }
    const room = rooms.get(showId);
    socket.join(showRoom(showId));
    try {
      found(await room.join(socket));
    } catch (error) {
      leave(socket, showId);
      throw error;
    }
    noteChange(room, socket);
    showIdsOf(socket)
      .slice(0, -LIMITS.roomsPerSocket)
      .forEach(oldest => leave(socket, oldest));
  });

  sockets.on('show:leave', byShow, ({showId}, {socket}) =>
    leave(socket, showId),
  );

  // One listener shared by every socket, since a closure for each adds up in a large room.
  function leaveAll() {
    showIdsOf(this).forEach(showId => leave(this, showId));
  }
  sockets.io.on('connection', socket => socket.on('disconnecting', leaveAll));

  return {
    async stop() {
      stopping = true;
      await Promise.all([...rooms.values()].map(close));
    },
  };
};
