import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import type { Cloud } from './cloud-types';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** Google knows no OAuth client with this package name and signing key. */
const DEVELOPER_ERROR = '10';

/** With no client id, no ID token is issued. The profile that comes with a sign-in is never read. */
function google() {
  GoogleSignin.configure({ scopes: [SCOPE] });
  return GoogleSignin;
}

export const cloud: Cloud = {
  name: 'Google Drive',
  access: {
    configured: process.env.EXPO_PUBLIC_GOOGLE_DRIVE === '1',
    async ask() {
      const client = google();
      try {
        await client.hasPlayServices();
        // Otherwise the last account is taken without asking.
        await client.signOut();
        const { data } = await client.signIn();
        return data?.scopes.includes(SCOPE) ? 'allowed' : 'declined';
      } catch (error) {
        if (isErrorWithCode(error) && error.code === DEVELOPER_ERROR) return 'unconfigured';
        throw error;
      }
    },
    async token() {
      const client = google();
      // On its own, getTokens opens the consent screen when access has been withdrawn.
      const { data } = await client.signInSilently();
      return data?.scopes.includes(SCOPE) ? (await client.getTokens()).accessToken : undefined;
    },
    discard: async (token) => void (await GoogleSignin.clearCachedAccessToken(token)),
  },
};
