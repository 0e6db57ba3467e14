import { SectionHead } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function SyncSection() {
  return (
    <>
      <SectionHead label="Sync" />
      <Text variant="note">
        Sync is in the phone app, through your own iCloud or Google Drive. To move records to or from this browser, use
        a backup file.
      </Text>
    </>
  );
}
