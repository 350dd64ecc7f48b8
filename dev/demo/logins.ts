import type { Role } from '@daykeel/domain';

export const DEMO_PASSWORD = 'steady-as-she-goes';

export const DEMO_LOGINS = {
  patient: {
    label: 'Patient with 90 days',
    role: 'patient',
    displayName: 'Maria Keller',
    email: 'maria@daykeel.test',
  },
  newPatient: {
    label: 'Empty patient',
    role: 'patient',
    displayName: 'Noah Bennett',
    email: 'noah@daykeel.test',
  },
  doctor: {
    label: 'Doctor',
    role: 'doctor',
    displayName: 'Dr. Amara Osei',
    email: 'osei@daykeel.test',
  },
  caregiver: {
    label: 'Caregiver',
    role: 'caregiver',
    displayName: 'Jonas Keller',
    email: 'jonas@daykeel.test',
  },
} satisfies Record<string, { label: string; role: Role; displayName: string; email: string }>;
