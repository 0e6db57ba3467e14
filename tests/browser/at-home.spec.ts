import { expect, test } from '@playwright/test';
import {
  button,
  downloaded,
  field,
  fillCard,
  logCard,
  openForm,
  pause,
  remaining,
  seed,
  startShow,
  tab,
  tap,
  text,
} from '../support/browser';
import { makeHistory } from '../support/history';
import { inspect } from '../support/images';

async function openTab(page, name) {
  await pause(page);
  await tab(page, name).click();
}

test('the receipt groups by vendor, and follows an edit along with History', async ({ page }) => {
  await startShow(page, '100');
  await logCard(page, 'Abra', '30');
  await logCard(page, 'Mew', '40', { vendor: 'Sam' });
  await logCard(page, '<b>x</b>', '20', { vendor: ' table  114' });
  await tap(page, 'End show', 'End now');
  await expect(page.getByTestId('receipt')).toContainText(
    /Table 114BUY\s+Abra\$30.00BUY\s+<b>x<\/b>\$20.00Subtotal\$50.00SamBUY\s+Mew.*NET SPENT\$90.00UNDER CAP/,
  );
  await tap(page, 'Back');
  await openTab(page, 'History');
  await expect(text(page, 'Stayed under 1 of 1 capped shows')).toBeVisible();

  await tap(page, /^Spring Expo/, /Mew/, 'Edit');
  await field(page, 'Price').fill('60');
  await tap(page, 'Save', 'Back');
  await expect(page.getByTestId('receipt')).toContainText('NET SPENT$110.00OVER CAP by $10');
  await tap(page, 'Share');
  expect((await downloaded(page, 'Share as text')).toString()).toMatch(
    /NET SPENT +\$110.00\n-+\n +OVER CAP by \$10\n$/,
  );
  await tap(page, 'Back', 'Back');
  await expect(text(page, 'Stayed under 0 of 1 capped shows')).toBeVisible();
  await expect(page.getByTestId('total-spent')).toHaveText('$110');
});

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 4 });

  test('a 150-card receipt is shared in pages under 4,000 px', async ({ page }) => {
    const records = makeHistory(150, 1, 150);
    await seed(page, records);
    await page.goto(`/receipt/${records.shows[0].id}/share`);
    const pages = Number(
      (
        await text(page, /^Page 1 of/)
          .first()
          .textContent()
      )
        .split(' ')
        .at(-1),
    );
    expect(pages).toBeGreaterThan(2);
    for (let number = 1; number <= pages; number++) {
      await expect(text(page, `Page ${number} of`)).toHaveCount(2);
      await expect(text(page, 'NET SPENT')).toHaveCount(number === pages ? 1 : 0);
      const row = Array.from({ length: 4000 }, (_, index) => [(index % 50) / 50, index / 4000]);
      const { width, height, colours } = await inspect(page, await downloaded(page, 'Share as image'), row);
      expect([width > 1000, height <= 4000, colours.includes('black'), colours.includes('white')]).toEqual([
        true,
        true,
        true,
        true,
      ]);
    }
  });
});

test('a past show is reopened, edited and deleted', async ({ page }) => {
  await seed(page, makeHistory(60));
  await openTab(page, 'History');
  await tap(page, /^Card Expo 2/, 'Reopen show');
  await expect(page.getByRole('dialog')).toContainText('End Card Expo 1?');
  await tap(page, 'End now', 'Edit show');
  await field(page, 'Show name').fill('Winter Expo');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Winter Expo' })).toBeVisible();
  await tap(page, 'Edit show', 'Delete show');
  await expect(page.getByRole('dialog')).toContainText('its 10 cards');
  await tap(page, 'Delete now');
  await expect(text(page, 'No show in progress')).toBeVisible();
});

