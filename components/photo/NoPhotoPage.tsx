import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { goBack } from '@/components/ui/navigation';
import { openSystemSettings } from '@/lib/platform/permissions';

const SETTINGS = openSystemSettings ? 'the phone’s settings' : 'the browser’s site settings';

const OBSTACLES = {
  denied: {
    title: 'Camera access is off',
    help: `Allow the camera in ${SETTINGS} to photograph cards. A photo from your library works too.`,
  },
  unavailable: {
    title: 'The camera could not be used',
    help: 'There may be none, or its permission may be off. A photo from your library works too.',
  },
  libraryDenied: { title: 'Photo access is off', help: `Allow photos in ${SETTINGS}, or save the card without one.` },
  notAnImage: {
    title: 'That file is not an image',
    help: 'It could not be opened as a picture. Choose a JPEG, a PNG or another photo.',
  },
};

export type Obstacle = keyof typeof OBSTACLES;

/** Explains why there is no picture, with every way on. */
export function NoPhotoPage({ obstacle, onLibrary }: { obstacle: Obstacle; onLibrary: () => void }) {
  const blocked = obstacle === 'denied' || obstacle === 'libraryDenied';
  return (
    <Page title="Photo" kind="form">
      <EmptyState icon="camera-outline" {...OBSTACLES[obstacle]}>
        {obstacle !== 'libraryDenied' && <Button label="Choose from library" kind="main" onPress={onLibrary} />}
        <Button label="Continue without a photo" onPress={goBack} />
        {blocked && openSystemSettings && <Button label="Open settings" kind="quiet" onPress={openSystemSettings} />}
      </EmptyState>
    </Page>
  );
}
