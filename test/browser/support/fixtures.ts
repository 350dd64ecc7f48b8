import { instantOf, namedZone } from '@daykeel/domain';
import { test as base, expect, type Browser } from '@playwright/test';
import { clientFor } from '../../../dev/demo/enrol';
import { WELL_EQUIPPED } from '../../../dev/demo/persona';
import { seedHistory } from '../../../dev/demo/seed-history';
import { openPhone, PHONE_ZONE, type Phone, type PhoneOptions } from '../../../dev/driver/phone';
import type { LocalServerOptions } from '../../../dev/server/start-server';
import { startWorkbench } from '../../../dev/workbench/start-workbench';
import { builtWebApp } from '../../../dev/workbench/web-app';
import { startTestServer, type TestServer } from '../../support/server';

export { expect };

/** Every test starts at 07:00 on this Thursday, in Berlin. */
export const TODAY = '2027-01-07';

export const at = (time: string, date = TODAY) => instantOf(date, time, namedZone(PHONE_ZONE));

function createWorld(browser: Browser, server: TestServer, url: string) {
  const phones: Phone[] = [];
  return {
    server,
    phones,

    /** One more phone, signed in as `person` if one is given. */
    async phone(person?, options?: PhoneOptions) {
      const phone = await openPhone(browser, url, options);
      phones.push(phone);
      if (person) await phone.signIn(person);
      return phone;
    },

    /** Moves the clock of the server and of every phone. */
    async setTime(time: string, date = TODAY) {
      server.clock.set(at(time, date));
      const open = phones.filter(({ page }) => !page.isClosed());
      await Promise.all(open.map(({ page }) => page.evaluate(() => daykeel.phone.clock.follow())));
    },

    /** Gives a patient a persona's medicines, and its history up to now. */
    seed: (patient, days: number, persona = WELL_EQUIPPED) =>
      seedHistory(clientFor(server.url, patient), {
        persona,
        days,
        now: server.clock.now(),
        timeZone: PHONE_ZONE,
        seed: 'test',
      }),
  };
}
export type World = ReturnType<typeof createWorld>;

type WorkerFixtures = {
  serverOptions: LocalServerOptions;
  stack: { server: TestServer; url: string };
};

export const test = base.extend<{ world: World }, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      const workbench = await startWorkbench(server, builtWebApp);
      await use({ server, url: workbench.url });
      workbench.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async world({ browser, stack }, use) {
    stack.server.clock.set(at('07:00'));
    const world = createWorld(browser, stack.server, stack.url);
    await use(world);
    await Promise.all(world.phones.map(phone => phone.close()));
    expect(
      world.phones.flatMap(phone => phone.errors),
      'errors in the page',
    ).toEqual([]);
  },
});
