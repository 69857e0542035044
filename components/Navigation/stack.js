import {createStackNavigator} from '@react-navigation/stack';

export const {Navigator, Screen} = createStackNavigator();

// Each screen draws its own top bar, and scrolls inside the window.
export const screenOptions = {headerShown: false, cardStyle: {flex: 1}};
