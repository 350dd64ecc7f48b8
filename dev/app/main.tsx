import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/app/create-app';
import type { Services } from '../../src/services/services';
import { createBrowserPhone, type BrowserPhone } from './browser-phone';
import { loadFonts } from './fonts';
import { DevPanel } from './panel/DevPanel';

declare global {
  /** For browser tests, benchmarks and the console. */
  var daykeel: { phone: BrowserPhone; services: Services };
}

const [phone] = await Promise.all([createBrowserPhone(), loadFonts()]);

performance.mark('app-start');
const { Root, services } = createApp(phone.ports);
globalThis.daykeel = { phone, services };

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <main className="screen">
      <Root />
      {Object.entries(phone.standIns).map(
        ([name, { Overlay }]) => Overlay && <Overlay key={name} />,
      )}
    </main>
    <DevPanel phone={phone} services={services} />
  </>,
);
