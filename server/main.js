import closeWithGrace from 'close-with-grace';
import {createSmtpSender} from './accounts/smtp.js';
import {createSocketPush} from './alerts/socketPush.js';
import {build} from './build.js';
import {systemClock} from './clock.js';
import {readSettings} from './settings.js';

const STOP_WITHIN_MS = 20_000;

try {
  const settings = readSettings(process.env);
  const server = await build({
    settings,
    clock: systemClock,
    mailSender: createSmtpSender(settings),
    createPushGateway: createSocketPush,
  });
  await server.start();
  closeWithGrace(
    {delay: STOP_WITHIN_MS, logger: server.log},
    async ({err, signal}) => {
      server.log[err ? 'error' : 'info']({err, signal}, 'stopping');
      await server.stop();
    },
  );
} catch (error) {
  console.error(`Dallal cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
