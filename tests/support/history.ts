import { createRandom } from './random';

const SUBJECTS = [
  'Charizard',
  'Pikachu',
  'Ohtani',
  'Jordan',
  'Pokégear',
  "Misty's Tears",
  'Black Lotus',
  'Wembanyama',
  'Umbreon',
  'Luka',
  'Mantle',
  'リザードン',
];
const SETS = ['Base Set', 'Prizm', 'Fleer', 'Topps Chrome', 'Evolving Skies', 'Alpha', 'Bowman', 'Neo Genesis'];
const KINDS = ['Rookie', 'Holo', 'Refractor', 'Auto', 'Promo', 'Alt Art'];
const CARDS_PER_SHOW = 50;
const DAY_MS = 86_400_000;

/** A made-up history of exactly `cardCount` cards. The newest show is active, and has room under its cap. */
export function makeHistory(cardCount, seed = 1, cardsPerShow = CARDS_PER_SHOW) {
  const { below, pick, chance, uuid } = createRandom(seed);
  const records = { shows: [], capChanges: [], deals: [], cards: [], wishlistFolders: [], wishlistItems: [] };
  const name = () => `${pick(SUBJECTS)} ${pick(SETS)} ${pick(KINDS)} #${below(400)}`;
  let time = 0;
  const stamp = () => new Date((time += 1000)).toISOString();
  const base = () => ({ id: uuid(), updatedAt: stamp(), deleted: false });

  for (let index = 0; records.cards.length < cardCount; index++) {
    time = Date.parse('2026-12-01T15:00:00Z') - index * 7 * DAY_MS;
    const startedAt = stamp();
    const show = {
      ...base(),
      name: `Card Expo ${index + 1}`,
      date: startedAt.slice(0, 10),
      capCents: index === 0 ? 99_000_000 : chance(0.85) ? (5 + below(30)) * 10_000 : null,
      startedAt,
      ...(index === 0 ? { status: 'active' } : { status: 'ended', endedAt: stamp() }),
    };
    records.shows.push(show);

    const goal = Math.min(cardCount, records.cards.length + cardsPerShow);
    while (records.cards.length < goal) {
      const type = pick(['buy', 'buy', 'buy', 'buy', 'sell', 'trade']);
      const cash = type === 'trade' ? below(8000) - 4000 : 0;
      const deal = {
        ...base(),
        showId: show.id,
        type,
        vendor: `Table ${100 + below(25)}`,
        tradeCashPaidCents: Math.max(cash, 0),
        tradeCashReceivedCents: Math.max(-cash, 0),
        createdAt: stamp(),
      };
      records.deals.push(deal);
      for (let left = Math.min(1 + below(3), goal - records.cards.length); left > 0; left--) {
        const condition = pick(['raw', 'raw', 'graded', 'sealed']);
        records.cards.push({
          ...base(),
          dealId: deal.id,
          direction: { buy: 'in', sell: 'out', trade: pick(['in', 'out']) }[type],
          name: name(),
          priceCents: chance(0.7) ? (1 + below(120)) * 100 : below(9000),
          condition,
          ...(condition === 'graded' && { gradingCompany: pick(['PSA', 'BGS', 'CGC']), grade: pick(['10', '9', '8']) }),
          ...(chance(0.15) && { notes: 'Soft corners, good centring' }),
          createdAt: stamp(),
        });
      }
    }
  }

  const folder = { ...base(), name: 'Grails', sortIndex: 0 };
  records.wishlistFolders.push(folder);
  for (let sortIndex = 0; sortIndex < 20; sortIndex++) {
    const filed = chance(0.5) && { folderId: folder.id };
    records.wishlistItems.push({ ...base(), ...filed, name: name(), maxPriceCents: 5000, condition: 'any', sortIndex });
  }
  return records;
}
