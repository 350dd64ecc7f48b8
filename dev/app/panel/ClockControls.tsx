import {
  DAY,
  HOUR,
  instantOf,
  localDateOf,
  localTimeOf,
  MINUTE,
  namedZone,
  shiftDays,
} from '@daykeel/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../browser-phone';

const STEPS = { '+10 min': 10 * MINUTE, '+1 h': HOUR, '+1 day': DAY };
const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Sydney',
];

export function ClockControls({ phone }: { phone: BrowserPhone }) {
  const { clock, switches, standIns } = phone;
  const { timeZone } = useStore(switches);
  const [now, setNow] = useState(clock.now);
  const zone = namedZone(timeZone);
  const [date, time] = [localDateOf(now, zone), localTimeOf(now, zone)];
  const nextReminder = standIns.reminders.system.nextFiringTime();

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 250);
    return () => clearInterval(timer);
  }, [clock]);

  function setFrom(form: FormData) {
    const [day, hour] = String(form.get('moment')).split('T');
    if (day && hour) void clock.moveTo(instantOf(day, hour, zone));
  }

  return (
    <section>
      <h2>
        Clock of app and server: {date} {time}
      </h2>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => clock.moveTo(clock.now() + step)}>
            {label}
          </button>
        ))}
        {['08:00', '20:00'].map(next => (
          <button
            key={next}
            onClick={() =>
              clock.moveTo(instantOf(next > time ? date : shiftDays(date, 1), next, zone))
            }
          >
            Next {next}
          </button>
        ))}
        <button disabled={nextReminder === Infinity} onClick={() => clock.moveTo(nextReminder)}>
          Next reminder
        </button>
        <button onClick={() => clock.moveTo(null)}>Real time</button>
      </div>
      <form className="buttons" action={setFrom}>
        <input
          type="datetime-local"
          name="moment"
          aria-label="Clock"
          defaultValue={`${date}T07:00`}
        />
        <button>Set clock</button>
      </form>
      <label>
        This phone’s zone
        <select
          value={timeZone}
          onChange={event => switches.setState({ timeZone: event.target.value })}
        >
          {[...new Set([timeZone, ...ZONES])].map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
