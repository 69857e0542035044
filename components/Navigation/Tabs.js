import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Home from '../Browse/Home';
import Account from '../Me/Account';
import MyShows from '../Selling/MyShows';
import Won from '../Wins/Won';
import {guardScreen} from './guardScreen';
import TabBar from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator();

const drawBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Navigator
    tabBar={drawBar}
    screenLayout={guardScreen}
    screenOptions={{headerShown: false}}>
    <Screen name="Home" component={Home} />
    <Screen name="Won" component={Won} />
    <Screen name="MyShows" component={MyShows} />
    <Screen name="Account" component={Account} />
  </Navigator>
);

export default Tabs;
