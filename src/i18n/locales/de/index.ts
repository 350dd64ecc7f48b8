import assistant from './assistant.json';
import auth from './auth.json';
import charts from './charts.json';
import common from './common.json';
import connections from './connections.json';
import medicines from './medicines.json';
import notes from './notes.json';
import problems from './problems.json';
import readings from './readings.json';
import reminders from './reminders.json';
import reports from './reports.json';
import roster from './roster.json';
import scan from './scan.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sync from './sync.json';
import today from './today.json';
import transfer from './transfer.json';

export const de = {
  assistant,
  auth,
  charts,
  common,
  connections,
  medicines,
  notes,
  problems,
  readings,
  reminders,
  reports,
  roster,
  scan,
  settings,
  sharing,
  sync,
  today,
  transfer,
};
