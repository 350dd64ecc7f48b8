import { instantOf, localDateOf, namedZone, type SignInGrant } from '@daykeel/domain';
import { chromium } from '@playwright/test';
import axios from 'axios';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { findChromium } from '../dev/chromium';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/logins';
import { seedDemo } from '../dev/demo/seed-demo';
import { openPhone, PHONE_ZONE, type Phone } from '../dev/driver/phone';
import { startLocalServer } from '../dev/server/start-server';
import { startWorkbench } from '../dev/workbench/start-workbench';
import { buildWebApp, builtWebApp } from '../dev/workbench/web-app';

const FOLDER = join(__dirname, '../docs/images');
const GROUND = '#DDE1E9';
const MARGIN = 40;
const ROUNDED = Buffer.from('<svg><rect width="780" height="1688" rx="60" /></svg>');

interface Shot {
  as?: 'doctor';
  dark?: boolean;
  go?(phone: Phone): Promise<unknown>;
}

const choose = (phone: Phone, name: string) =>
  phone.page.getByRole('radio', { name, exact: true }).click();

const lastChart =
  (...choices: string[]) =>
  async (phone: Phone) => {
    await phone.openTab('Charts');
    for (const name of choices) await choose(phone, name);
    await phone.button(/^(Previous|Earlier)/).click();
  };

const PICTURES: Record<string, Shot[]> = {
  screens: [
    {},
    { go: lastChart('Blood pressure', 'Week') },
    { dark: true, go: lastChart('Glucose', 'Day') },
    { as: 'doctor' },
  ],
  'more-screens': [
    {
      async go(phone) {
        await phone.openTab('Medicines');
        await phone.button(/^Add( medicine)?$/).click();
        await phone.field('Name').fill('Apixaban');
        await phone.field('Strength').fill('5 mg');
        await choose(phone, 'Twice');
      },
    },
    {
      async go(phone) {
        await phone.button(/^Log/).first().click();
        await phone.field(/^Systolic/).fill('128');
        await phone.field(/^Diastolic/).fill('82');
        await phone.field(/^Pulse/).fill('70');
      },
    },
    {
      dark: true,
      async go(phone) {
        await phone.openTab('Charts');
        await phone.button('Reports').click();
      },
    },
    { go: phone => phone.page.evaluate(() => daykeel.showLanguage('ar')) },
  ],
};

async function take(phone: Phone, { dark, go }: Shot): Promise<Buffer> {
  await phone.page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await phone.restart();
  await phone.page.addStyleTag({ content: '.panel-toggle, .system-overlays { display: none }' });
  await go?.(phone);
  await phone.page.waitForTimeout(1500);
  return sharp(await phone.page.screenshot())
    .composite([{ input: ROUNDED, blend: 'dest-in' }])
    .toBuffer();
}

async function run() {
  const [server] = await Promise.all([
    startLocalServer(),
    buildWebApp(),
    mkdir(FOLDER, { recursive: true }),
  ]);
  const workbench = await startWorkbench(server, builtWebApp);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });

  async function phoneOf({ email }: { email: string }) {
    const phone = await openPhone(browser, workbench.url, { deviceScaleFactor: 2 });
    const login = { email, password: DEMO_PASSWORD };
    await phone.signIn(
      (await axios.post<SignInGrant>(`${server.url}/auth/login`, login, { proxy: false })).data,
    );
    return phone;
  }

  try {
    const zone = namedZone(PHONE_ZONE);
    server.clock.set(instantOf(localDateOf(Date.now(), zone), '20:05', zone));
    await seedDemo(server, PHONE_ZONE);
    const phones = {
      patient: await phoneOf(DEMO_LOGINS.patient),
      doctor: await phoneOf(DEMO_LOGINS.doctor),
    };
    for (const [name, shots] of Object.entries(PICTURES)) {
      const taken: Buffer[] = [];
      for (const shot of shots) taken.push(await take(phones[shot.as ?? 'patient'], shot));
      await sharp(taken, { join: { across: taken.length, shim: MARGIN, background: GROUND } })
        .flatten({ background: GROUND })
        .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: GROUND })
        .png({ palette: true })
        .toFile(join(FOLDER, `${name}.png`));
    }
  } finally {
    await browser.close();
    workbench.stop();
    await server.stop();
  }
}

void run();
