import { Asset } from 'expo-asset';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

/** The address on the phone of a page that is bundled with the app. */
export async function localPageUri(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error('A page of the app is missing.');
  return localUri;
}

interface Props {
  ref: Ref<WebView>;
  pageUri: string;
  onText: (text: string) => void;
  /** The page could not load, or the system ended it. */
  onStopped: () => void;
}

/** A web view that nobody sees and that goes nowhere, for the JIT and the WebAssembly that Hermes lacks. */
export function HiddenPage({ ref, pageUri, onText, onStopped }: Props): ReactElement {
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={ref}
        source={{ uri: pageUri }}
        allowFileAccess
        allowingReadAccessToURL={pageUri}
        // An address outside the list would be opened in the browser, so let all through to be refused below.
        originWhitelist={['*']}
        // iOS may spell the page's own path differently.
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///')}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
        onError={onStopped}
        onContentProcessDidTerminate={onStopped}
        onRenderProcessGone={onStopped}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not zero-sized, because phones pause a web view that takes no room.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
