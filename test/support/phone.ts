import type { User } from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import type { Ports } from '../../src/platform/ports';
import { createSession } from '../../src/services/session/create-session';
import { emptyMemory, keychainOn, storageOn, type PhoneMemory } from './phone-memory';

export interface PhoneOptions {
  /** Without one, the phone is offline. */
  serverUrl?: string;
  memory?: PhoneMemory;
  now?(): number;
  /** Gets each new start's HTTP client, to put a network of its own beneath it. */
  wire?(api: AxiosInstance): void;
  /** Writes to these keys report success and are not made. */
  losesWrite?(key: string): boolean;
}

function signal<T = void>() {
  const listeners = new Set<(value: T) => unknown>();
  return {
    on(listener: (value: T) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: T) => Promise.all([...listeners].map(listener => listener(value))),
  };
}

/** The app's real session, store and sync client in Node, on a phone that can misbehave. */
export function createPhone(options: PhoneOptions = {}) {
  const { serverUrl = '', memory = emptyMemory(), now = Date.now } = options;
  const state = {
    online: serverUrl !== '',
    foreground: false,
    clockError: 0,
    timeZone: 'Europe/Berlin',
    diskFull: false,
    keychainLocked: false,
    /** The app dies in place of the write after this many. */
    writesLeft: Infinity,
    filesCleared: 0,
  };

  function launch() {
    const life = { alive: true, network: signal<boolean>(), jump: signal(), wake: signal() };
    function mayWrite(key: string, isRemoval: boolean) {
      if (life.alive && state.writesLeft-- <= 0) life.alive = false;
      if (!life.alive) throw new Error('The app has died');
      if (state.diskFull && !isRemoval) throw new Error('No space left on device');
      return !options.losesWrite?.(key);
    }
    const ports = {
      serverUrl,
      storage: storageOn(memory, mayWrite),
      secrets: keychainOn(memory, () => state.keychainLocked || !life.alive),
      clock: {
        now: () => now() + state.clockError,
        timeZone: () => state.timeZone,
        onJump: life.jump.on,
      },
      connectivity: { isOnline: () => life.alive && state.online, onChange: life.network.on },
      device: { isForeground: () => state.foreground, onForeground: signal().on },
      background: { onWake: life.wake.on },
      files: { clear: async () => void state.filesCleared++ },
    } as unknown as Ports;
    const { session, api } = createSession(ports, ports.storage.open('device'));
    api.interceptors.request.use(request => {
      if (!life.alive) throw new Error('The app has died');
      return request;
    });
    options.wire?.(api);
    return Object.assign(life, { session, api, ports });
  }
  let app = launch();

  const phone = {
    memory,
    state,
    get app() {
      return app;
    },
    get session() {
      return app.session.state.getState();
    },
    get account() {
      const { account, status } = app.session.state.getState();
      if (!account) throw new Error(`No account is open: ${status}`);
      return account;
    },
    async signIn({ token, user }: { token: string; user: User }) {
      await app.session.ready();
      await app.session.signIn({ token, user });
      await phone.sync();
    },
    sync: (): Promise<void> => phone.account.sync.run(),
    status: () => phone.account.sync.status.getState(),
    kill: () => void (app.alive = false),
    restart() {
      phone.kill();
      state.writesLeft = Infinity;
      app = launch();
      return app.session.ready();
    },
    setOnline: (online: boolean) => void app.network.emit((state.online = online)),
    travelTo(timeZone: string) {
      state.timeZone = timeZone;
      void app.jump.emit();
    },
  };
  return phone;
}
