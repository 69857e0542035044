import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';
import useMe from '../../hooks/useMe';
import {selectHasProfile} from '../../store/session';
import ReportProvider from '../Report/ReportProvider';
import EntryStack from './EntryStack';
import MainStack from './MainStack';
import useIncomingLinks from './useIncomingLinks';

const Navigation = () => {
  const {dark, colors, direction} = useTheme();
  const me = useMe();
  const hasProfile = useSelector(selectHasProfile);
  const navigation = useNavigationContainerRef();
  const openWaitingLink = useIncomingLinks(navigation);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [dark, colors.page],
  );

  // Each stage of a session starts afresh. One stack with changing screens would
  // keep a signed-in screen mounted, with no user, while it slid away.
  return (
    <NavigationContainer
      key={`${me?.id} ${hasProfile}`}
      ref={navigation}
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}
      onReady={openWaitingLink}>
      {hasProfile ? (
        <ReportProvider>
          <MainStack />
        </ReportProvider>
      ) : (
        <EntryStack />
      )}
    </NavigationContainer>
  );
};

export default Navigation;
