import { AppState, Platform } from 'react-native';
import { createAppPause } from './app-pause';

beforeAll(() => jest.useFakeTimers({ doNotFake: ['requestIdleCallback', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

test('on Android a job goes on when the app is left, though no timer fires', async () => {
  const pause = createAppPause();
  const slice = jest.fn();
  AppState.currentState = 'active';
  void pause().then(slice).then(pause).then(slice);
  await new Promise(setImmediate);
  expect(slice).not.toHaveBeenCalled();

  AppState.currentState = 'background';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  await new Promise(setImmediate);
  expect(slice).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});
