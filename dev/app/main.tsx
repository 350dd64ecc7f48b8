import type { Language } from '@daykeel/domain';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/app/create-app';
import { displayChoices } from '../../src/services/display-choices';
import type { Services } from '../../src/services/services';
import { createBrowserPhone, type BrowserPhone } from './browser-phone';
import { loadFonts } from './fonts';
import { DevPanel } from './panel/DevPanel';

declare global {
  /** For browser tests, benchmarks and the console. */
  var daykeel: { phone: BrowserPhone; services: Services; showLanguage(language: Language): void };
}

const [phone] = await Promise.all([createBrowserPhone(), loadFonts()]);

performance.mark('app-start');
const { Root, services } = createApp(phone.ports);
const display = displayChoices(services.deviceStore);
globalThis.daykeel = {
  phone,
  services,
  showLanguage: language => display.set({ ...display.getState(), language }),
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <main className="screen">
      <Root />
      <div className="system-overlays">
        {Object.entries(phone.standIns).map(
          ([name, { Overlay }]) => Overlay && <Overlay key={name} />,
        )}
      </div>
    </main>
    <DevPanel phone={phone} services={services} />
  </>,
);
