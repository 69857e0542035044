import useMe from '../../hooks/useMe';
import ProfileSetup from '../Entry/ProfileSetup';
import SignIn from '../Entry/SignIn';
import SignInCode from '../Entry/SignInCode';
import {Navigator, Screen, screenOptions} from './stack';

const EntryStack = () => {
  const me = useMe();
  return (
    <Navigator screenOptions={screenOptions}>
      {me ? (
        <Screen name="ProfileSetup" component={ProfileSetup} />
      ) : (
        <>
          <Screen name="SignIn" component={SignIn} />
          <Screen name="SignInCode" component={SignInCode} />
        </>
      )}
    </Navigator>
  );
};

export default EntryStack;
