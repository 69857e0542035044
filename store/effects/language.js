import {accountApi} from '../api/account';
import {selectMe} from '../session';
import {selectLocale} from '../settings';
import {stopAll, watch} from './watch';

/** Applies the chosen language to the screens, and to the server's alerts. */
export const followLanguage = ({store, services, connection, i18n}) => {
  const tellServer = () => {
    const me = selectMe(store.getState());
    const locale = selectLocale(store.getState());
    if (me && me.locale !== locale) {
      store.dispatch(
        accountApi.endpoints.setPreferences.initiate({locale}, {track: false}),
      );
    }
  };

  return stopAll([
    watch(store, selectLocale, locale => {
      i18n.changeLanguage(locale);
      services.display.applyDirection(i18n.dir(locale) === 'rtl');
      tellServer();
    }),
    connection.on('connect', tellServer),
  ]);
};
