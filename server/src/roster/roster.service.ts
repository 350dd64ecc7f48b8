import {
  byTriage,
  concernsOf,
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
  lastSyncAt: Date | null;
  /** The concerns that this member has marked as reviewed. */
  seen: string[] | null;
}

function isReviewed(concerns: string[], seen: Set<string>): boolean {
  return concerns.length > 0 && concerns.every(concern => seen.has(concern));
}

const itemOf = (patient: LinkedPatient, digest: TriageDigest, now: Instant): RosterItem => ({
  patientId: patient.patientId,
  displayName: patient.displayName,
  lastSyncAt: patient.lastSyncAt?.toISOString() ?? null,
  reviewed: patient.seen !== null && isReviewed(concernsOf(digest, now), new Set(patient.seen)),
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
    const { patients, digests, now } = await this.load(memberId, only);
    const items = patients.map(patient => itemOf(patient, digests.get(patient.patientId)!, now));
    return { items: items.sort(byTriage), asOf: toIso(now) };
  }

  async one(memberId: string, patientId: string) {
    const { patients, digests, now } = await this.load(memberId, [patientId]);
    if (!patients[0]) throw notFound();
    const digest = digests.get(patientId)!;
    return { summary: itemOf(patients[0], digest, now), concerns: concernsOf(digest, now) };
  }

  async review(memberId: string, patientId: string, concerns: string[] | null) {
    const link = { memberId, patientId, active: true };
    await this.database.manager.update(CareLinkEntity, link, { reviewedConcerns: concerns });
    return (await this.one(memberId, patientId)).summary;
  }

  private async load(memberId: string, only?: string[]) {
    const patients = await this.database.query<LinkedPatient[]>(
      `SELECT patient_id AS "patientId", display_name AS "displayName",
              last_sync_at AS "lastSyncAt", reviewed_concerns AS seen
       FROM care_links JOIN users ON users.id = patient_id LEFT JOIN change_counters USING (patient_id)
       WHERE member_id = $1 AND active AND ($2::uuid[] IS NULL OR patient_id = ANY ($2))`,
      [memberId, only],
    );
    const now = this.clock.now();
    const patientIds = patients.map(patient => patient.patientId);
    return { patients, digests: await this.digests.of(patientIds, now), now };
  }
}
