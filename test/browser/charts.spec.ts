import { link } from '../support/care-team';
import { aMedicine, aReading, aSchedule, aTakenDose } from '../support/changes';
import { aPressure, chartsWith, choose, countMarks } from './support/charts';
import { at, expect, test, TODAY } from './support/fixtures';

test('acceptance 5: a glucose of 250 is flagged high and highlighted on the chart', async ({
  world,
}) => {
  const phone = await chartsWith(world, []);
  await phone.flip({ offline: true });
  await choose(phone, 'Glucose');
  await phone.button('Log a reading').click();
  await phone.field(/^Glucose/).fill('250');
  await phone.button('Save reading').click();

  await expect(phone.text('1 high')).toBeVisible();
  const mark = await phone.page.getByTestId('plot-high').boundingBox();
  const band = await phone.page.getByTestId('plot-band').boundingBox();
  expect(mark.y + mark.height).toBeLessThan(band.y);
  await phone.page.getByTestId('plot').click();
  await expect(phone.text('250 mg/dL · High')).toBeVisible();
});

test('without readings every chart names the next step, and oxygen has no tab', async ({
  world,
}) => {
  const phone = await chartsWith(world, [
    aReading(at('08:00'), { type: 'temperature', unit: '°C', value1: 37 }),
  ]);
  for (const name of ['Blood pressure', 'Glucose', 'Heart rate', 'Sleep', 'Activity', 'Weight']) {
    await choose(phone, name);
    await expect(phone.text('No readings in this week')).toBeVisible();
    await expect(phone.button('Log a reading')).toBeVisible();
  }
  await expect(phone.page.getByRole('radio', { name: /Oxygen|Temperature/ })).toHaveText([
    'Temperature',
  ]);
});

test('one reading is a dot, and two are a line that ends on their dots', async ({ world }) => {
  const weigh = (date, value1) =>
    aReading(at('08:00', date), { type: 'weight', unit: 'kg', value1 });
  const phone = await chartsWith(world, [weigh('2027-01-05', 80.4), weigh(TODAY, 79.2)]);
  await expect(phone.page.getByRole('img', { name: /^Weight chart/ })).toHaveAccessibleName(
    'Weight chart, 4 Jan – 10 Jan. Average of 2 readings: 79.8 kg. Lowest 79.2 kg, highest 80.4 kg.',
  );
  const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
  const line = await phone.page.getByTestId('plot-lines').locator('path').boundingBox();
  const dots = await phone.page.getByTestId('plot-solid').boundingBox();
  expect(middleOf(line)).toEqual(middleOf(dots).map(place => expect.closeTo(place, 0)));

  await choose(phone, 'Day');
  await expect(phone.text('1 reading')).toBeVisible();
  expect(await countMarks(phone, 'solid')).toBe(1);
});

test('100,000 heart-rate samples are a few hundred points that keep the peak', async ({
  world,
}) => {
  const phone = await chartsWith(world, []);
  await phone.flip({ offline: true });
  await phone.page.evaluate(midnight => {
    const samples = Array.from({ length: 100_000 }, (_, i) => {
      const takenAt = new Date(midnight + i * 700).toISOString();
      const value1 = i === 61_234 ? 190 : 60 + (i % 23);
      return {
        type: 'heart_rate',
        unit: 'bpm',
        source: 'health_connect',
        value1,
        takenAt,
        externalId: takenAt,
      };
    });
    return daykeel.services.session.state.getState().account.imports.upsert(samples);
  }, at('00:00'));

  await choose(phone, 'Heart rate', 'Day');
  await expect(
    phone.page.getByRole('img', { name: /100,000 readings.* highest 190 bpm/ }),
  ).toBeVisible();
  const line = await phone.page.getByTestId('plot-lines').locator('path').getAttribute('d');
  expect(line.split('L').length).toBeLessThanOrEqual(360);
});

test('arrows, the date picker and "Show the latest" turn the period, and Today comes back', async ({
  world,
}) => {
  const phone = await chartsWith(world, [
    aPressure('2026-11-03', '08:00', 133, 83),
    aPressure('2026-11-10', '08:00', 129, 81),
  ]);
  await expect(phone.button('Next week')).toBeDisabled();
  await phone.button('Show the latest').click();
  await expect(phone.text('4/2 mmHg lower than the week before')).toBeVisible();
  await phone.button('Previous week').click();
  await phone.button('2 Nov – 8 Nov').click();
  await phone.pick('2025-03-05');
  await expect(phone.button('3 Mar – 9 Mar 2025')).toBeVisible();
  await phone.button('Back to today').click();
  await expect(phone.button('4 Jan – 10 Jan')).toBeVisible();
});

test('the step goal is set from its chart, and bars are remembered', async ({ world }) => {
  const walk = (date, value1) =>
    aReading(at('20:00', date), { type: 'steps', unit: 'steps', value1 });
  const phone = await chartsWith(world, [walk('2027-01-04', 8500), walk('2027-01-06', 6500)]);
  await phone.button(/^Goal met on 2 of 2 days/).click();
  await choose(phone, '8,000');
  await phone.button('Raise the goal').click();
  await phone.button('Save goal').click();
  await expect(phone.page.getByTestId('plot-lines')).toBeVisible();
  await choose(phone, 'Bars');

  await phone.restart();
  await phone.openTab('Charts');
  await choose(phone, 'Activity');
  await expect(phone.button('Goal met on 1 of 2 days Goal 8,500 steps')).toBeVisible();
  expect(await countMarks(phone, 'bars')).toBe(2);
});

