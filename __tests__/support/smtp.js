import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createInbox} from '../../dev/standins/inbox.js';

/** A real SMTP server on loopback, with no TLS, and the inbox that it fills. */
export const startSmtp = async () => {
  const inbox = createInbox();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const {subject, text} = await simpleParser(stream);
      await inbox.send({
        to: session.envelope.rcptTo.map(({address}) => address).join(),
        subject,
        text,
      });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    inbox,
    port: listener.address().port,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
};
