const patient = (patientId: string) => ['patient', patientId] as const;

/** The care team's query keys. Everything about one patient lies under `patient`. */
export const careKeys = {
  links: ['links'],
  linkCode: ['link-code'],
  roster: ['roster'],
  everyPatient: ['patient'],
  patient,
  overview: (patientId: string) => [...patient(patientId), 'overview'],
  sentNotes: (patientId?: string) => (patientId ? [...patient(patientId), 'notes'] : ['notes']),
} as const;
