import nodemailer from 'nodemailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const WAIT_MS = 8000;

/** Sends e-mail over SMTP. A code crosses a network only under TLS; on loopback it crosses none. */
export const createSmtpSender = ({smtpUrl, mailFrom}) => {
  const url = new URL(smtpUrl);
  const isLocal = LOOPBACK.test(url.hostname);
  // Nodemailer reads its options from the address.
  const options = {
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
    dnsTimeout: WAIT_MS,
  };
  Object.entries(options).forEach(([name, value]) =>
    url.searchParams.set(name, value),
  );
  const transport = nodemailer.createTransport(url.href, {from: mailFrom});
  return {
    send: ({to, subject, text}) => transport.sendMail({to, subject, text}),
  };
};
