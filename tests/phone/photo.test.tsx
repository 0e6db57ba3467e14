import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { photoFiles } from '@/lib/platform/photo-files';
import { button, fillCard, install, openForm, pass, remaining, startShow, tap } from '../support/phone';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

function temporary(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file;
}

beforeEach(async () => {
  request.mockResolvedValue('blocked');
  check.mockResolvedValue('denied');
  await install();
  await startShow('200');
  await openForm();
  await fillCard('Charizard', '50');
});

test('check 10: a denied camera is explained, offers the library and settings, and the card still saves', async () => {
  await tap('Add photo');
  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(button('Choose from library')).toBeVisible();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Continue without a photo', 'Log buy');
  expect(remaining()).toHaveTextContent('$150');
});

test('with the library denied, the card saves without a photo', async () => {
  check.mockResolvedValue('blocked');
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap('Add photo', 'Choose from library');
  // Android's picker has no permission to deny.
  expect(screen.getByText(Platform.OS === 'ios' ? 'Photo access is off' : 'Camera access is off')).toBeVisible();
  await tap('Continue without a photo', 'Log buy');
  expect(remaining()).toHaveTextContent('$150');
});

test('a picked photo is cropped into app storage, and its original is deleted', async () => {
  const original = temporary('picked.jpg');
  const image = {
    width: 3024,
    height: 4032,
    release() {},
    saveAsync: jest.fn(async () => ({ uri: temporary('cropped.jpg').uri })),
  };
  const context = { renderAsync: async () => image, release() {} };
  for (const step of ['rotate', 'crop', 'resize']) context[step] = jest.fn(() => context);
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri }] });

  await tap('Add photo', 'Choose from library');
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await tap('Rotate', 'Use photo');
  await pass();
  expect(context.rotate).toHaveBeenCalledWith(90);
  expect(context.crop).toHaveBeenCalledWith({ originX: 934, originY: 0, width: 2165, height: 3024 });
  expect(context.resize).toHaveBeenCalledWith({ width: 1145, height: 1600 });
  expect(button('View photo')).toBeVisible();
  expect(original.exists).toBe(false);
  const [path] = await photoFiles.list();
  expect(await new File(Paths.document, path).text()).toBe('cropped.jpg');
});

test('photos still load after the documents folder moves', async () => {
  await photoFiles.write('photos/kept.jpg', new Uint8Array([1]));
  const moved = new Directory(Paths.cache, 'new-container');
  new Directory(moved, 'photos').create({ intermediates: true });
  await new File(Paths.document, 'photos/kept.jpg').move(new File(moved, 'photos/kept.jpg'));
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  expect(await photoFiles.locate('photos/kept.jpg')).toMatch(/new-container\/photos\/kept.jpg$/);
  documents.mockRestore();
});
