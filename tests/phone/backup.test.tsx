import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { photoFiles } from '@/lib/platform/photo-files';
import { deliver, fileAt, phone } from '../support/backup-fakes';
import { fixture, lackingPhoto, REFUSED, sample } from '../support/backup-samples';
import { systemUnzip } from '../support/backup-zip';
import { makeHistory } from '../support/history';
import { button, install, launchApp, tap } from '../support/phone';

jest.mock('expo-file-system', () => require('../support/backup-fakes').fileSystem);
jest.mock('react-native-zip-archive', () => require('../support/backup-fakes').zipArchive);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

let mockCrashing = false;
jest.mock('@/components/settings/CurrencySection', () => ({
  CurrencySection() {
    if (mockCrashing) throw new Error('A fault in a screen');
    return null;
  },
}));

async function reinstall(records?, photos = []) {
  phone.reset(Platform.OS);
  for (const [path, bytes] of photos) await photoFiles.write(path, bytes);
  await install(records);
}

async function pick(zip) {
  getDocumentAsync.mockResolvedValueOnce(
    zip ? { canceled: false, assets: [{ uri: deliver(zip) }] } : { canceled: true, assets: null },
  );
  await tap('Import backup');
}

const shared = () => fileAt(shareAsync.mock.lastCall[0]);

async function expectShow(name) {
  await launchApp();
  expect(screen.getByText(name)).toBeOnTheScreen();
}

test('export, reinstall and import restore the records and the photos', async () => {
  await reinstall(sample().records, sample().photos);
  await tap('Settings', 'Export backup');
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/card-show-backup-\d{4}-\d\d-\d\d\.zip$/),
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
  const zip = shared();

  await reinstall();
  await tap('Settings');
  await pick(zip);
  expect(screen.getByText(/2 shows, 5 cards, 2 wishlist items and 2 photos/)).toBeOnTheScreen();
  await tap('Replace');
  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(phone.under('Caches').size).toBe(0);
  await expectShow('Charizard Base Set');
  for (const [path, bytes] of sample().photos) expect(Buffer.from(await photoFiles.read(path))).toEqual(bytes);
});

test('a cancelled picker, a cancelled question and a bad file change nothing', async () => {
  await reinstall(makeHistory(2));
  await tap('Settings');
  await pick(undefined);
  await pick(lackingPhoto());
  expect(screen.getByText(/1 photo is missing/)).toBeOnTheScreen();
  await tap('Cancel');
  await pick(REFUSED.truncated[0]());
  expect(screen.getByText(/cut short.*Your data has not changed/)).toBeOnTheScreen();
  expect(phone.under('Documents').size + phone.under('Caches').size).toBe(0);
  await expectShow('Card Expo 1');
});

test('a full disk is reported, and after a Replace the user can go back', async () => {
  await reinstall(makeHistory(2));
  await tap('Settings');
  await pick(fixture('backup-v1.zip'));
  phone.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  await tap('Replace');
  expect(screen.getByText(/No space left on device.*Your data has not changed/)).toBeOnTheScreen();

  phone.beforeWrite = () => {};
  await pick(fixture('backup-v1.zip'));
  await tap('Replace');
  await expectShow('Spring Expo');
  await tap('Settings', /^Go back to/, 'Replace');
  await expectShow('Card Expo 1');
});

test('progress shows while a backup is made, and a second job cannot start', async () => {
  await reinstall(sample().records);
  let finish;
  jest.spyOn(photoFiles, 'list').mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await tap('Settings', 'Export backup');
  expect(button('Making the backup', 'progressbar')).toBeOnTheScreen();
  expect(button('Import backup')).toBeDisabled();
  finish([]);
  await tap('Import backup');
  expect(screen.getByText(/2 photos are missing from this device/)).toBeOnTheScreen();
});

test('the crash screen exports a backup', async () => {
  await reinstall(sample().records, sample().photos);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockCrashing = true;
  await tap('Settings');
  mockCrashing = false;
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await tap('Export backup');
  expect(JSON.parse(systemUnzip(shared()).get('data.json')).cards).toHaveLength(6);
});
