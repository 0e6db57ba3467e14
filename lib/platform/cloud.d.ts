import type { Cloud } from './cloud-types';

/** iCloud in cloud.ios.ts, Google Drive in cloud.android.ts. A browser has neither. */
export declare const cloud: Cloud;
