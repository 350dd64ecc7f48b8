import { aPressure, chartsWith } from './support/charts';
import { expect, test, TODAY } from './support/fixtures';

async function touchablePhone(world) {
  const readings = [
    aPressure('2027-01-04', '07:20', 146, 93, { note: 'After a short night' }),
    aPressure(TODAY, '19:00', 124, 78, { source: 'photo' }),
  ];
  const phone = await chartsWith(world, readings, { hasTouch: true });
  const session = await phone.page.context().newCDPSession(phone.page);
  // Events carry their own times, so a finger's speed does not depend on the machine's.
  let timestamp = Date.now() / 1000;
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });

  /** Moves a finger across `target`, between shares of its width. */
  async function slide(target, from, to, { rise = 0, seconds = 0.6 } = {}) {
    const box = await target.boundingBox();
    const pointAt = done => ({
      x: box.x + box.width * (from + (to - from) * done),
      y: box.y + box.height / 2 - rise * done,
    });
    await send('touchStart', pointAt(0));
    for (let step = 1; step <= 20; step++) {
      timestamp += seconds / 20;
      await send('touchMove', pointAt(step / 20));
    }
    await send('touchEnd');
  }
  return { ...phone, slide, plot: phone.page.getByTestId('plot') };
}

test('a touch shows value, time, flag, source and note, and leads to the reading', async ({
  world,
}) => {
  const phone = await touchablePhone(world);
  await phone.plot.tap({ position: { x: 70, y: 100 } });
  await expect(phone.page.getByTestId('plot-bubble')).toHaveText(
    /146\/93\u00a0mmHg · High\s*Mon 4 Jan 07:20/,
  );
  await phone.button('High · Typed After a short night Open reading').click();
  await expect(phone.button(/^Delete/)).toBeVisible();
  await expect(phone.text('146/93')).toBeVisible();
});

test('a drag on the plot moves from reading to reading and stays in the period', async ({
  world,
}) => {
  const phone = await touchablePhone(world);
  await phone.slide(phone.plot, 0.15, 0.65);
  await expect(phone.button('In range · Photo Open reading')).toBeVisible();
  await expect(phone.button('4 Jan – 10 Jan')).toBeVisible();
});

test('a flick on the plot turns the period', async ({ world }) => {
  const phone = await touchablePhone(world);
  await phone.slide(phone.plot, 0.15, 0.65, { seconds: 0.12 });
  await expect(phone.button('28 Dec – 3 Jan')).toBeVisible();
});

test('a swipe turns the period, and never into the future', async ({ world }) => {
  const phone = await touchablePhone(world);
  await phone.slide(phone.text('Average of 2 readings'), 0.1, 1.5);
  await expect(phone.button('28 Dec – 3 Jan')).toBeVisible();
  await phone.slide(phone.text('No readings in this week'), 0.9, 0.1);
  await phone.slide(phone.text('Average of 2 readings'), 1.5, 0.1);
  await expect(phone.button('4 Jan – 10 Jan')).toBeVisible();
});

test('a finger that moves up from the plot scrolls the page and picks nothing', async ({
  world,
}) => {
  const phone = await touchablePhone(world);
  const before = await phone.plot.boundingBox();
  await phone.slide(phone.plot, 0.5, 0.5, { rise: 150 });
  expect((await phone.plot.boundingBox()).y).toBeLessThan(before.y - 50);
  await expect(phone.page.getByTestId('plot-bubble')).toHaveCount(0);
});
