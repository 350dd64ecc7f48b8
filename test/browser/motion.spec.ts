import { chartsWith, choose } from './support/charts';
import { expect, test } from './support/fixtures';

test('the range switch slides from the old choice and rests on the new one', async ({ world }) => {
  const phone = await chartsWith(world, [], { reducedMotion: 'no-preference' });
  const month = phone.page.getByRole('radio', { name: 'Month', exact: true });
  const offsets = await month.evaluateHandle(segment => {
    const seen = [];
    const note = () =>
      seen.push(new DOMMatrix(getComputedStyle(segment.firstElementChild).transform).e);
    new MutationObserver(note).observe(segment, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    return seen;
  });

  await choose(phone, 'Month');

  await expect.poll(() => offsets.evaluate(seen => Math.min(...seen))).toBeLessThan(-50);
  await expect.poll(() => offsets.evaluate(seen => Math.abs(seen.at(-1)))).toBe(0);
});
