import { act, render, screen } from '@testing-library/react-native';
import { CutoutModelHost, cutoutModel } from '.';
import { MODEL_TIMEOUT_MS } from './run-model';

const PAGE = 'file:///cache/cutout-model.html';
const mockInjected = [];

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/cutout-model.html' }) }) },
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
const answerOf = (value) => ({ kind: 'answer', saliency: Buffer.alloc(320 * 320, value).toString('base64') });

async function ask(rgba = Uint8Array.of(1, 2, 3)) {
  let outcome;
  await act(async () => {
    outcome = cutoutModel(rgba).catch((error) => error);
  });
  return { outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockInjected.length = 0;
  render(<CutoutModelHost />);
});

test('the page is mounted for one picture, gets it once ready, and goes when it has answered', async () => {
  expect(page()).toBeUndefined();
  const { outcome } = await ask();
  expect(page().source).toEqual({ uri: PAGE });
  expect(mockInjected).toEqual([]);
  await say({ kind: 'ready' });
  expect(mockInjected).toEqual(['window.findSubject("AQID"); true;']);
  await say(answerOf(7));
  expect((await outcome)[500]).toBe(7);
  expect(page()).toBeUndefined();
});

test('the page may not navigate to the network', async () => {
  await ask();
  expect(page().onShouldStartLoadWithRequest({ url: PAGE })).toBe(true);
  expect(page().onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  await say(answerOf(0));
});

test.each([
  ['reports a failure', () => say({ kind: 'failed', reason: 'no WebAssembly' })],
  ['sends a short answer', () => say({ kind: 'answer', saliency: 'AQID' })],
  ['does not load', () => act(async () => page().onError())],
  ['is killed on iOS', () => act(async () => page().onContentProcessDidTerminate())],
  ['is killed on Android', () => act(async () => page().onRenderProcessGone())],
  ['stalls', () => act(async () => jest.advanceTimersByTime(MODEL_TIMEOUT_MS))],
])('the model rejects and the page goes when it %s', async (_, mishap) => {
  const { outcome } = await ask();
  await mishap();
  expect(await outcome).toBeInstanceOf(Error);
  expect(page()).toBeUndefined();
});

test('two pictures take turns and each gets its own answer', async () => {
  const [first, second] = [await ask(), await ask()];
  await say(answerOf(1));
  await say(answerOf(2));
  expect([(await first.outcome)[0], (await second.outcome)[0]]).toEqual([1, 2]);
});
