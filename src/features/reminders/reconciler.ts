import {
  doseCountOf,
  dosesOfTarget,
  namedZone,
  planReminders,
  reminderAt,
  type ReminderTarget,
} from '@daykeel/domain';
import type { Wording } from '../../i18n/wording';
import type { Clock } from '../../platform/clock';
import type { Device } from '../../platform/device';
import {
  wordsIn,
  type ReminderButton,
  type Reminders,
  type TimedNotice,
} from '../../platform/reminders';
import { createDoseActions } from '../../services/doses/dose-actions';
import { doseSourceOf } from '../../services/doses/dose-source';
import type { Account } from '../../services/session/session';
import { createNoticeWriter, leadingDoses } from './notices';
import { reminderSettings } from './store/reminder-settings';
import { snoozeDoses, snoozes } from './store/snoozes';

interface ReconcilerParts {
  account: Pick<Account, 'records' | 'store'>;
  reminders: Reminders;
  clock: Clock;
  os: Device['os'];
  wording(): Wording;
  isSignedIn(): boolean;
}

/** Keeps one account's notifications in step with its records. It needs no screen. */
export function createReconciler({
  account: { records, store },
  reminders,
  clock,
  os,
  wording,
  isSignedIn,
}: ReconcilerParts) {
  const actions = createDoseActions(records, clock);

  function situation() {
    const settings = reminderSettings(store).getState();
    return {
      ...settings,
      showNames: settings.showNames && isSignedIn(),
      source: doseSourceOf(records),
      stockChanges: records.list('stock_change'),
      snoozes: snoozes(store).getState(),
      now: clock.now(),
      deviceZone: namedZone(clock.timeZone()),
      wording: wording(),
      os,
    };
  }

  const dosesOf = (target: ReminderTarget) =>
    dosesOfTarget(doseSourceOf(records), target, clock.now(), namedZone(clock.timeZone()));

  /**
   * Takes off the screen each dose that is answered, missed, snoozed, gone or on a newer reminder,
   * and puts right the words of the rest.
   */
  async function tidyScreen() {
    const shown = await reminders.shown();
    const current = situation();
    const { enabled, now, snoozes: snoozedUntil } = current;
    const noticeOf = createNoticeWriter(current);
    const onScreen = new Set<string>();
    for (const { id, target, words } of shown) {
      if (!target) continue;
      const open = dosesOf(target).filter(
        ({ key, status }) =>
          status === 'pending' && !onScreen.has(key) && (snoozedUntil[key] ?? 0) <= now,
      );
      open.forEach(({ key }) => onScreen.add(key));
      if (!open[0] || !enabled) {
        await reminders.withdraw(id);
        continue;
      }
      const asItShouldBe = noticeOf(reminderAt('at' in target ? target.at : open[0].dueAt, open));
      if (open.length < doseCountOf(target) || words !== wordsIn(asItShouldBe))
        await reminders.reword(id, noticeOf(reminderAt(now, open)));
    }
  }

  return {
    plan(): TimedNotice[] {
      const current = situation();
      return current.enabled ? planReminders(current).map(createNoticeWriter(current)) : [];
    },

    async carryOut(plan: TimedNotice[]): Promise<void> {
      await reminders.arrange(plan);
      await tidyScreen();
    },

    /** Saves the answer before anything else. It never replaces one given elsewhere. */
    async press(button: ReminderButton, target: ReminderTarget): Promise<void> {
      const [doses, now] = [dosesOf(target), clock.now()];
      if (button === 'snooze') return void snoozeDoses(store, doses, now);

      const answer = button === 'skip' ? actions.skip : actions.take;
      answer(leadingDoses(doses).filter(dose => !dose.answer));

      // The press removed a notification that may also have stood for tasks.
      const tasks = dosesOf(target).filter(({ status }) => status === 'pending');
      if (tasks.length > 0)
        await reminders.add(createNoticeWriter(situation())(reminderAt(now, tasks)));
    },
  };
}
