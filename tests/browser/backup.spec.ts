import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { asSeen, fixture, lackingPhoto, ORDINARY, REFUSED, sample } from '../support/backup-samples';
import { systemUnzip } from '../support/backup-zip';
import {
  button,
  expectAccessible,
  chooseFile,
  remaining,
  seed,
  storedPhotos,
  storedRecords,
  storedValues,
  tap,
  text,
} from '../support/browser';
import { makeHistory } from '../support/history';

const pick = (page, buffer) =>
  chooseFile(page, 'Import backup', { name: 'backup (1).ZIP', mimeType: 'application/octet-stream', buffer });

async function importZip(page, buffer, answer, outcome = 'Backup imported') {
  await pick(page, buffer);
  await tap(page, answer);
  await expect(text(page, outcome)).toBeVisible();
}

async function exportZip(page) {
  const started = page.waitForEvent('download');
  await tap(page, 'Export backup');
  const download = await started;
  expect(download.suggestedFilename()).toMatch(/^card-show-backup-\d{4}-\d\d-\d\d\.zip$/);
  return readFileSync(await download.path());
}

const stored = async (page) => ({ records: await storedRecords(page), photos: await storedPhotos(page) });

test('check 11: export, a fresh profile and import restore everything, photos byte for byte', async ({
  page,
  browser,
  baseURL,
}) => {
  const elsewhere = [];
  page.on('request', (request) => request.url().includes(baseURL) || elsewhere.push(request.url()));
  await page.goto('/settings');
  await importZip(page, fixture('backup-v1.zip'), 'Merge');
  const zip = await exportZip(page);
  expect(new Map([...systemUnzip(zip)].filter(([path]) => path !== 'data.json'))).toEqual(sample().photos);
  expect(elsewhere).toEqual([]);

  const fresh = await (await browser.newContext()).newPage();
  await fresh.goto('/');
  await expect(text(fresh, 'No show in progress')).toBeVisible();
  await tap(fresh, 'Settings');
  await pick(fresh, zip);
  await expect(text(fresh, '2 shows, 5 cards, 2 wishlist items and 2 photos')).toBeVisible();
  await expectAccessible(fresh);
  await tap(fresh, 'Replace');
  await expect(text(fresh, 'Backup imported')).toBeVisible();
  await expectAccessible(fresh);

  await fresh.goto('/');
  await expect(remaining(fresh)).toHaveText('€195');
  await expect(fresh.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 63);
  expect(await storedPhotos(fresh)).toEqual(sample().photos);
  expect(asSeen(await stored(fresh))).toEqual(asSeen(sample()));
  await fresh.context().close();
});

test('a backup imports however it was zipped or saved again', async ({ page }) => {
  await page.goto('/settings');
  await importZip(page, lackingPhoto(), 'Merge', '1 photo is missing from the file');
  for (const [form, make] of Object.entries(ORDINARY)) {
    await test.step(form, async () => {
      await pick(page, make());
      await expect(text(page, '2 shows, 5 cards, 2 wishlist items and 2 photos')).toBeVisible();
      await tap(page, 'Replace');
      await expect(text(page, 'Backup imported')).toBeVisible();
      expect(asSeen(await stored(page))).toEqual(asSeen(sample()));
    });
  }
  await importZip(page, fixture('backup-v1.zip'), 'Merge', 'Nothing new');
});

test('an invalid file gets its cause, and nothing changes', async ({ page }) => {
  await seed(page, makeHistory(3));
  await tap(page, 'Settings');
  const before = await storedValues(page);
  for (const [form, [make, cause]] of Object.entries(REFUSED)) {
    await test.step(form, async () => {
      await pick(page, make());
      await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
    });
  }
  expect(await storedValues(page)).toEqual(before);
  expect((await storedPhotos(page)).size).toBe(0);
});

test('after a Replace and a restart, the user can go back', async ({ page }) => {
  const records = makeHistory(2000);
  await seed(page, records);
  await tap(page, 'Settings');
  await importZip(page, fixture('backup-v1.zip'), 'Replace');
  expect(asSeen(await stored(page))).toEqual(asSeen(sample()));

  await page.reload();
  await tap(page, /^Go back to/, 'Replace');
  await expect(text(page, 'Safety copy restored')).toBeVisible();
  expect(asSeen(await stored(page))).toEqual(asSeen({ records }));
  await expect(button(page, /^Go back to/)).toHaveCount(1);
});
