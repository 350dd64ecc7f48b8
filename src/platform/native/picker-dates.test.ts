import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pickerDates } from './picker-dates';

test('a date or time comes back from the picker as it went in, in any zone', () => {
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin']) {
    for (const question of [
      { mode: 'time', value: '02:30' },
      { mode: 'date', value: '2027-03-28' },
    ]) {
      const { value, read } = pickerDates(question, zone);
      assert.equal(read(value), question.value);
    }
  }
});

test('the first and last allowed days can be picked', () => {
  const day = '2027-01-07';
  const { value, minimumDate, maximumDate } = pickerDates(
    { mode: 'date', value: day, min: day, max: day },
    'Asia/Kolkata',
  );
  assert.ok(minimumDate < value && value < maximumDate);
});
