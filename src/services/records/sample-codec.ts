import Pbf from 'pbf';
import { SAMPLE_STATES, type Sample, type SampleState } from './sample';

/*
 * A day of samples is three sections, so that each reader stops as early as it can:
 *   1. the count, and each sample's print (to find a sample by id);
 *   2. the shapes, and each sample's time, value, shape and state (to draw a chart);
 *   3. each sample's stamp and UUID.
 * Times and stamps are differences from the sample before.
 */

const PRINT_BYTES = 4;
const UUID_TAG = { none: 0, same: 1, new: 2 };
const UUID_WORDS = [0, 8, 16, 24];

function writeValue(out: Pbf, value: number) {
  const whole = Number.isInteger(value) && value >= 0;
  out.writeVarint(whole ? value + 1 : 0);
  if (!whole) out.writeDouble(value);
}

function readValue(input: Pbf): number {
  const code = input.readVarint();
  return code === 0 ? input.readDouble() : code - 1;
}

function writeUuid(out: Pbf, uuid: string, before: string | undefined) {
  const tag = !uuid ? UUID_TAG.none : uuid === before ? UUID_TAG.same : UUID_TAG.new;
  out.writeVarint(tag);
  if (tag !== UUID_TAG.new) return;
  const hex = uuid.replaceAll('-', '');
  for (const at of UUID_WORDS) out.writeFixed32(parseInt(hex.slice(at, at + 8), 16));
}

function readUuid(input: Pbf, before: string): string {
  const tag = input.readVarint();
  if (tag !== UUID_TAG.new) return tag === UUID_TAG.same ? before : '';
  return UUID_WORDS.map(() => input.readFixed32().toString(16).padStart(8, '0'))
    .join('')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const out = new Pbf();
  out.writeVarint(samples.length);
  for (const sample of samples) out.writeSFixed32(sample.print);

  const shapes = new Map<string, number>();
  for (const { shape } of samples) if (!shapes.has(shape)) shapes.set(shape, shapes.size);
  out.writeVarint(shapes.size);
  for (const shape of shapes.keys()) out.writeString(shape);
  samples.forEach(({ time, value, shape, state }, index) => {
    out.writeSVarint(time - (samples[index - 1]?.time ?? 0));
    writeValue(out, value);
    out.writeVarint(shapes.get(shape)! * SAMPLE_STATES.length + SAMPLE_STATES.indexOf(state));
  });

  samples.forEach(({ stamp, uuid }, index) => {
    out.writeSVarint(stamp - (samples[index - 1]?.stamp ?? 0));
    writeUuid(out, uuid, samples[index - 1]?.uuid);
  });
  return out.finish().slice();
}

function readPrints(input: Pbf): number[] {
  const prints: number[] = [];
  for (let left = input.readVarint(); left > 0; left--) prints.push(input.readSFixed32());
  return prints;
}

export const decodePrints = (bytes: Uint8Array): number[] => readPrints(new Pbf(bytes));

type PointVisitor = (time: number, value: number, shape: string, state: SampleState) => void;

function readPoints(input: Pbf, count: number, visit: PointVisitor) {
  const shapes = Array.from({ length: input.readVarint() }, () => input.readString());
  for (let index = 0, time = 0; index < count; index++) {
    time += input.readSVarint();
    const value = readValue(input);
    const code = input.readVarint();
    const shape = shapes[Math.floor(code / SAMPLE_STATES.length)]!;
    visit(time, value, shape, SAMPLE_STATES[code % SAMPLE_STATES.length]!);
  }
}

export function visitPoints(bytes: Uint8Array, visit: PointVisitor): void {
  const input = new Pbf(bytes);
  const count = input.readVarint();
  input.pos += count * PRINT_BYTES;
  readPoints(input, count, visit);
}

export function decodeSamples(bytes: Uint8Array): Sample[] {
  const input = new Pbf(bytes);
  const prints = readPrints(input);
  const samples: Sample[] = [];
  readPoints(input, prints.length, (time, value, shape, state) => {
    samples.push({ time, value, stamp: 0, print: prints[samples.length]!, uuid: '', shape, state });
  });
  let [stamp, uuid] = [0, ''];
  for (const sample of samples) {
    sample.stamp = stamp += input.readSVarint();
    sample.uuid = uuid = readUuid(input, uuid);
  }
  return samples;
}
