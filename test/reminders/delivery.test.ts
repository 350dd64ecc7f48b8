import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { localTimeOf } from '@daykeel/domain';
import { at, newPatient } from '../doses/patient';
import { newPhone, PLATFORMS } from './phone';

for (const os of PLATFORMS) {
  async function phoneWith(timing, details?, start?) {
    const phone = newPhone(os, newPatient(start));
    const { patient } = phone;
    const id = await phone.use(() => patient.add(timing, details));
    const ringsUntil = async moment =>
      (await phone.waitUntil(moment)).map(entry => localTimeOf(entry.at, patient.records.zone()));
    return { phone, patient, id, ringsUntil };
  }

  describe(`on ${os}`, () => {
    test('medicines that share a time share one nameless reminder, and Take all marks them', async () => {
      const { phone, patient } = await phoneWith(at('08:00', '20:00'));
      await phone.use(() => patient.add(at('08:00'), { name: 'Ramipril' }));
      const appeared = await phone.waitUntil('08:05');
      assert.deepEqual(
        appeared.map(({ title, body }) => [title, body]),
        [['Time for 2 medicines', 'Due at 08:00']],
      );
      await phone.restart();
      await phone.press('Take all');
      assert.deepEqual(patient.day(), ['08:00 taken', '08:00 taken', '20:00 pending']);
    });

    test('a time that had passed when it was added sends nothing, even with follow-ups', async () => {
      const { phone, ringsUntil } = await phoneWith(at('08:00', '20:00'), {}, '2027-01-04 08:20');
      await phone.configure({ followUpMinutes: 30 });
      assert.deepEqual(await ringsUntil('20:10'), ['20:00']);
    });

    test('16:00 moved to 17:50 rings once, at 17:50', async () => {
      const { phone, patient, id, ringsUntil } = await phoneWith(at('16:00'));
      await phone.waitUntil('15:00');
      await phone.use(() => patient.edit(id, at('17:50')));
      assert.deepEqual(await ringsUntil('23:00'), ['17:50']);
    });

    test('a dose taken early does not ring, and the next 30 days do with the app closed', async () => {
      const { phone, patient, ringsUntil } = await phoneWith(at('08:00'));
      await phone.use(() => patient.take(patient.doses()));
      assert.deepEqual(await ringsUntil('23:00'), []);
      assert.deepEqual(await ringsUntil('2027-02-03 23:00'), Array(30).fill('08:00'));
    });

    test('a medicine that starts next week stays quiet until then, and a course stops', async () => {
      const { phone, patient, ringsUntil } = await phoneWith({
        ...at('08:00'),
        startDate: '2027-01-12',
      });
      await phone.use(() => patient.add({ ...at('09:00'), endDate: '2027-01-05' }));
      assert.deepEqual(await ringsUntil('2027-01-12 12:00'), ['09:00', '09:00', '08:00']);
    });

    test('a weekly medicine is never called for on the days of a daily task at the same time', async () => {
      const { phone, patient } = await phoneWith({ ...at('08:00'), weekdays: [2] });
      await phone.use(() => patient.addBloodPressureTask(at('08:00')));
      const titles = (await phone.waitUntil('2027-01-06 12:00')).map(({ title }) => title);
      assert.deepEqual(titles, [
        'Time for a reading',
        'Time for your medicine',
        'Time for a reading',
      ]);
    });

    test('a deleted medicine leaves nothing pending or on screen', async () => {
      const { phone, patient, id } = await phoneWith(at('08:00'));
      await phone.waitUntil('08:10');
      await phone.use(() => patient.deleteMedicine(patient.medicine(id)));
      assert.deepEqual([phone.pending(), phone.shown()], [[], []]);
    });

    test('a shared reminder stops naming a medicine that was taken or deleted, without ringing', async () => {
      const { phone, patient } = await phoneWith(at('08:00'));
      const [, stopped] = await phone.use(() =>
        ['Ramipril', 'Warfarin'].map(name => patient.add(at('08:00'), { name })),
      );
      await phone.configure({ showNames: true });
      await phone.waitUntil('08:05');
      const titles = () => phone.shown().map(({ title }) => title);

      await phone.use(() => patient.take(patient.doses().filter(d => d.name === 'Metformin')));
      assert.deepEqual(titles(), ['Ramipril and Warfarin']);
      await phone.use(() => patient.deleteMedicine(patient.medicine(stopped)));
      assert.deepEqual(titles(), ['Ramipril']);
      assert.equal(phone.system.state.getState().shown[0].rang, false);

      await phone.press('Take');
      assert.deepEqual(patient.day(), ['08:00 taken', '08:00 taken']);
      const [tomorrows] = await phone.waitUntil('2027-01-05 08:05');
      assert.equal(tomorrows.title, 'Metformin and Ramipril');
    });

    test('a reminder on screen follows a new amount, and the choice to hide names', async () => {
      const { phone, patient } = await phoneWith(at('08:00'));
      await phone.configure({ showNames: true });
      await phone.waitUntil('08:05');
      const words = () =>
        phone
          .shown()
          .map(({ title, body }) => `${title} ${body}`)
          .join();

      await phone.use(() => patient.edit(patient.doses()[0].medicine.id, {}, { doseAmount: 2 }));
      assert.match(words(), /2\stablets/);
      await phone.configure({ showNames: false });
      assert.doesNotMatch(words(), /Metformin|tablet/);
      await phone.press('Take');
      assert.deepEqual(patient.day(), ['08:00 taken']);
    });

    test("Take after midnight marks last night's dose and never tonight's", async () => {
      const { phone, patient } = await phoneWith(at('23:00'));
      await phone.waitUntil('2027-01-05 00:20');
      await phone.press('Take');
      assert.deepEqual(
        [patient.day('2027-01-04'), patient.day()],
        [['23:00 taken'], ['23:00 pending']],
      );
    });

    test('Take on the 08:30 reminder at 11:19 is late, and the 12:30 reminder says so', async () => {
      const { phone, patient } = await phoneWith(at('08:30', '12:30'));
      const [first] = await phone.waitUntil('11:19');
      await phone.press('Take', first);
      const { actedAt, answer } = patient.doses()[0];
      assert.deepEqual([actedAt, answer.lateRecorded], [patient.instant('11:19'), true]);
      const bodies = (await phone.waitUntil('2027-01-05 13:00')).map(({ body }) => body);
      assert.deepEqual(bodies, ['Due at 12:30\nLast taken 11:19', 'Due at 08:30', 'Due at 12:30']);
    });

    test('Snooze rings again after 10 minutes, and neither it nor a swipe writes anything', async () => {
      const { phone, patient, ringsUntil } = await phoneWith(at('08:00'));
      await phone.waitUntil('08:02');
      await phone.press('Snooze');
      assert.deepEqual(await ringsUntil('09:00'), ['08:12']);
      await phone.system.swipeAway(phone.shown()[0].notification);
      assert.equal(patient.doses()[0].answer, undefined);
    });

    for (const button of ['Snooze', 'Skip']) {
      test(`${button} on a stale reminder leaves a dose taken elsewhere as it is`, async () => {
        const { phone, patient, ringsUntil } = await phoneWith(at('08:00'));
        const [stale] = await phone.waitUntil('08:02');
        patient.take(patient.doses());
        await phone.press(button, stale);
        assert.deepEqual([await ringsUntil('12:00'), patient.day()], [[], ['08:00 taken']]);
      });
    }

    test('a snooze that outlasts the dose never says to take it', async () => {
      const { phone } = await phoneWith(at('08:00'));
      await phone.waitUntil('09:55');
      await phone.press('Snooze');
      const [{ title, buttons }] = await phone.waitUntil('11:00');
      assert.deepEqual([title, buttons], ['Your 08:00 reminder was not answered', []]);
    });

    test('follow-ups go on until the dose is missed or answered', async () => {
      const { phone, ringsUntil } = await phoneWith(at('08:00', '20:00'));
      await phone.configure({ followUpMinutes: 30 });
      assert.deepEqual(await ringsUntil('20:40'), [
        '08:00',
        '08:30',
        '09:00',
        '09:30',
        '20:00',
        '20:30',
      ]);
      await phone.press('Skip');
      assert.deepEqual([await ringsUntil('23:00'), phone.shown()], [[], []]);
    });

    test('one press never takes two doses of a medicine', async () => {
      const { phone, patient } = await phoneWith(at('08:00', '09:00'));
      await phone.configure({ followUpMinutes: 30 });
      await phone.waitUntil('09:35');
      await phone.press('Take');
      assert.deepEqual(patient.day(), ['08:00 pending', '09:00 taken']);
    });

    test('a reading that shares its time stays on screen after Take, and a tap opens its Log', async () => {
      const { phone, patient } = await phoneWith(at('08:00'));
      await phone.use(() => patient.addBloodPressureTask(at('08:00')));
      await phone.waitUntil('08:05');
      await phone.press('Take');
      assert.deepEqual(patient.day(), ['08:00 pending', '08:00 taken']);

      await phone.system.tap(phone.shown()[0].notification);
      assert.equal(await new Promise(phone.app().reminders.onOpen), 'daykeel://log/bp');
    });

    test('names appear exactly as typed when asked for, and not after the session expires', async () => {
      const { phone } = await phoneWith(at('08:00'), {
        name: 'B<b>12 & iron',
        instruction: 'with food',
      });
      await phone.configure({ showNames: true });
      const [named] = await phone.waitUntil('12:00');
      assert.deepEqual(
        [named.title, named.body],
        ['B<b>12 & iron', 'Due at 08:00\n500 mg · 1 tablet · with food'],
      );

      await phone.use(() => phone.app().state.setState({ status: 'signedOut' }));
      assert.equal((await phone.waitUntil('2027-01-05 08:05'))[0].title, 'Time for your medicine');
      await phone.press('Take');
      assert.deepEqual(phone.patient.day(), ['08:00 taken']);
    });

    test('a low supply asks for a refill on the chosen day', async () => {
      const { phone } = await phoneWith(at('08:00'), {
        supply: { refillAmount: 30, remindDays: 7 },
        supplyCount: 10,
      });
      const bodies = [];
      for (const day of ['04', '05', '06', '07']) {
        await phone.waitUntil(`2027-01-${day} 08:05`);
        await phone.press('Take');
        bodies.push((await phone.waitUntil('12:00'))[0]?.body);
      }
      assert.deepEqual(bodies, [undefined, undefined, undefined, '1 medicine is running low.']);
    });

    test('a Take before the first unlock says that it was not saved', async () => {
      const { phone } = await phoneWith(at('08:00'));
      await phone.restart('unreadable');
      await phone.waitUntil('08:05');
      await phone.press('Take');
      assert.deepEqual(
        phone.shown().map(({ title }) => title),
        ['That was not saved'],
      );
    });

    test('erasing a store that cannot be read removes its reminders', async () => {
      const { phone } = await phoneWith(at('08:00'));
      await phone.restart('unreadable');
      await phone.use(() => phone.app().state.setState({ status: 'signedOut' }));
      assert.deepEqual(phone.pending(), []);
    });

    test('turning reminders off, or signing out, removes every one', async () => {
      const { phone } = await phoneWith(at('08:00'));
      await phone.configure({ enabled: false });
      assert.deepEqual(phone.pending(), []);
      await phone.configure({ enabled: true });
      assert.equal((await phone.waitUntil('08:05')).length, 1);
      await phone.app().work.end();
      assert.deepEqual([phone.pending(), phone.shown()], [[], []]);
    });
  });
}
