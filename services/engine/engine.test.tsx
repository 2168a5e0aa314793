import { importedArtwork } from '@embroidery/engine/design';
import { CancelledError, InputError } from '@embroidery/engine/lib';
import { act, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { cornerArtwork } from '@/test/designs';
import { disk } from '@/test/phone-disk';
import { sewn } from '@/test/projects';
import { askModel } from '../cutout-model';
import { messageOfText, messageText } from './bridge-text';
import { EngineClient, EngineLostError, SILENCE_LIMIT_MS } from './engine-client';
import { EngineHost, runJob } from './index';
import { serveJobs } from './serve-jobs';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('../cutout-model', () => ({ askModel: jest.fn() }));
jest.mock('@/assets/generated/engine.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }) },
}));

const mockPage = { scripts: [], onScript: undefined };
// The page as the app sees it: the worker's own code behind a bridge of text.
jest.mock('react-native-webview', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockPage.onScript(script) }));
      // eslint-disable-next-line react-hooks/exhaustive-deps
      useEffect(() => void mockPage.load(props), []);
      return createElement('WebView', { ...props, testID: 'page' });
    },
  };
});

mockPage.load = ({ onMessage }) => {
  const tell = async (message) =>
    onMessage({ nativeEvent: { data: await messageText(message, (bytes) => Buffer.from(bytes).toString('base64')) } });
  let told = Promise.resolve();
  const receive = serveJobs(
    (message) => (told = told.then(() => tell(message))),
    () => new Promise((resume) => setTimeout(resume, 0)),
  );
  const toEngine = async (text) =>
    receive(await messageOfText(text, (base64) => new Uint8Array(Buffer.from(base64, 'base64'))));
  mockPage.onScript = (script) => {
    mockPage.scripts.push(script);
    new Function('window', script)({ toEngine });
  };
};

const artwork = cornerArtwork(30, 20);
const expected = sewn(artwork);
const { settings } = expected;

describe('on a phone', () => {
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(<EngineHost />);
    mockPage.scripts = [];
  });

  test('a job runs in the page with the screen awake, and large values cross only once', async () => {
    const file = importedArtwork(expected.pattern);
    expect(await runJob('sew', { artwork, settings })).toEqual(expected);
    await runJob('sew', { artwork: file, settings: { scalePct: 100, edits: [] } });
    await runJob('sew', { artwork: file, settings: { scalePct: 100, edits: [] } });
    const [, first, again] = mockPage.scripts.map(({ length }) => length);
    expect([first > 2000, again < 300]).toEqual([true, true]);
    expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([3, 3]);
    expect(disk.files.size).toBe(0);
  });

  test('an error keeps its kind and its words, and a cancelled job ends', async () => {
    await expect(runJob('read', { bytes: new Uint8Array() })).rejects.toEqual(
      new InputError('This file could not be read: it is empty.'),
    );
    const controller = new AbortController();
    const running = runJob('sew', { artwork: cornerArtwork(90, 90), settings }, { signal: controller.signal });
    await Promise.resolve();
    controller.abort();
    await expect(running).rejects.toThrow(CancelledError);
  });

  test('a model that fails gives a rough cut-out that keeps the reason', async () => {
    askModel.mockRejectedValue(new Error('It ran out of memory.'));
    const picture = {
      width: 64,
      height: 64,
      rgba: Uint8Array.from({ length: 4 * 64 * 64 }, (_, at) => (at % 4 === 3 ? 255 : (at * at) % 251)),
    };
    const { cutOut } = await runJob('subject', {
      picture,
      recipe: { kind: 'picture', style: 'photo', removeBackground: true },
    });
    expect(cutOut).toMatchObject({ method: 'plain', modelFailure: 'It ran out of memory.' });
  });

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
    'after %s in mid-job the same job runs on Hermes, and the next gets a new page',
    async (event) => {
      await runJob('sew', { artwork, settings });
      mockPage.onScript = () => screen.getByTestId('page').props[event]();
      expect(await runJob('sew', { artwork, settings })).toEqual(expected);
      mockPage.scripts = [];
      expect(await runJob('sew', { artwork, settings })).toEqual(expected);
      expect(mockPage.scripts).toHaveLength(1);
    },
  );
});

test('a silent worker is given up, but time in the background does not count', async () => {
  jest.useFakeTimers();
  const client = new EngineClient(() => ({ send: jest.fn(), close: jest.fn() }), askModel);
  const outcome = client.run('sew', {}, {}).catch((error) => error);
  AppState.currentState = 'background';
  act(() => jest.advanceTimersByTime(10 * SILENCE_LIMIT_MS));
  expect(client.isLost).toBe(false);
  AppState.currentState = 'active';
  act(() => jest.advanceTimersByTime(SILENCE_LIMIT_MS));
  expect(await outcome).toBeInstanceOf(EngineLostError);
  jest.useRealTimers();
});
