import { newId } from '@daykeel/domain';
import { deleted } from '../../../support/changes';
import { forPatients, type AccessTable } from '../table';

export const rows: AccessTable = {
  'POST /sync': {
    answers: forPatients(200),
    request: ({ now, records }) => ({
      body: {
        deviceId: newId(),
        timeZone: 'UTC',
        cursor: null,
        changes: [deleted(records.reading, now + 1)],
      },
    }),
  },
};
