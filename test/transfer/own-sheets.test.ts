import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lines, readSheet } from './sheets';

const HEADER = 'Date,Time,Systolic,Diastolic,Weight (kg)';
const CLEAN = lines(HEADER, '2024-03-05,08:30,128,82,72.5', '2024-03-21,20:05,131,85,');
const READINGS = [
  'bp 128/82 2024-03-05T07:30Z',
  'weight 72.5 2024-03-05T07:30Z',
  'bp 131/85 2024-03-21T19:05Z',
];

const withHeader = (header: string) => CLEAN.replace(HEADER, header);
const withDates = (first: string, second: string) =>
  CLEAN.replace('2024-03-05', first).replace('2024-03-21', second);
const withTimes = (first: string, second: string) =>
  CLEAN.replace('08:30', first).replace('20:05', second);

const FORMS = {
  'nothing unusual': CLEAN,
  'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replace('.', ','),
  tabs: CLEAN.replaceAll(',', '\t'),
  'a byte order mark': `\ufeff${CLEAN}`,
  'UTF-16': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
  'mixed line ends': CLEAN.replace('\n', '\r').replace('\n', '\r\n'),
  capitals: CLEAN.toUpperCase(),
  'blank rows': `\n${CLEAN.replaceAll('\n', '\n\n,,,,\n')}\n\n`,
  'a title above the header': `sep=,\n"My diary, by date"\n\n${CLEAN}`,
  'its header repeated': CLEAN.replace('72.5\n', `72.5\n${HEADER}\n`),
  'spaces around its cells': CLEAN.replaceAll(',', ' , '),
  'units in its cells': withHeader('date,time,sys,dia,weight').replace('72.5', '72.5 kg'),
  'a row of units': withHeader('Date,Time,Sys,Dia,Weight\n,,mmHg,mmHg,(kg)'),
  'full-width signs': CLEAN.replace('(kg)', '（kg）').replace('72.5', '７２．５'),
  'wordy column names': withHeader(
    'measurement_date,Time of day,Systolic BP,Blood pressure (diastolic),bodyWeightKg',
  ),
  'Spanish names': withHeader('Fecha,Hora,Presión sistólica,Diastolica,Peso (kg)'),
  'French names': withHeader('Jour,Heure,PAS,PAD,Poids en kg'),
  'German names': withHeader('Datum,Uhrzeit,Systolisch,Diastolisch,Gewicht [kg]'),
  'Hindi names': withHeader('तारीख़,समय,सिस्टोलिक,डायस्टोलिक,वजन (kg)'),
  'Arabic names and digits': withHeader(
    'التاريخ,الوقت,الضغط الانقباضي,الانبساطي,الوزن (kg)',
  ).replace('72.5', '٧٢٫٥'),
  'the day first': withDates('5.3.24', '21.3.24'),
  'the month first': withDates('03/05/2024', '03/21/2024'),
  'named months': withDates('"Tuesday, March 5th, 2024"', '21-Mar-24'),
  'months in other languages': withDates('5 de marzo de 2024', '21. März 2024'),
  "a spreadsheet's day numbers": withDates('45356', '20240321'),
  'a 12-hour clock': withTimes('8:30 a.m.', '8:05\u202fPM'),
  'other clock marks': withTimes('8h30', '20.05 Uhr'),
};

for (const [form, file] of Object.entries(FORMS)) {
  test(`a sheet with ${form} gives the same readings`, async () => {
    assert.deepEqual(await readSheet(file), READINGS);
  });
}

test('dates that could be read either way are asked about, and then read as answered', async () => {
  const file = lines('Date,Pulse', '03/03/2024,60', '04/03/2024,61');
  assert.deepEqual(await readSheet(file), { answer: 'dateOrder', line: 3, value: '04/03/2024' });
  assert.equal((await readSheet(file, { dateOrder: 'dmy' }))[1], 'pulse 61 2024-03-04T11:00Z');
  assert.equal((await readSheet(file, { dateOrder: 'mdy' }))[1], 'pulse 61 2024-04-03T10:00Z');
  assert.equal((await readSheet(`${file}\n13/03/2024,62\n03/14/2024,63`)).answer, 'dateOrder');
});

