import type { Person } from '../support/api';

export const importFile = (patient: Person, file: string | Buffer, query = {}) =>
  patient.post(
    `/imports?${new URLSearchParams({ timeZone: 'Europe/Berlin', ...query })}`,
    file,
    'text/csv',
  );

export const readingsOf = async (patient: Person) =>
  (await patient.get(`/patients/${patient.id}/readings?limit=10000`)).body.items;
