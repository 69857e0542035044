import {Platform} from 'react-native';
import Category from '../Browse/Category';
import Following from '../Browse/Following';
import Reminders from '../Browse/Reminders';
import Search from '../Browse/Search';
import SellerProfile from '../Browse/SellerProfile';
import ShowDetail from '../Browse/ShowDetail';
import BlockedUsers from '../Me/BlockedUsers';
import EditProfile from '../Me/EditProfile';
import MutedWords from '../Me/MutedWords';
import Settings from '../Me/Settings';
import Reports from '../Operator/Reports';
import LiveRoom from '../Room/LiveRoom';
import useLeftoverBids from '../Room/Viewer/useLeftoverBids';
import ItemEditor from '../Selling/ItemEditor';
import Results from '../Selling/Results/Results';
import ShowEditor from '../Selling/ShowEditor';
import {guardScreen} from './guardScreen';
import {Navigator, Screen, screenOptions} from './stack';
import Tabs from './Tabs';

// A link to another show opens a new screen, and leaves the present one be.
const byShow = ({params}) => params.showId;

// A browser collapses a detached screen, whose list then finds that all its rows fit.
const DETACHES = Platform.OS !== 'web';

const MainStack = () => {
  useLeftoverBids();
  return (
    <Navigator
      screenOptions={screenOptions}
      screenLayout={guardScreen}
      detachInactiveScreens={DETACHES}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Category" component={Category} />
      <Screen name="Search" component={Search} />
      <Screen name="ShowDetail" component={ShowDetail} getId={byShow} />
      <Screen name="SellerProfile" component={SellerProfile} />
      <Screen name="Reminders" component={Reminders} />
      <Screen name="Following" component={Following} />
      <Screen name="LiveRoom" component={LiveRoom} getId={byShow} />
      <Screen name="ShowEditor" component={ShowEditor} />
      <Screen name="ItemEditor" component={ItemEditor} />
      <Screen name="Results" component={Results} getId={byShow} />
      <Screen name="Settings" component={Settings} />
      <Screen name="EditProfile" component={EditProfile} />
      <Screen name="BlockedUsers" component={BlockedUsers} />
      <Screen name="MutedWords" component={MutedWords} />
      <Screen name="Reports" component={Reports} />
    </Navigator>
  );
};

export default MainStack;
