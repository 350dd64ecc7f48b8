import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDrugName } from './drug-name';

const parts = product => Object.values(readDrugName(product));

test('a product gives its name, the strength on its label and the unit of its form', () => {
  assert.deepEqual(parts('Vitamin B12 500 mcg'), ['Vitamin B12', '500 mcg', 'tablet']);
  assert.deepEqual(parts('Symbicort inhaler 80 mcg / 4.5 mcg'), [
    'Symbicort inhaler',
    '80 mcg / 4.5 mcg',
    'puff',
  ]);
  assert.deepEqual(parts('Lantus pen 100 units/mL'), ['Lantus pen', '100 units/mL', 'unit']);
  assert.deepEqual(parts('Ozempic pen 4 mg/3 mL'), ['Ozempic pen', '4 mg/3 mL', 'injection']);
});

test('a name with its strength in the middle stays whole', () => {
  const name = 'Riomet 500 MG in 5 mL Oral Solution';
  assert.deepEqual(parts(name), [name, '', 'mL']);
});
