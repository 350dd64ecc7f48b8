import type { ProfileChange, User } from '@daykeel/domain';
import type { StoreApi } from 'zustand';
import type { Photo } from '../../platform/photo-picker';
import type { KeyValueStore } from '../../platform/storage';
import type { Unsubscribe } from '../../platform/subscription';
import type { Imports } from '../records/imports';
import type { PatientRecords } from '../records/patient-records';
import type { Sync } from '../sync/sync';

/** One person's data on this device. */
export interface Account {
  userId: string;
  /** Encrypted, and wiped with the account. Features reach it through `storedValue`. */
  store: KeyValueStore;
  /** Empty for a doctor or caregiver. */
  records: PatientRecords;
  imports: Imports;
  sync: Sync;
  photos: {
    /** Keeps the photo, queues its upload and returns the `photoUri` for a record. */
    add(photo: Photo): string;
    /** A `data:` URI, from this device or else from the server; null if neither has it. */
    load(photoUri: string): Promise<string | null>;
  };
}

export type SessionState =
  | { status: 'starting'; account?: undefined }
  /** The keychain or the store could not be read. Nothing is reset; `ready` tries again. */
  | { status: 'unreadable'; account?: undefined }
  /** After a 401 the account stays open, so that reminders and their Take go on. */
  | { status: 'signedOut'; account?: Account; reason?: 'expired' | 'deleted'; email?: string }
  | { status: 'signedIn'; account: Account; user: User; token: string };

export interface Session {
  state: StoreApi<SessionState>;
  /** Settles once start-up has read the keychain, trying again if it was unreadable. */
  ready(): Promise<SessionState>;
  /** Starts the session that the server just granted. */
  signIn(grant: { token: string; user: User }): Promise<void>;
  /** Ends the session and wipes this person's data from the device. */
  signOut(): Promise<void>;
  /** Wipes the device after the server has deleted the account. */
  forgetDeletedAccount(): Promise<void>;
  /** Takes effect at once, and reaches the server when it can. */
  changeProfile(change: ProfileChange): void;
  /** Calls `start` for each account that is opened, and what that returns just before it closes. */
  whileOpen(start: (account: Account) => () => void | Promise<void>): Unsubscribe;
}
