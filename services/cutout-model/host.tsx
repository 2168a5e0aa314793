import { createRef, type ComponentProps, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { errorMessage } from '@/utils/error-message';
import { fromBase64, toBase64 } from '../base64';
import { HiddenPage, localPageUri } from '../hidden-page';
import { questionScript, type OpenHost, type PageMessage } from './messages';

const usePage = create<{ page?: ComponentProps<typeof HiddenPage> & { id: number } }>(() => ({}));
let lastId = 0;

export const openHost: OpenHost = (receive) => {
  const id = ++lastId;
  const ref = createRef<WebView>();
  const fail = (error: unknown): void => receive({ kind: 'failed', reason: errorMessage(error) });
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  const read = async (text: string): Promise<void> => {
    const message = JSON.parse(text) as PageMessage;
    if (message.kind === 'ready') markReady();
    else receive(message.kind === 'answer' ? { ...message, bytes: await fromBase64(message.bytes) } : message);
  };
  const events = {
    onText: (text: string) => void read(text).catch(fail),
    onStopped: () => fail('The cut-out page stopped.'),
  };
  // `scripts/build-cutout-model.ts` makes the page.
  localPageUri(require('@/assets/generated/cutout-model.html')).then((pageUri) => {
    if (id === lastId) usePage.setState({ page: { id, ref, pageUri, ...events } });
  }, fail);
  return {
    send({ model, rgba }) {
      Promise.all([toBase64(rgba), ready])
        .then(([text]) => ref.current?.injectJavaScript(questionScript({ model, rgba: text })))
        .catch(fail);
    },
    close() {
      lastId++;
      usePage.setState({ page: undefined });
    },
  };
};

/** Hermes has no WebAssembly, so the models run in a web view, which exists only while they may be needed. */
export function CutoutModelHost(): ReactElement | null {
  const page = usePage((state) => state.page);
  return page ? <HiddenPage key={page.id} {...page} /> : null;
}
