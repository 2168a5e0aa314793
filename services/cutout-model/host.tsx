import { Asset } from 'expo-asset';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { create } from 'zustand';
import { readPageMessage, requestScript, type ModelRun } from './messages';

interface Request {
  id: number;
  pageUri: string;
  rgba: Uint8Array;
  resolve: (saliency: Uint8Array) => void;
  reject: (error: unknown) => void;
}

const useRequest = create<{ request?: Request }>(() => ({}));
let latestId = 0;

/** The page is bundled with the app. `scripts/build-cutout-model.ts` makes it. */
async function localPageUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(require('@/assets/generated/cutout-model.html')).downloadAsync();
  if (!localUri) throw new Error('The cut-out page is missing.');
  return localUri;
}

export function askModel(rgba: Uint8Array): ModelRun {
  const id = ++latestId;
  const answer = new Promise<Uint8Array>((resolve, reject) => {
    localPageUri().then((pageUri) => {
      if (id === latestId) useRequest.setState({ request: { id, pageUri, rgba, resolve, reject } });
    }, reject);
  });
  const close = (): void => {
    latestId++;
    useRequest.setState({ request: undefined });
  };
  return { answer, close };
}

function HiddenPage({ pageUri, rgba, resolve, reject }: Request): ReactElement {
  const webView = useRef<WebView>(null);
  const fail = (): void => reject(new Error('The cut-out page stopped.'));
  const receive = ({ nativeEvent }: WebViewMessageEvent): void => {
    try {
      const message = readPageMessage(nativeEvent.data);
      if (message === 'ready') webView.current?.injectJavaScript(requestScript(rgba));
      else resolve(message);
    } catch (error) {
      reject(error);
    }
  };
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={webView}
        source={{ uri: pageUri }}
        allowFileAccess
        allowingReadAccessToURL={pageUri}
        // An address outside the list would be opened in the browser, so let all through to be refused below.
        originWhitelist={['*']}
        // iOS may spell the page's own path differently.
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///')}
        setSupportMultipleWindows={false}
        onMessage={receive}
        onError={fail}
        onContentProcessDidTerminate={fail}
        onRenderProcessGone={fail}
      />
    </View>
  );
}

/** Hermes has no WebAssembly, so the model runs in a web view, which exists only while a photo is being cut out. */
export function CutoutModelHost(): ReactElement | null {
  const request = useRequest((state) => state.request);
  return request ? <HiddenPage key={request.id} {...request} /> : null;
}

const styles = StyleSheet.create({
  // Not zero-sized, because phones pause a web view that takes no room.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
