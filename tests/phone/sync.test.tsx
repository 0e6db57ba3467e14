import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { cloud } from '@/lib/platform/cloud';
import { createMemoryDriver } from '@/lib/sync/drivers/memory';
import { AFTER_CHANGE_MS } from '@/lib/sync/schedule';
import { button, install, logCard, pass, press, remaining, startShow, tap } from '../support/phone';

const mockDriver = createMemoryDriver();
jest.mock('@/lib/sync/drivers/drive', () => ({ createDriveDriver: () => mockDriver }));
jest.mock('@/lib/sync/drivers/icloud', () => ({ createICloudDriver: () => mockDriver }));
jest.mock('@/lib/platform/photo-files', () => ({
  photoFiles: require('../support/memory-device').memoryDevice().photos,
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));

const android = Platform.OS === 'android';
const NAME = android ? 'Google Drive' : 'iCloud';
const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const signedIn = (...scopes) => ({ type: 'success', data: { scopes } });
const toggle = () => button(`Sync with ${NAME}`, 'switch');

beforeEach(() => {
  Object.assign(mockDriver, { files: new Map(), refusal: undefined });
  if (android) cloud.access.configured = true;
  GoogleSignin.signIn.mockResolvedValue(signedIn(SCOPE));
});

/** iCloud is on from the start. Google Drive waits to be allowed. */
async function openSettingsSyncing() {
  await tap('Settings');
  if (android) {
    expect(toggle()).not.toBeChecked();
    await press(toggle());
  }
  expect(toggle()).toBeChecked();
}

test('a deal logged on one phone comes back on a new one', async () => {
  await install();
  await openSettingsSyncing();
  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  await tap('Back');
  await startShow('200');
  await logCard('Charizard', '50');
  await pass(AFTER_CHANGE_MS);

  mockDriver.refusal = 'unreachable';
  await install();
  expect(screen.getByText('No show in progress')).toBeOnTheScreen();
  mockDriver.refusal = undefined;
  await tap(`Restore from ${NAME}`, 'Back');
  expect(remaining()).toHaveTextContent('$150');
});

test('a pause says why, and ends when the network or the user returns', async () => {
  const appState = jest.spyOn(AppState, 'addEventListener');
  mockDriver.refusal = 'unreachable';
  await install();
  await openSettingsSyncing();
  expect(screen.getByText('Sync paused')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^${NAME} cannot be reached`))).toBeOnTheScreen();

  mockDriver.refusal = undefined;
  const [network] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => [false, true].forEach((isConnected) => network({ isConnected })));
  await pass(0);
  expect(screen.queryByText('Sync paused')).toBeNull();

  mockDriver.refusal = 'signedOut';
  await act(async () => appState.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')));
  await pass(0);
  expect(screen.getByText(/^You are signed out/)).toBeOnTheScreen();

  await press(toggle());
  expect(screen.queryByText('Sync paused')).toBeNull();
  expect(screen.getByText(/^Off\. Nothing is deleted/)).toBeOnTheScreen();
});

test('NetInfo is told not to ping before it is first used', async () => {
  await install();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

if (android) {
  test('a build with no OAuth client says so', async () => {
    GoogleSignin.signIn.mockRejectedValue(Object.assign(new Error('DEVELOPER_ERROR'), { code: '10' }));
    await install();
    await tap('Settings');
    await press(toggle());
    expect(toggle()).not.toBeChecked();
    expect(screen.getByText(/not set up for Google Drive/)).toBeOnTheScreen();

    cloud.access.configured = false;
    await install();
    await tap('Restore from a backup');
    expect(screen.getByText(/not set up for Google Drive/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('Google is asked for the app-data folder, and a sign-in without it gives no token', async () => {
    GoogleSignin.signIn.mockResolvedValue(signedIn());
    expect(await cloud.access.ask()).toBe('declined');
    expect(GoogleSignin.configure).toHaveBeenLastCalledWith({ scopes: [SCOPE] });
    expect(await cloud.access.token()).toBeUndefined();

    GoogleSignin.signInSilently.mockResolvedValueOnce(signedIn(SCOPE));
    GoogleSignin.getTokens.mockResolvedValueOnce({ accessToken: 'token-1' });
    expect(await cloud.access.token()).toBe('token-1');
  });
}
