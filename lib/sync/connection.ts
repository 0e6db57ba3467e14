import type { Cloud, GoogleAccess } from '@/lib/platform/cloud-types';
import type { CloudDriver } from './driver';
import { createDriveDriver } from './drivers/drive';
import { createICloudDriver } from './drivers/icloud';

export type CloudName = Cloud['name'];

export interface Connection {
  cloudName: CloudName;
  configured: boolean;
  /** A driver that remembers nothing, such as the token, of an earlier account. */
  open(): CloudDriver;
  /** Asks the user for access. A cloud that needs none is on by default. */
  ask?: GoogleAccess['ask'];
}

export function connectionTo(cloud: Cloud, driveUrl = 'https://www.googleapis.com'): Connection {
  if (cloud.name === 'iCloud')
    return { cloudName: cloud.name, configured: true, open: () => createICloudDriver(cloud.files) };
  const { access } = cloud;
  return {
    cloudName: cloud.name,
    configured: access.configured,
    open: () => createDriveDriver({ access, baseUrl: driveUrl }),
    ask: access.ask,
  };
}
