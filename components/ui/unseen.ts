import { Platform, type ViewStyle } from 'react-native';

/** For a screen that is covered. A browser keeps it under the one on top, where the Tab key would still reach it. */
export const UNSEEN = Platform.select({ web: { visibility: 'hidden' } }) as ViewStyle | undefined;
