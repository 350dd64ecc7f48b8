import { HIDDEN, type AccessTable } from '../table';

export const rows: AccessTable = {
  'GET /patients/:id/photos/:photoId': {
    answers: HIDDEN,
    allowed: 'member',
    request: ({ photoId }) => ({ params: { photoId } }),
  },
  'PUT /patients/:id/photos/:photoId': {
    answers: HIDDEN,
    allowed: 'patient',
    request: ({ photoId, jpeg }) => ({ params: { photoId }, body: jpeg, type: 'image/jpeg' }),
  },
};
