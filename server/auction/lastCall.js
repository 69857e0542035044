const LAST_CALL = 'auction:last-call';
const HELLO = 'auction:hello';
const LONGEST_WAIT_MS = 3000;

/**
 * Before a lot closes, the other processes are asked to decide the bids that reached them in
 * time. One that has died cannot answer, so the wait has a limit.
 */
export const createLastCall = (
  {sockets: {io}, peers, clock, log},
  answeredBefore,
) => {
  io.on(LAST_CALL, async ({showId, time}, answer) => {
    await answeredBefore(showId, time);
    answer(true);
  });

  // The adapter asks only the processes it has heard from, so one that starts to listen has them speak.
  peers.onGap(() => peers.tell(HELLO, {wantsReply: true}));
  peers.on(HELLO, ({wantsReply}) => wantsReply && peers.tell(HELLO, {}));

  return (showId, time) =>
    new Promise(resolve => {
      const cancelWait = clock.after(LONGEST_WAIT_MS, resolve);
      io.serverSideEmit(LAST_CALL, {showId, time}, err => {
        if (err) {
          log.warn({err, showId}, 'a process did not answer before a close');
        }
        cancelWait();
        resolve();
      });
    });
};
