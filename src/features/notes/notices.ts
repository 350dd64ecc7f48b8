import type { CareLink, PushMessage } from '@daykeel/domain';
import type { Notice } from '../../platform/reminders';
import { fetchAnew } from '../../services/care/fetch-anew';
import { unlessGone } from '../../services/care/is-gone';
import { linksQuery } from '../../services/care/links-query';
import type { Services } from '../../services/services';
import type { Account } from '../../services/session/session';
import { storedValue } from '../../services/stored-value';
import { inboxQuery } from './inbox';

type NoticeKey = 'note' | 'linked' | 'linkedAndLeft' | 'linkedAndDeleted' | 'checkIn' | 'test';

const REMEMBERED = 200;
const handledIds = storedValue<string[]>('push.handled', []);

/** Null once the message is out of date: its note was read elsewhere, or its patient unlinked. */
async function describe(
  { api, queries, wording }: Services,
  account: Account,
  message: PushMessage,
): Promise<Notice | null> {
  const t = wording.getState().i18n.getFixedT(null, 'notes');
  const notice = (key: NoticeKey, path: string, name?: string) => ({
    id: message.id,
    title: t(`notices.${key}.title`, { name }),
    body: t(`notices.${key}.body`),
    link: `daykeel://${path}`,
  });

  if (message.kind === 'test') return notice('test', 'notes');
  if (message.kind === 'note') {
    const notes = await fetchAnew(queries, inboxQuery(api, account.store));
    const note = notes.find(({ id, readAt }) => id === message.noteId && !readAt);
    return note ? notice('note', `notes/${note.id}`, note.authorName) : null;
  }
  if (message.kind === 'linked') {
    const link = (await unlessGone(api.get<CareLink>(`/links/${message.linkId}`)))?.data;
    if (!link) return notice('linkedAndDeleted', 'care-team');
    return notice(link.active ? 'linked' : 'linkedAndLeft', 'care-team', link.memberName);
  }
  const links = await fetchAnew(queries, linksQuery(api));
  const link = links.find(({ patientId }) => patientId === message.patientId);
  return link ? notice('checkIn', `patients/${link.patientId}`, link.patientName) : null;
}

/** Shows one notification for a message, however often it is delivered. It holds no health data. */
export async function announce(services: Services, account: Account, message: PushMessage) {
  const handled = handledIds(account.store);
  if (handled.getState().includes(message.id)) return;
  const notice = await describe(services, account, message);
  if (notice) await services.ports.reminders.showNotice(notice);
  handled.set([message.id, ...handled.getState()].slice(0, REMEMBERED));
}
