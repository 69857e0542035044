import {renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ConnectionContext} from '../../context/ConnectionContext';
import useLobby from '../../hooks/useLobby';
import {api} from '../../store/api/base';

const mockDispatch = jest.fn();
jest.mock('react-redux', () => ({
  ...jest.requireActual('react-redux'),
  useDispatch: () => mockDispatch,
}));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

test('a list in front is fetched again every 30 seconds for its viewer counts, but not in the background', async () => {
  jest.useFakeTimers();
  const connection = {on: () => () => {}, request: async () => ({ok: true})};
  const {unmount} = renderHook(useLobby, {
    wrapper: props => <ConnectionContext value={connection} {...props} />,
  });
  const inAMinute = async appState => {
    AppState.currentState = appState;
    mockDispatch.mockClear();
    await jest.advanceTimersByTimeAsync(60_000);
    return mockDispatch.mock.calls.flat();
  };
  await jest.advanceTimersByTimeAsync(0);

  const refetch = api.util.invalidateTags(['Shows']);
  expect(await inAMinute('active')).toEqual([refetch, refetch]);
  expect(await inAMinute('background')).toEqual([]);
  unmount();
  expect(await inAMinute('active')).toEqual([]);
});
