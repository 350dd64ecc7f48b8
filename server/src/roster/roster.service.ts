import {
  byTriage,
  concernsOf,
  isReviewed,
  toIso,
  triageOf,
  type Instant,
  type Roster,
  type RosterItem,
  type TriageDigest,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock';
import { notFound } from '../common/refusal';
import { CareLinkEntity } from '../links/care-link.entity';
import { TriageDigests } from './triage-digests';

interface LinkedPatient {
  patientId: string;
  displayName: string;
  lastSyncAt: string | null;
  /** The concerns that this member has marked as reviewed. */
  seen: string[] | null;
}

const patientsOf = (memberId: string, only?: string[]) => ({
  columns: `display_name AS "displayName", reviewed_concerns AS seen,
    to_char(last_sync_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "lastSyncAt"`,
  where: 'member_id = $2 AND ($3::uuid[] IS NULL OR link.patient_id = ANY ($3))',
  values: [memberId, only],
});

const itemOf = (patient: LinkedPatient, digest: TriageDigest, now: Instant): RosterItem => ({
  patientId: patient.patientId,
  displayName: patient.displayName,
  lastSyncAt: patient.lastSyncAt,
  reviewed: patient.seen !== null && isReviewed(digest, patient.seen, now),
  ...triageOf(digest, now),
});

@Injectable()
export class RosterService {
  constructor(
    private readonly database: DataSource,
    private readonly digests: TriageDigests,
    private readonly clock: Clock,
  ) {}

  async list(memberId: string, only?: string[]): Promise<Roster> {
    const now = this.clock.now();
    const items = await this.digests.map(
      patientsOf(memberId, only),
      now,
      (patient: LinkedPatient, digest) => itemOf(patient, digest, now),
    );
    return { items: items.sort(byTriage), asOf: toIso(now) };
  }

  async one(memberId: string, patientId: string) {
    const now = this.clock.now();
    const [found] = await this.digests.map(
      patientsOf(memberId, [patientId]),
      now,
      (patient: LinkedPatient, digest) => ({
        summary: itemOf(patient, digest, now),
        concerns: concernsOf(digest, now),
      }),
    );
    if (!found) throw notFound();
    return found;
  }

  async review(memberId: string, patientId: string, concerns: string[] | null) {
    const link = { memberId, patientId, active: true };
    await this.database.manager.update(CareLinkEntity, link, { reviewedConcerns: concerns });
    return (await this.one(memberId, patientId)).summary;
  }
}
