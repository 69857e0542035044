import {display} from './display';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {links} from './links';
import {network} from './network';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {picker} from './picker';
import {push} from './push';
import {secureStorage} from './secureStorage';
import {storage} from './storage';

/** What the phone itself provides. An entry adds `serverUrl` and `video`. */
export const phoneServices = {
  display,
  haptics,
  keepAwake,
  links,
  network,
  notifications,
  permissions,
  picker,
  push,
  secureStorage,
  storage,
};
