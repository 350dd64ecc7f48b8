import { useStore } from 'zustand';
import type { HealthAvailability } from '../../../../src/platform/health-sync';
import { Toggle } from '../../panel/Toggle';
import { PERMISSION_NAMES, PermissionToggles } from './PermissionDialog';
import type { HealthSystem } from './system';

const AVAILABILITIES: Record<HealthAvailability, string> = {
  available: 'Installed',
  needsInstall: 'Missing or outdated',
  unsupported: 'Not supported',
};

export function HealthControls({ system: { state } }: { system: HealthSystem }) {
  const { availability, granted, quotaUsedUp, devicesPaired } = useStore(state);
  return (
    <section>
      <h2>Health Connect</h2>
      <label>
        On this phone
        <select
          value={availability}
          onChange={({ target }) =>
            state.setState({ availability: target.value as HealthAvailability })
          }
        >
          {Object.entries(AVAILABILITIES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Toggle
        label="Watch, sensor, cuff and scale paired"
        on={devicesPaired}
        onChange={on => state.setState({ devicesPaired: on })}
      />
      <Toggle
        label="Read quota used up"
        on={quotaUsedUp}
        onChange={on => state.setState({ quotaUsedUp: on })}
      />
      <small>Daykeel’s permissions</small>
      <PermissionToggles
        offered={Object.keys(PERMISSION_NAMES)}
        allowed={granted}
        onChange={next => state.setState({ granted: next })}
      />
    </section>
  );
}
