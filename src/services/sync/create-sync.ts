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

type Job = () => Promise<void>;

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
  syncProfile: Job;
}

export function createSync(parts: SyncParts): Sync {
  const { ports, store, ledger, records, photos, signal, isPatient } = parts;
  const { clock } = ports;
  const progress = syncProgress(store);
  const exchange = createExchange({ ...parts, clock, onRestored: photos.queueAll });
  const waiting = () => [...ledger.queue.latest.values()];
  const troubles = new Map<Job, 'network' | 'storage'>();

  function unsentRecords() {
    const samples = [...ledger.shelves.samples.unsent.values()].reduce(
      (sum, { count }) => sum + count,
      0,
    );
    return samples + waiting().filter(item => !item.refusal).length;
  }

  function currentStatus(): SyncStatus {
    const { lastSyncAt, hasRecent, download } = progress.getState();
    const known = [...troubles.values()];
    return {
      unsent: unsentRecords() + photos.unsent(),
      rejected: waiting().filter(item => item.refusal).length,
      lastSyncAt,
      hasRecent: hasRecent || !isPatient,
      download:
        download && isPatient
          ? download.received / (download.received + download.remaining || 1)
          : null,
      trouble: known.includes('storage') ? 'storage' : (known[0] ?? null),
    };
  }
  const status = createStore(currentStatus);

  function report() {
    const next = currentStatus();
    if (!signal.aborted && !shallow(next, status.getState())) status.setState(next);
  }

  function keepZone() {
    if (progress.getState().hasRecent) noteZone(records, store, clock);
  }

  /** A flight is noticed offline too. If the disk is full, the next sync notes it and says so. */
  function tryToKeepZone() {
    try {
      keepZone();
    } catch {
      recordsLane.soon();
    }
  }

  async function syncRecords() {
    try {
      for (let more = isPatient; more; more ||= unsentRecords() > 0) {
        more = await exchange.round();
        troubles.delete(syncRecords);
        keepZone();
        report();
      }
    } finally {
      if (!signal.aborted) exchange.announce();
    }
  }

  /** Each job has its own lane, so that a slow photo never holds up a dose. */
  function laneFor(job: Job) {
    async function attempt() {
      try {
        if (parts.isSignedIn()) await job();
        troubles.delete(job);
      } catch (error) {
        troubles.set(job, error instanceof ApiError ? 'network' : 'storage');
      }
      report();
      return !troubles.has(job);
    }
    return createScheduler(ports, attempt, signal);
  }

  const stops = [clock.onJump(tryToKeepZone), ports.device.onForeground(tryToKeepZone)];
  const [recordsLane, photosLane] = [laneFor(syncRecords), laneFor(photos.upload)];
  const lanes = [recordsLane, photosLane, laneFor(parts.syncProfile)];

  function onChange() {
    report();
    if (unsentRecords() > 0) recordsLane.soon();
    if (photos.unsent() > 0) photosLane.soon();
  }
  stops.push(ledger.subscribe(onChange), photos.subscribe(onChange));
  signal.addEventListener('abort', () => stops.forEach(stop => stop()));
  tryToKeepZone();

  return {
    status,
    async run() {
      tryToKeepZone();
      await Promise.all(lanes.map(lane => lane.run()));
    },
    waiting,
    retry(changeIds) {
      retryRefused(ledger, changeIds);
      onChange();
    },
    discard: changeIds => discardRefused(ledger, changeIds),
  };
}
