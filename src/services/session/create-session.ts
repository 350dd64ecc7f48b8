import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand';
import type { Ports } from '../../platform/ports';
import type { KeyValueStore } from '../../platform/storage';
import { createApi } from '../http/create-api';
import { storedValue } from '../stored-value';
import { createAccountWork } from './account-work';
import { openAccount, type OpenAccount } from './open-account';
import { keepUser } from './profile';
import type { Session, SessionState } from './session';
import { createVault } from './vault';

/** Whose store opens at start-up, and whose data is still to be erased. */
const tenancy = storedValue<{ current: string | null; toWipe: string[] }>('tenancy', {
  current: null,
  toWipe: [],
});

const ignore = () => undefined;

export function createSession(ports: Ports, deviceStore: KeyValueStore) {
  const vault = createVault(ports);
  const work = createAccountWork();
  const tenants = tenancy(deviceStore);
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const show = (next: SessionState) => state.setState(next, true);
  let open: OpenAccount | undefined;
  let lastStep: Promise<unknown> = Promise.resolve();

  /** Starting, signing in and signing out never overlap. */
  function inTurn<T>(step: () => Promise<T>): Promise<T> {
    const result = lastStep.then(step);
    lastStep = result.catch(ignore);
    return result;
  }

  function token() {
    const now = state.getState();
    return now.status === 'signedIn' ? now.token : undefined;
  }

  const api = createApi(ports.serverUrl, {
    token,
    onRefused(code) {
      const refused = token();
      const end = code === 'account_deleted' ? () => wipe('deleted') : expire;
      inTurn(async () => (token() === refused ? end() : undefined)).catch(ignore);
    },
  });

  function load(store: KeyValueStore): OpenAccount {
    const opened = openAccount(ports, api, store, () => token() !== undefined);
    opened.profile.onChange(() => {
      const [now, user] = [state.getState(), opened.profile.user()];
      if (now.status === 'signedIn' && !shallow(now.user, user)) show({ ...now, user });
    });
    return opened;
  }

  function present({ account, profile }: OpenAccount, granted: string | null) {
    const user = profile.user();
    if (granted) show({ status: 'signedIn', account, user, token: granted });
    else show({ status: 'signedOut', account, reason: 'expired', email: user.email });
    work.begin(account);
    void account.sync.run();
  }

  async function close() {
    await work.end();
    open?.close();
    open = undefined;
  }

  async function finishWiping() {
    const { current, toWipe } = tenants.getState();
    if (toWipe.length === 0) return;
    await Promise.all([...toWipe.map(vault.destroy), ports.files.clear()]);
    tenants.set({ current, toWipe: [] });
  }

  async function resume() {
    await finishWiping().catch(ignore);
    const userId = tenants.getState().current;
    if (!userId) return show({ status: 'signedOut' });
    let granted: string | null;
    try {
      const [store, kept] = await Promise.all([vault.open(userId), vault.token(userId)]);
      [open, granted] = [load(store), kept];
    } catch {
      return show({ status: 'unreadable' });
    }
    present(open, granted);
  }

  async function expire() {
    if (!open) return;
    present(open, null);
    await vault.dropToken(open.account.userId);
  }

  async function wipe(reason?: 'deleted') {
    const { current: userId, toWipe } = tenants.getState();
    if (!userId) return;
    const vacate = () => tenants.set({ current: null, toWipe: [...toWipe, userId] });
    show({ status: 'signedOut', reason });
    // The intention is noted first, so that the next start finishes a wipe that was cut short.
    try {
      vacate();
      await close();
    } catch {
      // The disk is full, and erasing makes room.
      await close();
      await vault.destroy(userId);
      vacate();
    }
    await finishWiping().catch(ignore);
  }

  const session: Session = {
    state,
    whileOpen: work.whileOpen,

    async ready() {
      const isUnopened = () => ['starting', 'unreadable'].includes(state.getState().status);
      if (isUnopened()) await inTurn(async () => (isUnopened() ? resume() : undefined));
      return state.getState();
    },

    signIn: ({ token: granted, user }) =>
      inTurn(async () => {
        await finishWiping();
        if (open && open.account.userId !== user.id) {
          show({ status: 'signedOut' });
          await close();
          await ports.files.clear();
        }
        const store = open?.account.store ?? (await vault.openOrCreate(user.id));
        keepUser(store, user);
        await vault.keepToken(user.id, granted);
        tenants.set({ current: user.id, toWipe: [] });
        present((open ??= load(store)), granted);
      }),

    signOut: () =>
      inTurn(async () => {
        const headers = { Authorization: `Bearer ${token()}` };
        if (token()) api.post('/auth/logout', undefined, { headers }).catch(ignore);
        await wipe();
      }),

    forgetDeletedAccount: () => inTurn(() => wipe('deleted')),

    changeProfile(change) {
      open?.profile.change(change);
      void open?.account.sync.run();
    },
  };

  // A phone that was locked at start-up can be read once the person is looking at it.
  ports.device.onForeground(front => front && void session.ready());
  return { session, api };
}
