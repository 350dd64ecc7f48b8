import { z } from 'zod';
import type { Role } from '../account';

export const MEMBER_ROLES = ['doctor', 'caregiver'] as const satisfies Role[];
export type MemberRole = (typeof MEMBER_ROLES)[number];

export interface CareLink {
  id: string;
  patientId: string;
  patientName: string;
  memberId: string;
  memberName: string;
  /** As the member declared it at sign-up; nobody has checked it. */
  memberRole: MemberRole;
  createdAt: string;
  active: boolean;
  /** When the member last opened this patient's records. */
  lastViewedAt: string | null;
  /** The caregiver asked to be told of doses that are not marked. */
  doseAlertsWanted: boolean;
  /** False once the patient has turned those alerts off. Only the patient can turn them back on. */
  doseAlertsAllowed: boolean;
}

/** Sets the caller's own side of the dose alerts: wanted by a caregiver, allowed by a patient. */
export const doseAlertsSchema = z.object({ on: z.boolean() });
