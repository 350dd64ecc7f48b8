import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEVICE_TYPES, doubtfulFields, readUnit, type DeviceType } from '@daykeel/domain';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { z } from 'zod';
import { median, p95 } from '../bench/support/timing';
import { createPhotoReader } from '../server/src/scan/photo-reader';
import type { ScanOutcome } from '../server/src/scan/scan-outcome';

const USAGE = 'Usage: npm run evaluate:scan -- <folder with labels.csv> [--no-hints]';
const TURNS = [0, 90, 180, 270];
const TYPE_OF_KIND = {
  bp: 'bp',
  glucose: 'glucose',
  scale: 'weight',
  thermometer: 'temperature',
  oximeter: 'spo2',
  none: undefined,
} satisfies Record<string, DeviceType | undefined>;

const figure = z.string().transform(text => (text === '' ? null : Number(text)));
const labelSchema = z.object({
  file: z.string(),
  kind: z.enum(Object.keys(TYPE_OF_KIND) as (keyof typeof TYPE_OF_KIND)[]),
  value1: figure,
  value2: figure,
  pulse: figure,
  unit: z.string(),
});
type Label = z.infer<typeof labelSchema>;

interface Trial {
  label: Label;
  turn: number;
  outcome: ScanOutcome;
  milliseconds: number;
}

/** Exact means the kind of device and every number. A pulse left out makes an answer wrong. */
function gradeOf({ label, outcome }: Trial) {
  if (typeof outcome === 'string') return 'refused';
  const sameNumbers = (['value1', 'value2', 'pulse'] as const).every(
    name => outcome[name] === label[name],
  );
  return sameNumbers && outcome.type === TYPE_OF_KIND[label.kind] ? 'exact' : 'wrong';
}

/** An image without a reading is tried under every hint, and counts as answered if one answers. */
function hintsFor({ kind }: Label, hinted: boolean): readonly (DeviceType | undefined)[] {
  if (!hinted) return [undefined];
  return kind === 'none' ? DEVICE_TYPES : [TYPE_OF_KIND[kind]];
}

async function runTrials(folder: string, hinted: boolean): Promise<Trial[]> {
  const rows = parse(await readFile(join(folder, 'labels.csv')), { columns: true, bom: true });
  const reader = createPhotoReader();
  const trials: Trial[] = [];
  for (const label of labelSchema.array().parse(rows)) {
    const original = await readFile(join(folder, label.file));
    for (const turn of TURNS) {
      const turned = sharp(original, { autoOrient: true }).rotate(turn).jpeg({ quality: 92 });
      const image = turn === 0 ? original : await turned.toBuffer();
      const trial: Trial = { label, turn, outcome: 'unreadable', milliseconds: 0 };
      for (const type of hintsFor(label, hinted)) {
        const start = performance.now();
        trial.outcome = await reader.read(image, { type });
        trial.milliseconds = performance.now() - start;
        if (trial.outcome !== 'unreadable') break;
      }
      trials.push(trial);
    }
  }
  reader.close();
  return trials;
}

function tally(trials: Trial[]) {
  const share = (grade: ReturnType<typeof gradeOf>) => {
    const count = trials.filter(trial => gradeOf(trial) === grade).length;
    return `${count} (${((100 * count) / trials.length).toFixed(1)}%)`;
  };
  const images = trials.length;
  return { images, exact: share('exact'), wrong: share('wrong'), refused: share('refused') };
}

function describe({ label, turn, outcome }: Trial): string {
  const numbers = ({ value1, value2, pulse }: Pick<Label, 'value1' | 'value2' | 'pulse'>) =>
    [value1, value2, pulse].filter(value => value !== null).join('/') || 'nothing';
  const said =
    typeof outcome === 'string'
      ? outcome
      : `${numbers(outcome)} ${outcome.unit}, doubting [${doubtfulFields(outcome)}]`;
  return `${label.file} at ${turn}°: shows ${numbers(label)} ${label.unit}, read as ${said}`;
}

const hasOtherUnit = ({ label, outcome }: Trial) =>
  typeof outcome !== 'string' &&
  label.unit !== '' &&
  readUnit(outcome.type, label.unit) !== outcome.unit;

function report(trials: Trial[]) {
  const readings = trials.filter(({ label }) => label.kind !== 'none');
  const isMiss = (trial: Trial) =>
    gradeOf(trial) !== (trial.label.kind === 'none' ? 'refused' : 'exact') || hasOtherUnit(trial);
  for (const trial of trials.filter(isMiss)) console.log(describe(trial));

  const kinds = [...new Set(trials.map(({ label }) => label.kind))];
  console.table(
    Object.fromEntries([
      ['all readings', tally(readings)],
      ...TURNS.map(turn => [`turned ${turn}°`, tally(readings.filter(one => one.turn === turn))]),
      ...kinds.map(kind => [kind, tally(trials.filter(({ label }) => label.kind === kind))]),
    ]),
  );
  const times = trials.map(({ milliseconds }) => Math.round(milliseconds));
  console.log(`Answers in another unit than the label's: ${trials.filter(hasOtherUnit).length}`);
  console.log(`Time for one photo: median ${median(times)} ms, p95 ${p95(times)} ms`);
}

async function main() {
  const options = { 'no-hints': { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (!positionals[0]) throw new Error(USAGE);
  report(await runTrials(positionals[0], !values['no-hints']));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
