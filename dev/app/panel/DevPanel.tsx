import { useEffect, useState } from 'react';
import type { Services } from '../../../src/services/services';
import type { BrowserPhone } from '../browser-phone';
import { OPEN_SETTINGS } from '../stand-ins/device';
import { ClockControls } from './ClockControls';
import { DemoLogins } from './DemoLogins';
import { Mailbox } from './Mailbox';
import { PhoneControls } from './PhoneControls';

const wideWindow = matchMedia('(min-width: 900px)');

/** Beside the phone in a wide window; behind one small button at phone width. */
export function DevPanel({ phone, services }: { phone: BrowserPhone; services: Services }) {
  const [open, setOpen] = useState(wideWindow.matches);
  const rest = () => setOpen(wideWindow.matches);

  useEffect(() => {
    const listening = new AbortController();
    addEventListener(OPEN_SETTINGS, () => setOpen(true), listening);
    wideWindow.addEventListener('change', rest, listening);
    return () => listening.abort();
  }, []);

  return (
    <>
      <button
        className="panel-toggle"
        aria-label="Dev panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        {open ? 'Close' : 'Dev'}
      </button>
      {open && (
        <aside className="panel open" aria-label="Dev panel">
          <DemoLogins services={services} onSignedIn={rest} />
          <Mailbox />
          <ClockControls phone={phone} />
          <PhoneControls phone={phone} />
          {Object.entries(phone.standIns).map(
            ([name, { Controls }]) => Controls && <Controls key={name} />,
          )}
        </aside>
      )}
    </>
  );
}
