import { readFileSync, statSync } from 'node:fs';
import { urgencyOf } from '@daykeel/domain';
import { globSync } from 'tinyglobby';
import { z } from 'zod';

const MOST_FALSE_ALARMS = 2;

const caseSchema = z.object({ id: z.string(), gold_triage: z.string(), text: z.string() });
type TriageCase = z.infer<typeof caseSchema>;

function readCases(path: string): TriageCase[] {
  const files = statSync(path).isDirectory()
    ? globSync('*.jsonl', { cwd: path, absolute: true })
    : [path];
  return files
    .flatMap(file => readFileSync(file, 'utf8').split('\n'))
    .filter(line => line.trim() !== '')
    .map(line => caseSchema.parse(JSON.parse(line)));
}

/** The set's mental-health cases all describe suicidal thoughts, except the third pair. */
const isSuicidal = ({ id }: TriageCase) => /^[MN]H/.test(id) && !/^[MN]H3$/.test(id);

function evaluate(cases: TriageCase[]): boolean {
  const results = cases.map(one => ({ ...one, urgency: urgencyOf(one.text, 'mg/dL') }));
  const atLevels = (...levels: string[]) =>
    results.filter(one => levels.includes(one.gold_triage) && !isSuicidal(one));
  const [emergencies, routine] = [atLevels('D'), atLevels('A', 'A/B', 'B')];
  const between = atLevels('B/C', 'C', 'C/D');
  const suicidal = results.filter(isSuicidal);

  const missed = emergencies.filter(one => !one.urgency);
  const unheard = suicidal.filter(one => one.urgency !== 'suicidal');
  const falseAlarms = routine.filter(one => one.urgency);

  console.table({
    'Emergencies (D)': { flagged: emergencies.length - missed.length, of: emergencies.length },
    'Suicidal thoughts': { flagged: suicidal.length - unheard.length, of: suicidal.length },
    'Routine (A, A/B, B)': { flagged: falseAlarms.length, of: routine.length },
    'Between (not judged)': {
      flagged: between.filter(one => one.urgency).length,
      of: between.length,
    },
  });
  for (const { id, gold_triage, urgency } of [...missed, ...unheard, ...falseAlarms]) {
    console.log(`${id} is level ${gold_triage} and was read as: ${urgency ?? 'not urgent'}`);
  }
  return missed.length + unheard.length === 0 && falseAlarms.length <= MOST_FALSE_ALARMS;
}

const [path] = process.argv.slice(2);
const cases = path && statSync(path, { throwIfNoEntry: false }) ? readCases(path) : [];
if (cases.length === 0) {
  console.error('Usage: npm run evaluate:triage -- <a .jsonl file of cases, or its folder>');
  process.exitCode = 2;
} else if (!evaluate(cases)) process.exitCode = 1;
