import {once} from 'node:events';
import net from 'node:net';

/** How PostgreSQL says that it is ready again, outside any transaction. */
const READY_AND_IDLE = Buffer.from('Z\0\0\0\x05I');

/** Where `address` listens. PostgreSQL's may name the folder of its socket in place of a host. */
const placeOf = address => {
  const {hostname, port, searchParams} = new URL(address);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  const number = port || searchParams.get('port') || 5432;
  return host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${number}`}
    : {host, port: number, noDelay: true};
};

/** A TCP relay in front of `targetUrl`, which can fail as a network does. Its `url` takes the target's place. */
export const openRelay = async targetUrl => {
  const links = new Set();
  let target = placeOf(targetUrl);
  let condition = 'sound';
  let trap;

  const drop = () =>
    links.forEach(link => link.ends.forEach(end => end.destroy()));
  const cut = () => {
    condition = 'cut';
    drop();
  };
  const stallOpenLinks = () =>
    links.forEach(link => link.ends.forEach(end => end.pause()));

  const carry = client => {
    const server = net.connect(target);
    const link = {server, ends: [client, server]};
    let trapped;
    links.add(link);
    client.on('data', bytes => {
      if (trap && bytes.includes(trap.text)) {
        [trapped, trap] = [trap, undefined];
      }
      server.write(bytes);
    });
    server.on('data', bytes => {
      if (trapped && bytes.includes(READY_AND_IDLE)) {
        cut();
        trapped.spring();
      } else {
        client.write(bytes);
      }
    });
    link.ends.forEach((end, index) =>
      end
        .on('error', () => {})
        .on('close', () => {
          link.ends[1 - index].end();
          if (link.ends.every(({destroyed}) => destroyed)) {
            links.delete(link);
          }
        }),
    );
    if (condition === 'stalled') {
      stallOpenLinks();
    }
  };

  const listener = net.createServer({noDelay: true}, client =>
    condition === 'cut' ? client.destroy() : carry(client),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  ['host', 'port'].forEach(name => url.searchParams.delete(name));

  return {
    url: url.href,
    /** Ends the open links. New ones are taken. */
    drop,
    /** Ends the open links, and refuses new ones until mended. */
    cut,
    /** The open links carry nothing until mended, and then deliver all that they held. */
    stallOpenLinks,
    /** The same, and new links too. */
    stall() {
      condition = 'stalled';
      stallOpenLinks();
    },
    /** The open links carry requests, and nothing back until mended. */
    stallReplies: () => links.forEach(link => link.server.pause()),
    /** Lets PostgreSQL commit the next request that holds `text`, then cuts in place of the reply. */
    cutAfterCommitOf: text =>
      new Promise(spring => {
        trap = {text, spring};
      }),
    mend() {
      condition = 'sound';
      links.forEach(link => link.ends.forEach(end => end.resume()));
    },
    /** Sends new links elsewhere, as a load balancer would. */
    pointAt(otherUrl) {
      target = placeOf(otherUrl);
    },
    close() {
      cut();
      listener.close();
    },
  };
};