test('search and filters work on 20,000 cards in 400 shows', async ({ page }) => {
  const records = makeHistory(20_000, 3);
  await seed(page, records);
  await openTab(page, 'Cards');
  const count = page.getByTestId('result-count');
  await expect(count).toHaveText('20,000 cards');
  await field(page, 'Search cards').fill('rookie');
  await tap(page, 'Filters', 'Graded');
  await field(page, 'Lowest price').fill('50');
  await field(page, 'Highest price').fill('5');
  await tap(page, 'Show results');
  await expect(page.getByRole('alert')).toHaveText('This is below the lowest price.');
  await field(page, 'Highest price').fill('60');
  await tap(page, 'Show results');
  const matches = records.cards.filter(
    (card) => /Rookie/.test(card.name) && card.grade && card.priceCents >= 5000 && card.priceCents <= 6000,
  );
  await expect(count).toHaveText(`${matches.length} cards`);
  const rows = await button(page, /Card Expo/).allTextContents();
  expect(rows.length).toBeGreaterThan(3);
  expect(rows.filter((row) => !/Rookie.*(PSA|BGS|CGC)/.test(row))).toEqual([]);

  await tap(page, 'Clear all');
  await expect(count).toHaveText('20,000 cards');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await button(page, /Card Expo \d\d/).count()).toBeGreaterThan(0);
  }).toPass();
  await openTab(page, 'History');
  await expect(text(page, /Stayed under \d+ of \d{3} capped shows/)).toBeVisible();
});

test('a wishlist item is filed, bought over its maximum, and wanted again', async ({ page }) => {
  await page.goto('/wishlist');
  await tap(page, 'Add folder');
  await field(page, 'Folder name').fill('Grails');
  await tap(page, 'Save', 'Add to Grails');
  await field(page, 'Card name').fill('Mew');
  await field(page, 'Maximum price').fill('25');
  await tap(page, 'Save', 'Mark bought', 'Start show');
  await field(page, 'Show name').fill('Expo');
  await field(page, 'Cap').fill('100');
  await tap(page, 'Start');
  await field(page, 'Vendor').fill('Sam');
  await field(page, 'Vendor').press('Enter');
  await expect(field(page, 'Card name')).toHaveValue('Mew');
  await expect(field(page, 'Price')).toBeFocused();
  await field(page, 'Price').fill('30');
  await expect(text(page, 'Over your max by $5')).toBeVisible();
  await tap(page, 'Log buy');
  await expect(button(page, 'Buy')).toBeVisible();

  await openTab(page, 'Wishlist');
  await tap(page, 'Fulfilled', 'Edit', 'Clear Wishlist item', 'Save', 'Back', 'Delete Grails', 'Delete folder');
  await expect(button(page, 'Mark bought')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Unfiled' })).toBeVisible();

  await openTab(page, 'Show');
  await openForm(page);
  await fillCard(page, 'Mew promo', '26');
  await tap(page, 'Wishlist item: Not linked', /^Mew\s*Max/);
  await expect(text(page, 'Over your max by $1')).toBeVisible();
  await expect(field(page, 'Card name')).toHaveValue('Mew promo');
});

test('the currency symbol is used everywhere', async ({ page }) => {
  await startShow(page, '100');
  await tap(page, 'Settings');
  await field(page, 'Currency symbol').fill('euros');
  await expect(page.getByRole('alert')).toContainText('the limit is 4');
  await field(page, 'Currency symbol').fill('€');
  await tap(page, 'Back');
  await logCard(page, 'Mew', '€130');
  await tap(page, 'Log anyway');
  await expect(remaining(page)).toHaveText('−€30');
  await tap(page, 'End show', 'End now');
  await expect(text(page, 'OVER CAP by €30')).toBeVisible();
  await expect(text(page, '$')).toHaveCount(0);
});

test('a link to something that is gone says so', async ({ page }) => {
  for (const path of ['/card/x', '/receipt/x', '/show/x', '/wish?id=x', '/draft/constructor/card', '/nowhere']) {
    await page.goto(path);
    await expect(text(page, /^This .* is gone$/)).toBeVisible();
  }
  await tap(page, 'Go back');
  await expect(text(page, 'No show in progress')).toBeVisible();
});
