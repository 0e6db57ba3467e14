import { useVisible } from '@/components/ui/use-ledger';
import { draftById } from '@/lib/store/drafts';

export function useDraft(id: string) {
  return useVisible((state) => draftById(state, id));
}
