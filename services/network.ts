import NetInfo from '@react-native-community/netinfo';

// Left on, the library would probe a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns the way to stop listening. */
export function onReconnect(listener: () => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected === true;
  });
}
