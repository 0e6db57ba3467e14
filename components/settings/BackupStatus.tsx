import { Panel } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colour } from '@/constants/theme';
import { useBackupJob } from './backup-job';

/** The progress of an export or import, and then how it ended. */
export function BackupStatus() {
  const { step, outcome } = useBackupJob();
  if (step) {
    return (
      <Panel>
        <Text variant="label">{step.label}…</Text>
        <Meter label={step.label} fraction={step.fraction} />
      </Panel>
    );
  }
  if (!outcome) return null;
  const { failed, ...words } = outcome;
  return failed ? (
    <Notice {...words} tint={colour.bad} />
  ) : (
    <Notice {...words} tint={colour.good} icon="checkmark-circle" role="status" />
  );
}
