import { DOSE_ENTITIES } from '../../services/doses/dose-source';
import type { Services } from '../../services/services';
import type { Account } from '../../services/session/session';
import { storedValue } from '../../services/stored-value';
import { createReconciler } from './reconciler';
import { refreshReadiness, reminderHealth } from './store/reminder-health';
import { reminderSettings } from './store/reminder-settings';
import { snoozes } from './store/snoozes';

/** Lets a tap's result paint first, and lets a burst of changes share one run. */
const AFTER_CHANGE_MS = 100;

const permissionAsked = storedValue('reminders/asked', false);

/** Runs the reconciler, one run at a time, whenever an open account's reminders may have changed. */
export function keepReminders(
  { ports, session, wording, deviceStore }: Services,
  account: Account,
) {
  const { reminders, clock, device } = ports;
  const reconciler = createReconciler({
    account,
    reminders,
    clock,
    os: device.os,
    wording: wording.getState,
    isSignedIn: () => session.state.getState().status === 'signedIn',
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let waiting = false;
  let stopped = false;

  /** The question makes sense to a person once they have something to be reminded of. */
  function askPermissionOnce() {
    const asked = permissionAsked(deviceStore);
    if (asked.getState() || !device.isForeground()) return;
    asked.set(true);
    reminders.requestPermission().then(run, run);
  }

  async function runOnce() {
    waiting = false;
    if (stopped) return;
    try {
      await refreshReadiness(reminders);
      const plan = reconciler.plan();
      if (plan.length > 0) askPermissionOnce();
      await reconciler.carryOut(plan);
      reminderHealth(reminders).setState({ failed: false });
    } catch {
      reminderHealth(reminders).setState({ failed: true });
    }
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    if (!waiting) lastRun = lastRun.then(runOnce);
    waiting = true;
    return lastRun;
  }

  function soon() {
    clearTimeout(timer);
    // In the background, the system may suspend the app before a timer fires.
    if (device.isForeground()) timer = setTimeout(run, AFTER_CHANGE_MS);
    else void run();
  }

  const stops = [
    account.records.subscribe(
      changed => DOSE_ENTITIES.some(entity => changed.has(entity)) && soon(),
    ),
    reminderSettings(account.store).subscribe(run),
    snoozes(account.store).subscribe(run),
    wording.subscribe(run),
    session.state.subscribe(run),
    // iOS refuses triggers until notifications are allowed.
    reminderHealth(reminders).subscribe(
      (now, before) =>
        before.readiness &&
        now.readiness?.notifications !== before.readiness.notifications &&
        run(),
    ),
    clock.onJump(run),
    device.onForeground(run),
  ];
  void run();

  return {
    run,
    press: reconciler.press,
    settled: () => lastRun,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      stops.forEach(stop => stop());
      await lastRun;
      await reminders.clear();
    },
  };
}
export type ReminderKeeper = ReturnType<typeof keepReminders>;
