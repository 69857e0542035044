import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// The floating bar with its raised disc.
const TAB_BAR_CLEARANCE = 96;

export const useInsideTab = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

const useBottomClearance = () =>
  useSafeAreaInsets().bottom + (useInsideTab() ? TAB_BAR_CLEARANCE : 0);

export default useBottomClearance;
