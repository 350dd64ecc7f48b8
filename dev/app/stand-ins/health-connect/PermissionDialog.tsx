import { useState } from 'react';
import { Toggle } from '../../panel/Toggle';
import './permission-dialog.css';
import { BACKGROUND, PAST_DATA } from './system';

export const PERMISSION_NAMES: Record<string, string> = {
  Steps: 'Steps',
  SleepSession: 'Sleep',
  HeartRate: 'Heart rate',
  Weight: 'Weight',
  BloodPressure: 'Blood pressure',
  BloodGlucose: 'Blood glucose',
  [BACKGROUND]: 'Access in the background',
  [PAST_DATA]: 'Access past data',
};

export interface Question {
  permissions: string[];
  answer(allowed: string[]): void;
}

export function PermissionToggles({
  offered,
  allowed,
  onChange,
}: {
  offered: string[];
  allowed: string[];
  onChange(allowed: string[]): void;
}) {
  return offered.map(name => (
    <Toggle
      key={name}
      label={PERMISSION_NAMES[name] ?? name}
      on={allowed.includes(name)}
      onChange={on => onChange(on ? [...allowed, name] : allowed.filter(each => each !== name))}
    />
  ));
}

export function PermissionDialog({ permissions, answer }: Question) {
  const [allowed, setAllowed] = useState(permissions);
  return (
    <div className="permission-dialog">
      <div role="dialog" aria-label="Health Connect permissions">
        <h2>Allow Daykeel to read from Health Connect?</h2>
        <PermissionToggles offered={permissions} allowed={allowed} onChange={setAllowed} />
        <footer>
          <button onClick={() => answer([])}>Don’t allow</button>
          <button onClick={() => answer(allowed)}>Allow</button>
        </footer>
      </div>
    </div>
  );
}
