import {createSocketPush} from '../../server/alerts/socketPush.js';

/** The release PushGateway, with a record of each message that it is given. */
export const createPushRecorder = () => {
  const messages = [];
  return {
    messages,
    createGateway(core) {
      const gateway = createSocketPush(core);
      return {
        ...gateway,
        send(batch) {
          messages.push(...batch);
          return gateway.send(batch);
        },
      };
    },
  };
};
