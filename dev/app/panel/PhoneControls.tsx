import { useStore } from 'zustand';
import type { BrowserPhone } from '../browser-phone';
import { Toggle } from './Toggle';

const TOGGLES = [
  ['offline', 'Offline'],
  ['notificationsAllowed', 'Notifications allowed'],
  ['cameraAllowed', 'Camera allowed'],
  ['foreground', 'App in the foreground'],
  ['diskFull', 'Storage full'],
] as const;

export function PhoneControls({ phone: { name, switches, standIns } }: { phone: BrowserPhone }) {
  const values = useStore(switches);
  return (
    <section>
      <h2>{name}</h2>
      {TOGGLES.map(([key, label]) => (
        <Toggle
          key={key}
          label={label}
          on={values[key]}
          onChange={on => switches.setState({ [key]: on })}
        />
      ))}
      <Toggle
        label="Behave as an iPhone"
        on={values.os === 'ios'}
        onChange={on => {
          switches.setState({ os: on ? 'ios' : 'android' });
          location.reload();
        }}
      />
      <label>
        Text size
        <select
          value={values.textScale}
          onChange={event => switches.setState({ textScale: Number(event.target.value) })}
        >
          {[1, 1.25, 1.5, 2].map(scale => (
            <option key={scale} value={scale}>
              {scale * 100}%
            </option>
          ))}
        </select>
      </label>
      <div className="buttons">
        <button onClick={standIns.background.wake}>Run a background fetch</button>
      </div>
    </section>
  );
}
