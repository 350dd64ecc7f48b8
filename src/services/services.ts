import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand';
import type { Wording } from '../i18n/wording';
import type { Ports } from '../platform/ports';
import type { KeyValueStore } from '../platform/storage';
import type { Session } from './session/session';

/** What features build on. It exists before any screen does, and without one in the background. */
export interface Services {
  ports: Ports;
  /** Sends the session's token, gives up after 15 s, and rejects with an `ApiError`. */
  api: AxiosInstance;
  queries: QueryClient;
  session: Session;
  /** The current language's words and formats, for work done outside a screen. */
  wording: StoreApi<Wording>;
  /** Choices that belong to the phone and outlast signing out. Never health data. */
  deviceStore: KeyValueStore;
}
