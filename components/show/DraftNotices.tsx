import { router } from 'expo-router';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { useAsk } from '@/components/ui/Dialog';
import { ButtonRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useVisible } from '@/components/ui/use-ledger';
import { dealTitle } from '@/constants/labels';
import { resumePage } from '@/constants/routes';
import { leaveCardForm, type Draft } from '@/lib/domain/draft';
import { discardDraft, unfinishedDrafts } from '@/lib/store/drafts';
import { useAppDispatch } from '@/lib/store/hooks';

function summary(draft: Draft): string {
  const names = leaveCardForm(draft).cards.flatMap(({ name }) => name.trim() || []);
  return `${dealTitle(draft)}${names.length ? `: ${names.slice(0, 3).join(', ').slice(0, 120)}` : ''}. Not counted yet.`;
}

export function DraftNotices() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const drafts = useVisible(unfinishedDrafts, shallowEqual);

  const discard = async (draft: Draft) => {
    if (await ask({ title: 'Discard what you typed?', message: summary(draft), answers: ['Discard now'] }))
      dispatch(discardDraft(draft.id));
  };
  return drafts.map((draft) => (
    <Notice
      key={draft.id}
      role="status"
      icon="create-outline"
      title={draft.scope === 'new' ? 'Unfinished deal' : 'Unfinished edit'}
      message={summary(draft)}
    >
      <ButtonRow>
        <Button label="Discard" onPress={() => discard(draft)} />
        <Button label="Resume deal" onPress={() => router.push(resumePage(draft))} />
      </ButtonRow>
    </Notice>
  ));
}
