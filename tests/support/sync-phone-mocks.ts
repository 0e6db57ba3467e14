/* A phone that is signed out of iCloud and of Google, so that nothing leaves the test. */

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-cloud-storage', () => require('./sync-icloud').cloudStorageModule);
jest.mock('@react-native-google-signin/google-signin', () => ({
  isErrorWithCode: (error) => error instanceof Error && 'code' in error,
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signOut: jest.fn(async () => null),
    signIn: jest.fn(async () => ({ type: 'cancelled', data: null })),
    signInSilently: jest.fn(async () => ({ type: 'noSavedCredentialFound', data: null })),
    getTokens: jest.fn(() => Promise.reject(new Error('getTokens requires a user to be signed in'))),
    clearCachedAccessToken: jest.fn(async () => null),
  },
}));
