import {renderHook, waitFor} from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  I18nManager,
  Linking,
  Share,
} from 'react-native';
import {native} from './phone';
import {display} from '../../../service/native/display';
import {haptics} from '../../../service/native/haptics';
import {keepAwake} from '../../../service/native/keepAwake';
import {links} from '../../../service/native/links';
import {network} from '../../../service/native/network';
import {video} from '../../../service/native/video';

describe('network', () => {
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  const change = (type, isConnected) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected,
    });

  test('gives the present state, then each change, and calls no outside host', async () => {
    const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
    const listener = jest.fn();
    const stop = network.subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

    change('unknown', null);
    expect(listener).toHaveBeenLastCalledWith(true);
    change('none', false);
    stop();
    change('cellular', true);
    expect(listener).toHaveBeenLastCalledWith(false);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a network that came back unannounced in the background is found on return', async () => {
    const listener = jest.fn();
    const stop = network.subscribe(listener);
    change('none', false);
    changeAppState('active');
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
    stop();
  });
});

describe('links', () => {
  test('opening says whether any app took the link', async () => {
    Linking.openURL
      .mockResolvedValueOnce(true)
      .mockRejectedValueOnce(new Error('Unable to open URL'));
    expect(await links.open('tel:+96550000001')).toBe(true);
    expect(await links.open('whatsapp://send')).toBe(false);
  });

  test('a shared address travels inside the message', async () => {
    jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: Share.dismissedAction});
    await links.share({
      message: 'Watch night',
      url: 'https://dallal.example/s/1',
    });
    expect(Share.share).toHaveBeenCalledWith({
      message: 'Watch night\nhttps://dallal.example/s/1',
    });
  });

  test('a link reaches the app at launch, and while it runs', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('dallal://won');
    expect(await links.initial()).toBe('dallal://won');

    const [listener, remove] = [jest.fn(), jest.fn()];
    Linking.addEventListener.mockReturnValueOnce({remove});
    const stop = links.subscribe(listener);
    Linking.addEventListener.mock.lastCall[1]({url: 'dallal://show/1'});
    stop();
    expect(listener).toHaveBeenCalledWith('dallal://show/1');
    expect(remove).toHaveBeenCalled();
  });
});

describe('display', () => {
  test.each([
    ['ar-KW', 'ar'],
    ['ar', 'ar'],
    ['es-AR', 'en'],
    ['arn-CL', 'en'],
  ])('a phone set to %s starts in %s', (locale, language) => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockReturnValueOnce({resolvedOptions: () => ({locale})});
    expect(display.language).toBe(language);
  });

  test.each([true, false])(
    "right-to-left: %s overrides the phone's own direction",
    isRtl => {
      const [allow, force] = ['allowRTL', 'forceRTL'].map(name =>
        jest.spyOn(I18nManager, name),
      );
      display.applyDirection(isRtl);
      expect(allow).toHaveBeenCalledWith(isRtl);
      expect(force).toHaveBeenCalledWith(isRtl);
    },
  );

  test("type follows the phone's text size", () => {
    Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.3}});
    expect(renderHook(display.useTextScale).result.current).toBe(1.3);
  });
});

test('the screen stays awake until the last hold is released', () => {
  const {activate, deactivate} = native.ReactNativeKCKeepAwake;
  const [releaseFirst, releaseSecond] = [keepAwake.hold(), keepAwake.hold()];
  releaseFirst();
  releaseFirst();
  expect(activate).toHaveBeenCalled();
  expect(deactivate).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivate).toHaveBeenCalledTimes(1);
});

test('each feeling is a different effect that the phone knows', () => {
  const {HapticFeedbackTypes} = require('react-native-haptic-feedback');
  ['tap', 'success', 'warning', 'error'].forEach(haptics.play);
  const effects = native.RNHapticFeedback.trigger.mock.calls.map(
    ([effect]) => effect,
  );
  expect(new Set(effects).size).toBe(4);
  expect(Object.values(HapticFeedbackTypes)).toEqual(
    expect.arrayContaining(effects),
  );
});

test.each(['publish', 'subscribe'])(
  'with no media server, %s reports unavailable at once',
  role => {
    const [getCredentials, listener] = [jest.fn(), jest.fn()];
    const stream = video[role]({id: 'show'}, getCredentials);
    const stop = stream.onState(listener);
    stop();
    stream.close();
    stream.close();
    expect(listener.mock.calls).toEqual([['unavailable']]);
    expect(getCredentials).not.toHaveBeenCalled();
  },
);
