/** Stands in for both the e-mail sender and the SmsSender, and keeps what they were given. */
export const createInbox = ({onMessage} = {}) => {
  const messages = [];
  return {
    messages,
    async send(message) {
      const received = {...message, code: message.text.match(/\d{6}/)[0]};
      messages.push(received);
      onMessage?.(received);
    },
    codeFor: to => messages.findLast(message => message.to === to)?.code,
  };
};