test('a unit is asked about unless most values are possible in just one', async () => {
  const sheetOf = (name: string, ...values: number[]) =>
    lines(`Date,${name}`, ...values.map(value => `2024-03-05,${value}`));
  assert.deepEqual(await readSheet(sheetOf('Weight', 80, 81, 400)), {
    answer: 'weightUnit',
    line: 2,
    value: '80',
  });
  assert.deepEqual(await readSheet(sheetOf('Weight', 165), { weightUnit: 'lb' }), [
    'weight 74.84 2024-03-05T11:00Z',
  ]);
  assert.match((await readSheet(sheetOf('Glucose', 110, 145)))[0], /^glucose 110 /);
  assert.match((await readSheet(sheetOf('Glucose', 5.5, 7.1, 9)))[0], /^glucose 99 /);
  assert.equal((await readSheet(sheetOf('Glycémie', 1.15, 1.4))).answer, 'glucoseUnit');
  assert.match((await readSheet(sheetOf('Glycémie (g/L)', 1.15)))[0], /^glucose 115 /);
});

test('a sheet may name the measure in each row', async () => {
  const file = lines(
    'Date,Type,Value,Unit',
    '2024-03-05T08:00:00+05:30,Blood pressure,120/80,mmHg',
    '2024-03-05 09:00 UTC,temperature,98.6,°F',
    '2024-03-05,Steps,"8,500",',
    '2024-03-05 07:00,Sleep,7:05,',
    '2024-03-05,Cholesterol,190,mg/dL',
  );
  assert.deepEqual(await readSheet(file), [
    'bp 120/80 2024-03-05T02:30Z',
    'temperature 37 2024-03-05T09:00Z',
    'steps 8500 2024-03-04T23:00Z',
    'sleep 425 2024-03-05T06:00Z',
    'line 6: Daykeel does not track this kind of entry',
  ]);
});

test('a diary with morning and evening side by side gives both', async () => {
  const readings = ['bp 130/85 2024-03-05T07:00Z', 'bp 122/78 2024-03-05T19:00Z'];
  const named = lines(
    'Day,Date,Morning sys,Morning dia,Evening sys,Evening dia',
    'Tue,2024-03-05,130,85,122,78',
  );
  const timed = lines(
    'Date,Time 1,Sys 1,Dia 1,Time 2,Sys 2,Dia 2',
    '2024-03-05,8:00,130,85,20:00,122,78',
  );
  assert.deepEqual(await readSheet(named), readings);
  assert.deepEqual(await readSheet(timed), readings);
  const reversed = lines(
    'Date,Time,Dia,Sys,Time,Dia,Sys,Sys (target)',
    '2024-03-05,8:00,85,130,20:00,78,122,120',
  );
  assert.deepEqual(await readSheet(reversed), readings);
});

test('each faulty row is refused with its line and its cause, and the others are read', async () => {
  const file = lines(
    'Diary',
    'Date,Time,Glucose (mmol/L),BP,Note',
    '2024-03-05,08:00,5.5,,"Two\r\nlines"',
    '2024-02-30,08:00,5.5,,',
    '2024-03-05,25:00,5.5,,',
    ',08:00,5.5,,',
    '2030-01-01,08:00,5.5,,',
    '2024-03-05,08:00,55,,',
    '2024-03-05,08:00,fine,,',
    '2024-03-05,08:00,,80/120,',
    '2024-03-05,08:00,5,6,,',
    '2024-03-05,08:00 IST,5.5,,',
    '2024-03-05,08:00,5.5,,a\0b',
  );
  assert.deepEqual(await readSheet(file), [
    'glucose 99 2024-03-05T07:00Z Two\nlines',
    'line 5: This is not a date with a day, a month and a year',
    'line 6: This is not a time of day',
    'line 7: This row has no date',
    'line 8: This time is in the future',
    'line 9: Glucose must be between 1.1 and 33.3 mmol/L',
    'line 10: Enter a number',
    'line 11: Systolic must exceed diastolic',
    'line 12: This row has more cells than the file has columns',
    'line 13: This is not a time of day',
    'line 14: This contains characters that cannot be saved',
  ]);
});

test('a file that cannot be read as a whole is refused with the cause', async () => {
  const strayQuote = lines(
    'Date,Pulse,Note',
    '2024-03-05,60,"Oh',
    '2024-03-06,61,',
    '2024-03-07,62,"Fine"',
  );
  await assert.rejects(readSheet(strayQuote), { code: 'malformed_csv', message: /^Line 2 / });
  await assert.rejects(readSheet(''), { code: 'no_header' });
  await assert.rejects(readSheet('2024-03-05,120,80'), { code: 'no_header' });
  await assert.rejects(readSheet(Buffer.from('Date,Pulse,Note\n2024-03-05,60,café', 'latin1')), {
    code: 'not_text',
  });
  await assert.rejects(readSheet(`${CLEAN}\n\n2024-03-22,"08:00,120,80,`), {
    code: 'malformed_csv',
    message: /^Line 5 /,
  });
});
