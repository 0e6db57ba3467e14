import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { exportBackup } from '@/lib/backup/export';
import { missingNote } from '@/lib/backup/summary';
import { backupFiles } from '@/lib/platform/backup-files';
import { shareFile } from '@/lib/platform/share';
import { useAppDispatch } from '@/lib/store/hooks';
import { runJob, useBackupJob } from './backup-job';
import { BackupStatus } from './BackupStatus';

/** Its children, then the status of the work, go under it. It needs only the store, so the crash screen can offer it. */
export function ExportButton({ children }: { children?: ReactNode }) {
  const dispatch = useAppDispatch();
  const { busy } = useBackupJob();

  const start = () =>
    runJob('Backup not exported', async (begin) => {
      const { uri, name, missingPhotos } = await dispatch(exportBackup(backupFiles, begin('Making the backup')));
      begin();
      await shareFile(uri, name, 'application/zip');
      // The share sheet does not say whether the file was saved anywhere.
      const message = `Keep ${name} somewhere other than this device.${missingNote(missingPhotos, 'this device and the file')}`;
      return { title: 'Backup made', message };
    });

  return (
    <>
      <Button label="Export backup" icon="share-outline" disabled={busy} onPress={start} />
      {children}
      <BackupStatus />
    </>
  );
}
