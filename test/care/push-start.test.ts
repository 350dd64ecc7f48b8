import { newId } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand';
import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { startPush } from '../../src/features/notes/start';
import { createWording } from '../../src/i18n/wording';
import { emptyMemory, storageOn } from '../support/phone-memory';

function launch(memory = emptyMemory()) {
  const push = createFakePushGateway();
  const phone = createStore(() => ({ open: true, online: true }));
  const account = { store: storageOn(memory, () => true).open('account') };
  const session = createStore(() => ({ status: 'signedIn', token: 'first', account }));
  const notices = [];
  startPush({
    session: { state: session },
    wording: createStore(() =>
      createWording({ language: 'en', country: 'GB', hour12: false, firstWeekday: 1 }),
    ),
    ports: {
      push,
      background: { onWake() {} },
      device: { isForeground: () => phone.getState().open, onForeground: phone.subscribe },
      connectivity: { isOnline: () => phone.getState().online, onChange: phone.subscribe },
      reminders: { showNotice: async notice => notices.push(notice) },
    },
  });
  return { push, phone, session, notices, memory };
}

test('the app listens only while it is open, online and signed in', () => {
  const { push, phone, session } = launch();
  assert.deepEqual(push.state, { token: 'first', listening: true });
  phone.setState({ open: false });
  assert.deepEqual(push.state, { token: 'first', listening: false });
  phone.setState({ open: true, online: false });
  assert.equal(push.state.listening, false);
  phone.setState({ online: true });
  assert.equal(push.state.listening, true);
  session.setState({ status: 'signedOut' });
  assert.deepEqual(push.state, { token: null, listening: false });
});

test('a message delivered again, even after a restart, shows one notification', async () => {
  const message = { id: newId(), kind: 'test' } as const;
  const first = launch();
  await first.push.fire(message);
  await first.push.fire(message);
  const second = launch(first.memory);
  await second.push.fire(message);
  assert.deepEqual(
    [...first.notices, ...second.notices].map(notice => notice.id),
    [message.id],
  );
});
