import {LINK_PREFIX} from '@dallal/rules/links';
import {getActionFromState, getStateFromPath} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useServices} from '../../context/ServicesContext';

// Anyone can send a link, and its id goes into the address of a request.
const SHOW_ID = `:showId(${[8, 4, 4, 4, 12].map(n => `[0-9a-f]{${n}}`).join('-')})`;

const PATHS = {
  screens: {
    ShowDetail: `show/${SHOW_ID}`,
    LiveRoom: `room/${SHOW_ID}`,
    Results: `results/${SHOW_ID}`,
    Tabs: {screens: {Won: 'won'}},
  },
};

const actionFor = link => {
  const [path] = link.slice(LINK_PREFIX.length).split(/[?#]/);
  const state = getStateFromPath(path, PATHS);
  const action = state && getActionFromState(state, PATHS);
  return action && {...action, payload: {...action.payload, pop: true}};
};

/**
 * Opens shared links and tapped alerts. One that comes at a cold start or
 * before sign-in waits: call what this returns when a navigator is ready.
 */
const useIncomingLinks = navigation => {
  const {links, notifications} = useServices();
  const waiting = useRef(null);

  const openWaiting = useCallback(() => {
    const action = waiting.current;
    if (
      action &&
      navigation.isReady() &&
      navigation.getRootState().routeNames.includes(action.payload.name)
    ) {
      waiting.current = null;
      navigation.dispatch(action);
    }
  }, [navigation]);

  useEffect(() => {
    const receive = link => {
      if (link?.startsWith(LINK_PREFIX)) {
        waiting.current = actionFor(link);
        openWaiting();
      }
    };
    links.initial().then(receive);
    notifications.initialLink().then(receive);
    const stops = [links.subscribe(receive), notifications.onPress(receive)];
    return () => stops.forEach(stop => stop());
  }, [links, notifications, openWaiting]);

  return openWaiting;
};

export default useIncomingLinks;
