import { askModel, CutoutModelHost, warmModels } from '.';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { IDLE_LIMIT_MS, MODEL_TIMEOUT_MS } from './run-model';

const PAGE = 'file:///cache/cutout-model.html';
const mockInjected = [];

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/cutout-model.html' }) }) },
}));
jest.mock('../base64', () => ({
  toBase64: async (bytes) => Buffer.from(bytes).toString('base64'),
  fromBase64: async (text) => Buffer.from(text, 'base64'),
}));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockInjected.push(script) }));
      return createElement('WebView', { testID: 'page', ...props });
    },
  };
});

const page = () => screen.queryByTestId('page', { includeHiddenElements: true })?.props;
const say = (message) => act(async () => page().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const answerOf = (...bytes) => ({ kind: 'answer', bytes: Buffer.from(bytes).toString('base64') });
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

async function ask(model = 'saliency') {
  let outcome;
  await act(async () => {
    outcome = askModel(model, Uint8Array.of(1, 2, 3)).then(
      (bytes) => [...bytes],
      (error) => error.message,
    );
  });
  return { outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  mockInjected.length = 0;
  render(<CutoutModelHost />);
});
afterEach(() => wait(IDLE_LIMIT_MS));

test('the page is mounted for the first question, stays for the next, and goes when it is idle', async () => {
  expect(page()).toBeUndefined();
  const first = await ask();
  expect(page().source).toEqual({ uri: PAGE });
  expect(mockInjected).toEqual([]);
  await say({ kind: 'ready' });
  expect(mockInjected).toEqual(['window.askModel({"model":"saliency","rgba":"AQID"}); true;']);
  await say(answerOf(7, 8));
  expect(await first.outcome).toEqual([7, 8]);

  await ask('faces');
  expect(mockInjected[1]).toContain('"faces"');
  await say(answerOf(9));
  await wait(IDLE_LIMIT_MS);
  expect(page()).toBeUndefined();
});

test('the page may not navigate to the network', async () => {
  await ask();
  expect(page().onShouldStartLoadWithRequest({ url: PAGE })).toBe(true);
  expect(page().onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test.each([
  ['reports a failure', () => say({ kind: 'failed', reason: 'no WebAssembly' }), 'no WebAssembly'],
  ['does not load', () => act(async () => page().onError()), 'stopped'],
  ['is killed on iOS', () => act(async () => page().onContentProcessDidTerminate()), 'stopped'],
  ['is killed on Android', () => act(async () => page().onRenderProcessGone()), 'stopped'],
  ['stalls', () => wait(MODEL_TIMEOUT_MS), 'no answer'],
])('the question fails with the reason, and the page goes, when it %s', async (_, mishap, reason) => {
  const { outcome } = await ask();
  await mishap();
  expect(await outcome).toContain(reason);
  expect(page()).toBeUndefined();
});

test('time in the background is not counted as a stall', async () => {
  const { outcome } = await ask();
  AppState.currentState = 'background';
  await wait(10 * MODEL_TIMEOUT_MS);
  AppState.currentState = 'active';
  await say(answerOf(1));
  expect(await outcome).toEqual([1]);
});

test('two questions take turns and each gets its own answer', async () => {
  const [first, second] = [await ask(), await ask()];
  await say(answerOf(1));
  await say(answerOf(2));
  expect([await first.outcome, await second.outcome]).toEqual([[1], [2]]);
});

test('a warmed page that is killed while the user picks is opened again for the photo', async () => {
  await act(async () => warmModels());
  await say({ kind: 'ready' });
  await act(async () => warmModels());
  await say(answerOf(0));
  expect(mockInjected).toHaveLength(1);
  await act(async () => page().onRenderProcessGone());

  const { outcome } = await ask();
  await say({ kind: 'ready' });
  await say(answerOf(5));
  expect(await outcome).toEqual([5]);
});
