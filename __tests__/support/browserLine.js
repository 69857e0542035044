import {once} from 'node:events';
import net from 'node:net';

/** One phone's own line to the server, which can be cut under its open sockets. */
export const openLine = async serverUrl => {
  const {hostname, port} = new URL(serverUrl);
  const sockets = new Set();
  let isCut = false;

  const relay = net.createServer({noDelay: true}, phone => {
    if (isCut) {
      phone.destroy();
      return;
    }
    const server = net.connect({host: hostname, port, noDelay: true});
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  });
  await once(relay.listen(0, hostname), 'listening');

  const cut = () => {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };
  return {
    url: `http://${hostname}:${relay.address().port}`,
    cut,
    mend() {
      isCut = false;
    },
    close() {
      cut();
      relay.close();
    },
  };
};
