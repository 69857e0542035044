const UNANSWERED = {
  network: 'The server did not answer',
  offline: 'Not sent: there is no connection',
  timeout: 'Sent, but not answered',
  alerts_unreachable: 'The phone could not be registered for alerts',
};

/** A failure on the phone's side, in the shape of the server's refusals. */
export const refusal = code => ({error: UNANSWERED[code], code});

export const endsSession = answer =>
  answer?.code === 'unauthorized' || answer?.code === 'suspended';
