import {z} from 'zod';
import {found} from '../core/refusal.js';
import {byId} from '../core/shapes.js';
import {showRoom} from '../core/sockets.js';
import {refuse} from './refusals.js';

const VideoCredentials = z.object({
  roomName: z.string(),
  role: z.enum(['publisher', 'subscriber']),
  credentials: z.unknown(),
});

export const addVideoCredentials = ({http, db}, {videoIssuer}) =>
  http.post(
    '/shows/:id/video-credentials',
    {
      schema: {
        summary:
          "Fresh credentials for a live show's video. Null where the server has no video provider",
        params: byId,
        response: {200: VideoCredentials},
      },
    },
    async ({user, params}) => {
      const {sellerId, status} = found(
        await db.row(
          "SELECT seller_id, status FROM shows WHERE id = $1 AND (status <> 'draft' OR seller_id = $2)",
          [params.id, user.id],
        ),
      );
      if (status !== 'live') {
        throw refuse('show_not_live');
      }
      const roomName = showRoom(params.id);
      const role = sellerId === user.id ? 'publisher' : 'subscriber';
      const credentials =
        (await videoIssuer?.issue({roomName, role, userId: user.id})) ?? null;
      return {roomName, role, credentials};
    },
  );