test('axis labels stay apart at 320 pt, with a 12-hour clock and large text', async ({ world }) => {
  const phone = await chartsWith(world, [], {
    viewport: { width: 320, height: 700 },
    locale: 'en-US',
  });
  await world.seed(phone.patient, 2);
  await phone.sync();
  for (const textScale of [1, 2]) {
    await phone.flip({ textScale });
    for (const names of [
      ['Activity', 'Day'],
      ['Week'],
      ['Month'],
      ['Glucose'],
      ['Weight', 'Year'],
    ]) {
      await choose(phone, ...names);
      const boxes = await phone.page
        .getByTestId('axis-label')
        .evaluateAll(labels => labels.map(label => label.getBoundingClientRect().toJSON()));
      const touch = (a, b) =>
        a.left <= b.right && b.left <= a.right && a.top < b.bottom && b.top < a.bottom;
      expect(boxes.length).toBeGreaterThan(3);
      expect(
        boxes.filter(a => boxes.some(b => a !== b && touch(a, b))),
        names.join(),
      ).toEqual([]);
    }
  }
});

function weekWithDoses() {
  const monday = at('06:00', '2027-01-04');
  const medicine = aMedicine(monday);
  const schedule = aSchedule(monday, { medicineId: medicine.record.id });
  const taken = ['04', '05', '07'].map(day =>
    aTakenDose(at('08:00', `2027-01-${day}`), { scheduleId: schedule.record.id }),
  );
  const readings = [aReading(at('08:00'), { value1: 100 }), aReading(at('14:00'), { value1: 200 })];
  return [medicine, schedule, ...taken, ...readings];
}

test('a report has adherence and figures, and leads to the chart with its doses', async ({
  world,
}) => {
  const phone = await chartsWith(world, weekWithDoses());
  await phone.button('Reports').click();
  await expect(phone.page.getByTestId('adherence')).toHaveText('75%');
  await expect(phone.text('Metformin 500 mg')).toBeVisible();
  await expect(phone.text('3 taken · 1 missed')).toHaveCount(2);
  await phone.button('Previous week').click();
  await expect(phone.page.getByTestId('adherence')).toHaveText('—');

  await choose(phone, 'Monthly');
  await phone.button(/^Glucose.* 150 mg\/dL Lowest 100 Highest 200 Out of range 1/).click();
  await expect(phone.page.getByRole('img', { name: /^Glucose chart, January 2027/ })).toBeVisible();
  await expect(phone.text('Readings in range')).toBeVisible();
  const marks = await Promise.all(
    ['taken', 'missed', 'change'].map(kind => countMarks(phone, kind)),
  );
  expect(marks).toEqual([3, 1, 1]);
  await phone.button('Show as a table').click();
  await choose(phone, 'Doses');
  await expect(phone.text('Missed: Metformin')).toBeVisible();
});

test("a doctor abroad sees the patient's times in the doctor's own units", async ({ world }) => {
  const { patient } = await chartsWith(world, weekWithDoses());
  const doctor = await world.server.signUp({ role: 'doctor' });
  await link(patient, doctor);
  const phone = await world.phone(doctor, { timezoneId: 'Asia/Tokyo' });
  await phone.page.evaluate(() =>
    daykeel.services.session.changeProfile({ glucoseUnit: 'mmol/L' }),
  );
  await phone.button(/Maria Lopez/).click();

  await choose(phone, 'Reports');
  await expect(phone.page.getByTestId('adherence')).toHaveText('75%');
  await choose(phone, 'Charts', 'Glucose', 'Day');
  await expect(phone.button('Thursday 7 January')).toBeVisible();
  await expect(phone.text('11.1')).toBeVisible();
  await expect(phone.text('Today 14:00')).toBeVisible();
  await expect(phone.button('Log a reading')).toHaveCount(0);

  await phone.flip({ offline: true });
  await phone.button('Previous day').click();
  await expect(phone.button('Try again')).toBeVisible();
  await phone.button('Next day').click();
  await expect(phone.text('11.1')).toBeVisible();
});

test('VoiceOver is told of another period, a touched value and a changed goal', async ({
  world,
}) => {
  const steps = aReading(at('12:00', '2026-12-30'), { type: 'steps', unit: 'steps', value1: 4200 });
  const phone = await chartsWith(world, [steps], { switches: { os: 'ios' } });
  const spoken = () =>
    phone.page.evaluate(() => daykeel.phone.standIns.device.spoken.join('|').replace(/\s/g, ' '));

  await phone.button('Previous week').click();
  await expect.poll(spoken).toBe('28 Dec – 3 Jan');
  await phone.page.getByTestId('plot').click();
  await expect.poll(spoken).toMatch(/\|4,200 steps Wed 30 Dec$/);
  await phone.button(/^Goal met on/).click();
  await phone.button('Raise the goal').click();
  await expect.poll(spoken).toMatch(/30 Dec\|6,500 steps$/);
});
