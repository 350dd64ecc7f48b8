import { expect, test } from './support/fixtures';

test('calendar days are 44 pt wide on a 320 pt phone, and spoken with the Arabic comma', async ({
  world,
}) => {
  const me = await world.server.signUp();
  await world.seed(me, 7);
  const phone = await world.phone(me, { viewport: { width: 320, height: 640 } });
  await phone.button(/Show another day/).click();
  await phone.page.evaluate(() => daykeel.showLanguage('ar'));

  const days = phone.button(/^\S+ [1-7] يناير، /);
  await expect(days).toHaveCount(7);
  for (const day of await days.all()) {
    const { x, width, height } = await day.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect([x >= 0, x + width <= 320]).toEqual([true, true]);
  }
});
