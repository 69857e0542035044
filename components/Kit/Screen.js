import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';
import {
  Body,
  Footer,
  FooterColumn,
  Page,
  Scroller,
  StatusGap,
} from '../../assets/css/Kit/Screen.styles';
import useBottomClearance from '../../hooks/useBottomClearance';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import OfflineBanner from './OfflineBanner';
import TopBar from './TopBar';

const Screen = ({
  bare,
  tabs,
  scroll,
  onRefresh,
  footer,
  wide,
  children,
  ...bar
}) => {
  const {dark} = useTheme();
  const focused = useIsFocused();
  const {top} = useSafeAreaInsets();
  const bottom = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <Page
      as={KeyboardAvoidingView}
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}>
      {focused && (
        <StatusBar
          barStyle={bare && !dark ? 'dark-content' : 'light-content'}
        />
      )}
      {bare ? <StatusGap $top={top} /> : <TopBar {...bar} />}
      {focused && <OfflineBanner edge />}
      {tabs}
      <Body $wide={wide}>
        {scroll ? (
          <Scroller
            $bottom={footer ? 0 : bottom}
            refreshControl={refreshControl}>
            {children}
          </Scroller>
        ) : (
          children
        )}
      </Body>
      {footer && (
        <Footer $bottom={bottom}>
          <FooterColumn>{footer}</FooterColumn>
        </Footer>
      )}
    </Page>
  );
};

export default Screen;
