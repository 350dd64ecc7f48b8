import AxeBuilder from '@axe-core/playwright';
import { readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seed-demo';
import { PHONE_ZONE } from '../../dev/driver/phone';
import { findClippedText } from './support/clipped-text';
import { expect, test } from './support/fixtures';

const PICTURES = join(__dirname, '../../.cache/tour');
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const PLAIN = { colorScheme: 'light', language: 'en', width: 390, textScale: 1 };
const LOOKS = {
  light: PLAIN,
  dark: { ...PLAIN, colorScheme: 'dark' },
  'German at 200%': { ...PLAIN, language: 'de', width: 320, textScale: 2 },
  Arabic: { ...PLAIN, language: 'ar', width: 320 },
};

let demo;

async function personFor({ server }, as) {
  if (as === 'visitor') return undefined;
  if (as.startsWith('fresh'))
    return server.signUp({ role: as === 'freshDoctor' ? 'doctor' : 'patient' });
  await (demo ??= seedDemo(server, PHONE_ZONE, 40));
  const login = { email: DEMO_LOGINS[as].email, password: DEMO_PASSWORD, deviceName: 'Pixel 9' };
  return (await server.nobody.post('/auth/login', login)).body;
}

async function wear({ page, flip }, { colorScheme, language, width, textScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: 844 });
  await flip({ textScale });
  await page.evaluate(async shown => {
    daykeel.showLanguage(shown);
    for (let frame = 0; frame < 6; frame++) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    }
  }, language);
}

for (const file of readdirSync(join(__dirname, 'tour'))) {
  const feature = basename(file, '.ts');

  for (const stop of createRequire(__filename)(`./tour/${file}`).stops) {
    test(`${feature}/${stop.name} is accessible and whole in every look`, async ({ world }) => {
      await world.setTime('20:05');
      const phone = await world.phone(await personFor(world, stop.as));
      await phone.page.addStyleTag({
        content: '.panel-toggle, .system-overlays { display: none }',
      });
      await stop.go(phone, world);

      const pictures = [];
      const sheetCounts = new Set();
      for (const [name, look] of Object.entries(LOOKS)) {
        await wear(phone, look);
        pictures.push(await phone.page.screenshot());
        sheetCounts.add(await phone.page.locator('[aria-modal="true"]').count());
        expect.soft(await phone.page.evaluate(findClippedText), name).toEqual([]);
        if (look.language !== 'en') continue;
        const { violations } = await new AxeBuilder({ page: phone.page })
          .setLegacyMode()
          .withTags(WCAG)
          .analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
        );
        expect.soft(found, name).toEqual([]);
      }

      expect.soft(sheetCounts.size, 'an open sheet stays open in every look').toBe(1);

      await mkdir(PICTURES, { recursive: true });
      const sideBySide = {
        join: { across: pictures.length, shim: 12, background: '#889', halign: 'centre' },
      };
      await sharp(pictures, sideBySide).toFile(join(PICTURES, `${feature}-${stop.name}.png`));
    });
  }
}
