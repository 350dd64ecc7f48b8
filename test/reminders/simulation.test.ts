import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@daykeel/domain';
import { PLATFORMS } from './phone';
import { simulateYear } from './simulation';

const SEED = Number(process.env.SEED ?? 1);

const YEARLY_DOSES = {
  Levothyroxine: 365,
  Metformin: 3 * 365,
  Ramipril: 2 * 365,
  Levodopa: 6 * 365,
  Methotrexate: 53,
  Estradiol: 13 * 21 + 1,
  Prednisolone: 21,
};

for (const os of PLATFORMS) {
  test(`a year on ${os} loses and doubles nothing, platform limits aside`, async context => {
    const { counts, doses, swallowed } = await simulateYear(os, SEED);
    context.diagnostic(JSON.stringify(counts));
    assert.deepEqual(
      Object.keys(counts).filter(what => what.includes('unexplained')),
      [],
    );
    assert.ok(counts['on time'] > 6 * 300);

    const taken = doses.filter(dose => dose.status === 'taken').map(dose => dose.key);
    assert.deepEqual(taken.sort(), swallowed.sort());
    for (const [medicine, expected] of Object.entries(YEARLY_DOSES)) {
      const own = doses.filter(dose => dose.name === medicine && dose.position.startsWith('2027'));
      assert.equal(own.length, expected, medicine);
    }
    const interval = doses.filter(dose => dose.name === 'Gabapentin');
    assert.ok(
      interval.every((dose, number) => dose.dueAt === interval[0].dueAt + number * 8 * HOUR),
    );
  });
}
