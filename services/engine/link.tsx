import { createRef, useEffect, type ComponentProps, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { createTurns } from '@/utils/in-turn';
import { fromBase64, toBase64 } from '../base64';
import { HiddenPage, localPageUri } from '../hidden-page';
import { deliveryScript, messageOfText, messageText } from './bridge-text';
import type { FromEngine, OpenLink } from './messages';

const usePage = create<{ page?: ComponentProps<typeof HiddenPage> & { id: number } }>(() => ({}));
let isMounted = false;
let lastId = 0;

export const canOpenLink = (): boolean => isMounted;

export const openLink: OpenLink = (receive) => {
  const id = ++lastId;
  const ref = createRef<WebView>();
  const [outgoing, incoming] = [createTurns(), createTurns()];
  const onStopped = (): void => receive({ kind: 'stopped' });
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  const onText = (text: string): void => {
    incoming(async () => {
      const message = await messageOfText<FromEngine>(text, fromBase64);
      if (message.kind === 'ready') markReady();
      receive(message);
    }).catch(onStopped);
  };
  // `scripts/build-engine-host.ts` makes the page.
  localPageUri(require('@/assets/generated/engine.html')).then((pageUri) => {
    if (id === lastId) usePage.setState({ page: { id, ref, pageUri, onText, onStopped } });
  }, onStopped);
  return {
    send(message) {
      outgoing(async () => {
        const [text] = await Promise.all([messageText(message, toBase64), ready]);
        ref.current?.injectJavaScript(deliveryScript(text));
      }).catch(onStopped);
    },
    close() {
      lastId++;
      usePage.setState({ page: undefined });
    },
  };
};

/** Hermes has no JIT, so the engine runs in a worker in a hidden web view, which stays from its first job on. */
export function EngineHost(): ReactElement | null {
  const page = usePage((state) => state.page);
  useEffect(() => {
    isMounted = true;
    // Android can rebuild the screens and keep the JavaScript. The page's memory is gone then.
    return () => {
      isMounted = false;
      usePage.getState().page?.onStopped();
    };
  }, []);
  return page ? <HiddenPage key={page.id} {...page} /> : null;
}
