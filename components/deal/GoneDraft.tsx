import { MissingPage } from '@/components/ui/MissingPage';

export function GoneDraft() {
  return <MissingPage thing="draft" help="It has already been saved or discarded." />;
}
