import { isMedicineDose, toIso, type Goal, type Note } from '@daykeel/domain';
import type { Caller } from '../../../auth/caller';
import type { Reader } from '../../reader';
import type { OpenRecord } from '../record-pages';
import {
  concept,
  hl7,
  loinc,
  MEASURE_CODES,
  quantity,
  referenceTo,
  urlOf,
  type Resource,
} from './codes';
import type { BundleContext } from './context';
import { observationOf } from './observation';
import { administrationOf, planOf, statementOf, taskOf } from './treatment';

const patientOf = ({ id, displayName, email, language }: Caller): Resource => ({
  resourceType: 'Patient',
  id,
  name: [{ text: displayName }],
  telecom: [{ system: 'email', value: email }],
  communication: [{ language: concept('urn:ietf:bcp:47', language), preferred: true }],
});

function goalOf({ id, type, target }: Goal, { subject, reader }: BundleContext): Resource {
  const { code, unit } = MEASURE_CODES[type];
  return {
    resourceType: 'Goal',
    id,
    lifecycleStatus: 'active',
    description: { text: reader.word(`types.${type}`) },
    subject,
    target: [{ measure: loinc(code), detailQuantity: quantity(target, unit) }],
  };
}

const communicationOf = (note: Note, { subject }: BundleContext): Resource => ({
  resourceType: 'Communication',
  id: note.id,
  status: 'completed',
  category: [hl7('communication-category', note.kind === 'note' ? 'notification' : note.kind)],
  subject,
  topic: { text: note.title },
  sent: note.sentAt,
  received: note.readAt ?? undefined,
  recipient: [subject],
  sender: { display: note.authorName },
  payload: note.body ? [{ contentString: note.body }] : undefined,
});

const entryOf = (resource: Resource) => JSON.stringify({ fullUrl: urlOf(resource.id), resource });
const furtherEntries = (resources: readonly Resource[]) =>
  resources.map(resource => `,\n${entryOf(resource)}`).join('');

/** A FHIR R4 Bundle as pieces of JSON, with one entry a line. */
export async function* fhirBundle(patient: Caller, record: OpenRecord, reader: Reader) {
  const context = { subject: referenceTo(patient.id), record, reader };
  const tasks = record.schedules.filter(({ subjectType }) => subjectType !== 'medicine');

  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${toIso(record.now)}","entry":[\n`;
  yield entryOf(patientOf(patient));
  yield furtherEntries([
    ...record.medicines.map(medicine => statementOf(medicine, context)),
    ...tasks.map(schedule => planOf(schedule, context)),
    ...record.goals.map(goal => goalOf(goal, context)),
    ...(await record.notes()).map(note => communicationOf(note, context)),
  ]);
  for await (const doses of record.doses()) {
    yield furtherEntries(
      doses.map(dose => (isMedicineDose(dose) ? administrationOf : taskOf)(dose, context)),
    );
  }
  for await (const readings of record.readings()) {
    yield furtherEntries(readings.map(reading => observationOf(reading, context)));
  }
  yield '\n]}\n';
}
