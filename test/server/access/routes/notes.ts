import { aNote } from '../../../support/care-team';
import { forAnyAccount, forMembers, forPatients, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /notes': {
    answers: forAnyAccount(200),
    request: ({ patient }) => ({ query: { patientId: patient.id } }),
  },
  'POST /notes': {
    answers: forMembers(404),
    allowed: 'member',
    request: ({ patient }) => ({ body: aNote(patient) }),
  },
  'PUT /notes/:id/read': {
    answers: forPatients(404),
    allowed: 'patient',
    request: ({ noteId }) => ({ params: { id: noteId }, body: {} }),
  },
};
