import NetInfo from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { AppState } from 'react-native';
import type { Digest } from './cloud-types';

// By default NetInfo tests the connection by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the network returns, and when the user returns to the app or leaves it, which stops its timers. */
export function onChanceToSync(listener: () => void): () => void {
  let offline = false;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (offline && isConnected) listener();
    offline = !isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => state !== 'inactive' && listener());
  return () => {
    stopNetwork();
    appState.remove();
  };
}

export const sha256: Digest = async (bytes) => {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
};
