import {useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {createRuntime} from '../store/runtime';
import {ConnectionContext} from './ConnectionContext';
import {ServicesContext} from './ServicesContext';

// Screens wait for the start, so that their first frame is in the stored language.
const Started = ({runtime, children}) => {
  const [started, setStarted] = useState(false);
  useLayoutEffect(() => {
    const stop = runtime.start();
    setStarted(true);
    return stop;
  }, [runtime]);
  return started && children;
};

const RuntimeRoot = ({services, children}) => {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <ServicesContext value={services}>
      <ConnectionContext value={runtime.connection}>
        <I18nextProvider i18n={runtime.i18n}>
          <Provider store={runtime.store}>
            <PersistGate persistor={runtime.persistor}>
              <Started runtime={runtime}>{children}</Started>
            </PersistGate>
          </Provider>
        </I18nextProvider>
      </ConnectionContext>
    </ServicesContext>
  );
};

export default RuntimeRoot;
