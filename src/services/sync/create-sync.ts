import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { KeyValueStore } from '../../platform/storage';
import { ApiError } from '../http/api-error';
import type { PhotoQueue } from '../photos/create-photos';
import type { Ledger } from '../records/ledger';
import type { PatientRecords } from '../records/patient-records';
import { createExchange, syncProgress } from './exchange';
import { discardRefused, retryRefused } from './refusals';
import { createScheduler, type SchedulerPorts } from './scheduler';
import type { Sync, SyncStatus } from './sync';
import { noteZone } from './zone-keeper';

interface SyncParts {
  ports: SchedulerPorts;
  api: AxiosInstance;
  store: KeyValueStore;
  ledger: Ledger;
  records: PatientRecords;
  photos: PhotoQueue;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  /** A doctor or caregiver has a profile to sync, but no records. */
  isPatient: boolean;
  isSignedIn(): boolean;
  syncProfile(): Promise<void>;
}

export function createSync(parts: SyncParts): Sync {
  const { ports, store, ledger, records, photos, signal, isPatient } = parts;
  const { clock } = ports;
  const progress = syncProgress(store);
  const exchange = createExchange({ ...parts, clock, onRestored: photos.queueAll });
  const waiting = () => [...ledger.queue.latest.values()];
  let trouble: SyncStatus['trouble'] = null;

  function unsentRecords() {
    const samples = [...ledger.shelves.samples.unsent.values()].reduce(
      (sum, { count }) => sum + count,
      0,
    );
    return samples + waiting().filter(item => !item.refusal).length;
  }

  function currentStatus(): SyncStatus {
    const { lastSyncAt, hasRecent, download } = progress.getState();
    return {
      unsent: unsentRecords() + photos.unsent(),
      rejected: waiting().filter(item => item.refusal).length,
      lastSyncAt,
      hasRecent: hasRecent || !isPatient,
      download:
        download && isPatient
          ? download.received / (download.received + download.remaining || 1)
          : null,
      trouble,
    };
  }
  const status = createStore(currentStatus);

  function report() {
    const next = currentStatus();
    if (!shallow(next, status.getState())) status.setState(next);
  }

  function keepZone() {
    try {
      if (progress.getState().hasRecent) noteZone(records, store, clock);
    } catch {
      trouble = 'storage';
      report();
    }
  }

  async function syncRecords() {
    for (let more = true; more || unsentRecords() > 0;) {
      more = await exchange.round();
      trouble = null;
      keepZone();
      report();
    }
  }

  async function attempt(): Promise<boolean> {
    if (!parts.isSignedIn()) return true;
    // Side by side, so that neither a slow photo nor a long download holds up the rest.
    const jobs = [parts.syncProfile, ...(isPatient ? [syncRecords, photos.upload] : [])];
    const outcomes = await Promise.allSettled(jobs.map(job => job()));
    if (signal.aborted) return true;
    const failure = outcomes.find(outcome => outcome.status === 'rejected');
    trouble = failure ? (failure.reason instanceof ApiError ? 'network' : 'storage') : null;
    exchange.announce();
    report();
    return !failure;
  }

  const stops = [clock.onJump(keepZone), ports.device.onForeground(keepZone)];
  const scheduler = createScheduler(ports, attempt, signal);
  function onChange() {
    report();
    if (status.getState().unsent > 0) scheduler.soon();
  }
  stops.push(ledger.subscribe(onChange), photos.subscribe(onChange));
  signal.addEventListener('abort', () => stops.forEach(stop => stop()));
  keepZone();

  return {
    status,
    run: scheduler.run,
    waiting,
    retry(changeIds) {
      retryRefused(ledger, changeIds);
      onChange();
    },
    discard: changeIds => discardRefused(ledger, changeIds),
  };
}
