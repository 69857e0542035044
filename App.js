import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import CrashGuard from './components/Kit/CrashGuard';
import KitProvider from './components/Kit/KitProvider';
import Navigation from './components/Navigation/Navigation';
import RuntimeRoot from './context/RuntimeRoot';
import ThemeRoot from './context/ThemeRoot';
import {selectAppearance} from './store/settings';

const Themed = ({children}) => (
  <ThemeRoot appearance={useSelector(selectAppearance)}>{children}</ThemeRoot>
);

const App = ({services}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <RuntimeRoot services={services}>
        <Themed>
          <CrashGuard>
            <KitProvider>
              <Navigation />
            </KitProvider>
          </CrashGuard>
        </Themed>
      </RuntimeRoot>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
