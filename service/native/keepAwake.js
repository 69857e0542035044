import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The native switch is a single flag, and one room can open over another.
const holds = new Set();

export const keepAwake = {
  hold: () => {
    const release = () => {
      if (holds.delete(release) && holds.size === 0) {
        deactivateKeepAwake();
      }
    };
    holds.add(release);
    activateKeepAwake();
    return release;
  },
};
