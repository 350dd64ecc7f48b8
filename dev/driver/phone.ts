import type { SignInGrant } from '@daykeel/domain';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { SwitchValues } from '../app/switches';

export const PHONE_ZONE = 'Europe/Berlin';

export interface PhoneOptions extends BrowserContextOptions {
  switches?: Partial<SwitchValues>;
}

/** Opens the app in Chromium as one more phone, for tests, benchmarks and screenshots. */
export async function openPhone(
  browser: Browser,
  url: string,
  { switches, ...options }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: PHONE_ZONE,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: url,
          localStorage: [
            { name: 'Phone 1/switches', value: JSON.stringify({ state: switches ?? {} }) },
          ],
        },
      ],
    },
    ...options,
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const fromNetwork = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !fromNetwork) errors.push(message.text());
  });

  const started = () =>
    page.waitForFunction(() => performance.getEntriesByName('splash-hidden').length > 0);
  await page.goto(url);
  await started();

  return {
    page,
    /** What the page has thrown or logged as an error. */
    errors,
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    /** Text on the screen in front; screens beneath it stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden="true"] *)')),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),

    /** Starts a session without the sign-in screens, and waits for all its records. */
    signIn: ({ token, user }: SignInGrant) =>
      page.evaluate(
        async grant => {
          await daykeel.services.session.signIn(grant);
          await daykeel.services.session.state.getState().account?.sync.run();
        },
        { token, user },
      ),

    sync: () => page.evaluate(() => daykeel.services.session.state.getState().account?.sync.run()),

    async flip(values: Partial<SwitchValues>) {
      await page.evaluate(next => void daykeel.phone.switches.setState(next), values);
      await page.waitForFunction(
        () =>
          daykeel.phone.ports.connectivity.isOnline() !== daykeel.phone.switches.getState().offline,
      );
    },

    /** Answers the open date or time picker with "2027-01-31" or "08:00". */
    async pick(value: string) {
      await page.locator(`input[type=${value.includes(':') ? 'time' : 'date'}]`).fill(value);
      await page.getByTestId('picker-done').click();
    },

    /** Closes the app and opens it again. */
    async restart() {
      await page.evaluate(() => daykeel.phone.storage.flushed());
      await page.reload();
      await started();
    },

    close: () => context.close(),
  };
}
export type Phone = Awaited<ReturnType<typeof openPhone>>;
