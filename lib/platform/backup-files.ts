import type { BackupFiles } from './backup-types';
import { safetyCopies } from './safety-copies';
import { zips } from './zips';

export const backupFiles: BackupFiles = { zips, safetyCopies };
