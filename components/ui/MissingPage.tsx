import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { goBack } from './navigation';

/** For a link to something that is no longer there. */
export function MissingPage({ thing, help = 'It may have been deleted.' }: { thing: string; help?: string }) {
  return (
    <Page title="Not found">
      <EmptyState icon="help" title={`This ${thing} is gone`} help={help}>
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Page>
  );
}
