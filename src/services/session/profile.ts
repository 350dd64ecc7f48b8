import {
  MINUTE,
  profileChangeSchema,
  userSchema,
  type ProfileChange,
  type User,
} from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import { isRefusedContent, notFromServer } from '../http/api-error';
import { storedValue } from '../stored-value';

const REFRESH_EVERY = 5 * MINUTE;

const savedUser = storedValue<User | null>('profile/user', null);
const unsentChange = storedValue<ProfileChange | null>('profile/unsent', null);

export const keepUser = (store: KeyValueStore, user: User): void => savedUser(store).set(user);

/** The person as the server last described them, under the changes that it has not had yet. */
export function openProfile(
  api: AxiosInstance,
  store: KeyValueStore,
  clock: Clock,
  signal: AbortSignal,
) {
  const [saved, unsent] = [savedUser(store), unsentChange(store)];
  let refreshedAt = -Infinity;

  function user(): User {
    const known = saved.getState();
    if (!known) throw new Error('The store holds no profile');
    return { ...known, ...unsent.getState() };
  }

  function keep(answer: unknown) {
    const { data } = userSchema.safeParse(answer);
    if (!data) throw notFromServer();
    saved.set(data);
    refreshedAt = clock.now();
  }

  async function send(change: ProfileChange) {
    try {
      keep((await api.patch<unknown>('/account', change, { signal })).data);
    } catch (error) {
      if (!isRefusedContent(error)) throw error;
    }
    if (unsent.getState() === change) unsent.set(null);
  }

  return {
    user,
    change(change: ProfileChange): void {
      unsent.set({ ...unsent.getState(), ...profileChangeSchema.parse(change) });
    },
    async sync(): Promise<void> {
      for (let change = unsent.getState(); change; change = unsent.getState()) await send(change);
      if (Math.abs(clock.now() - refreshedAt) < REFRESH_EVERY) return;
      keep((await api.get<unknown>('/account', { signal })).data);
    },
    /** Makes the next sync ask the server again. */
    expire: () => void (refreshedAt = -Infinity),
    onChange(listener: () => void): void {
      saved.subscribe(listener);
      unsent.subscribe(listener);
    },
  };
}
