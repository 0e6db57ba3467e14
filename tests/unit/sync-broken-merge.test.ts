import { simulate } from '../sim/simulate';

// The conflict rule without its tie-break: of two edits with one stamp, each phone keeps its own.
jest.mock('@/lib/domain/versions', () => ({
  ...jest.requireActual('@/lib/domain/versions'),
  supersedes: (challenger, holder) => !holder || challenger.updatedAt > holder.updatedAt,
}));

test('the simulation notices a broken merge', async () => {
  let problem;
  for (let seed = 1; seed <= 40 && !problem; seed++) problem = await simulate(seed);
  expect(problem).toMatch(/^phone \d lacks /);
});
