import {build} from '../server/build.js';
import {readSettings} from '../server/settings.js';
import {createMovableClock} from './standins/clock.js';
import {createInbox} from './standins/inbox.js';
import {createPushRecorder} from './standins/push.js';

export const DEV_ENVIRONMENT = {
  SECRET: 'a secret for development, and for nothing else',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Dallal <support@dallal.example>',
  OPERATORS: 'operator@dallal.example',
  LOG_LEVEL: 'error',
};

/** The real server, with stand-ins for its senders and clock. `handIns` replace any of them. */
export const buildWithStandIns = async (
  environment,
  {onCode, ...handIns} = {},
) => {
  const inbox = createInbox({onMessage: onCode});
  const push = createPushRecorder();
  const server = await build({
    settings: readSettings({...DEV_ENVIRONMENT, ...environment}),
    clock: createMovableClock(),
    mailSender: inbox,
    smsSender: inbox,
    createPushGateway: push.createGateway,
    ...handIns,
  });
  return {...server, inbox, pushes: push.messages};
};
