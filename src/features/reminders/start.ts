import type { ReminderEvent } from '../../platform/reminders';
import type { Services } from '../../services/services';
import type { SessionState } from '../../services/session/session';
import { keepReminders, type ReminderKeeper } from './keeper';
import { TODAY_LINK } from './notices';

export function startReminders(services: Services): void {
  const { session, wording } = services;
  const { reminders, background } = services.ports;
  const words = () => wording.getState().i18n.getFixedT(null, 'reminders');
  let keeper: ReminderKeeper | undefined;

  function setLabels() {
    const t = words();
    reminders.setLabels({
      buttons: {
        take: t('button.take'),
        takeAll: t('button.takeAll'),
        done: t('button.done'),
        skip: t('button.skip'),
        snooze: t('button.snooze'),
      },
      channels: { reminders: t('channel.reminders'), notices: t('channel.notices') },
    });
  }

  /** A press that cannot be saved, on a full disk or before the first unlock, must not look saved. */
  async function save({ button, target }: Extract<ReminderEvent, { kind: 'button' }>) {
    const saved = await keeper?.press(button, target).then(
      () => true,
      () => false,
    );
    if (saved) return;
    const t = words();
    await reminders.showNotice({
      id: 'not-saved',
      title: t('notification.notSavedTitle'),
      body: t('notification.notSavedBody'),
      link: TODAY_LINK,
    });
  }

  /** Reminders come first, since the network may use up the time that the system allows. */
  async function catchUp({ account }: SessionState) {
    await keeper?.run();
    await account?.sync.run();
    await keeper?.settled();
  }

  /** No keeper removes those of a sign-out that was cut short, or of a store erased unread. */
  function clearOrphans({ status, account }: SessionState, before: SessionState) {
    if (status === 'signedOut' && !account && !before.account) void reminders.clear();
  }

  setLabels();
  wording.subscribe(setLabels);
  session.whileOpen(account => {
    const opened = keepReminders(services, account);
    keeper = opened;
    return () => {
      keeper = undefined;
      return opened.stop();
    };
  });
  background.onWake(() => session.ready().then(catchUp));
  reminders.onEvent(async event => {
    const state = await session.ready();
    await Promise.all([event.kind === 'button' && save(event), catchUp(state)]);
  });
  session.state.subscribe(clearOrphans);
}
