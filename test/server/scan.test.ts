import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import * as drawn from '../../dev/displays/drawn-devices';
import { photograph } from '../../dev/displays/photograph';
import { FAKE_SCAN, fakePhotoReader } from '../fakes/photo-reader';
import { useTestServer } from '../support/server';

const MONITOR = drawn.pressureMonitor('128', '82', '70');

const scan = (person, image, hints = {}) =>
  person.post(`/readings/scan?${new URLSearchParams(hints)}`, image, 'image/jpeg');
const shown = ({ body }) => [body.type, body.value1, body.value2, body.pulse, body.unit];

describe('POST /readings/scan', () => {
  const server = useTestServer();
  let patient;
  const read = async (svg, hints?, options?) =>
    scan((patient ??= await server.signUp()), await photograph(svg, options), hints);

  const devices = [
    [MONITOR, ['bp', 128, 82, 70, 'mmHg']],
    [drawn.pressureMonitor('191', '114', '103'), ['bp', 191, 114, 103, 'mmHg']],
    [drawn.pressureMonitor('188', '88', '61'), ['bp', 188, 88, 61, 'mmHg']],
    [drawn.glucoseMeter('47', 'mg/dL'), ['glucose', 47, null, null, 'mg/dL']],
    [drawn.glucoseMeter('4.7', 'mmol/L'), ['glucose', 4.7, null, null, 'mmol/L']],
    [drawn.scale('78.4', 'kg'), ['weight', 78.4, null, null, 'kg']],
    [drawn.scale('173.5', 'lb'), ['weight', 173.5, null, null, 'lb']],
    [drawn.thermometer('36.8', '°C'), ['temperature', 36.8, null, null, '°C']],
    [drawn.thermometer('101.3', '°F'), ['temperature', 101.3, null, null, '°F']],
    [drawn.oximeter('97', '64'), ['spo2', 97, null, 64, '%']],
  ];
  for (const [svg, expected] of devices) {
    it(`reads ${expected.filter(Boolean).join(' ')}, with a hint or without`, async () => {
      assert.deepEqual(shown(await read(svg, { type: expected[0] })), expected);
      assert.deepEqual(shown(await read(svg)), expected);
    });
  }

  it('reads 112 as 112 whichever way the photo is turned', async () => {
    for (const turn of [35, 90, 180, 270]) {
      const { body } = await read(drawn.glucoseMeter('112', 'mg/dL'), {}, { turn });
      assert.equal(body.value1, 112, `turned ${turn}°`);
    }
  });

  it('never takes a low 66 for the 99 that it is upside down', async () => {
    for (const turn of [0, 180]) {
      const { body } = await read(drawn.glucoseMeter('66', 'mg/dL'), {}, { turn });
      assert.notEqual(body.value1, 99, `turned ${turn}°`);
    }
  });

  it("believes the display's unit over the hinted one", async () => {
    const answer = await read(drawn.glucoseMeter('6.4', 'mmol/L'), { unit: 'mg/dL' });
    assert.deepEqual(shown(answer), ['glucose', 6.4, null, null, 'mmol/L']);
  });

  it('makes no number of a message, a blank screen or a segment test, even upside down', async () => {
    const screens = [
      ...['HI', 'LO', 'Lo', 'Err', 'E5', 'E-3', '---', '', '888', '88.8'].map(text => ({
        text,
        type: 'glucose',
        svg: drawn.glucoseMeter(text, 'mg/dL'),
      })),
      { text: '188/88', type: 'bp', svg: drawn.pressureMonitor('188', '88', '188') },
      { text: '188.8', type: 'weight', svg: drawn.scale('188.8', 'kg') },
    ];
    for (const { text, type, svg } of screens) {
      for (const turn of [0, 180]) {
        const { status, body } = await read(svg, { type }, { turn });
        assert.equal(status, 422, `"${text}" turned ${turn}°`);
        assert.equal(body.message, "Couldn't read the numbers, enter them manually.");
      }
    }
  });

  it('does not take one kind of device for the kind that was hinted', async () => {
    assert.equal((await read(MONITOR, { type: 'glucose' })).status, 422);
    assert.equal((await read(drawn.oximeter('97', '64'), { type: 'bp' })).status, 422);
    assert.equal((await read(drawn.thermometer('36.8', '°C'), { type: 'weight' })).status, 422);
  });

  it('gives photos sent together each its own answer', async () => {
    const values = [93, 147, 205, 364];
    const answers = await Promise.all(values.map(n => read(drawn.glucoseMeter(`${n}`, 'mg/dL'))));
    assert.deepEqual(
      answers.map(({ body }) => body.value1),
      values,
    );
  });

  it('refuses half a JPEG, and copes with a single pixel or a sliver', async () => {
    const person = await server.signUp();
    const whole = await photograph(MONITOR);
    assert.equal((await scan(person, whole.subarray(0, whole.length / 2))).status, 415);
    for (const width of [1, 5000]) {
      const blank = sharp({ create: { width, height: 1, channels: 3, background: 'grey' } });
      assert.equal((await scan(person, await blank.png().toBuffer())).status, 422);
    }
  });
});

describe('POST /readings/scan, before the reader', () => {
  const server = useTestServer({ ports: { photoReader: fakePhotoReader } });

  it('answers patients only', async () => {
    const image = await photograph(MONITOR);
    assert.deepEqual((await scan(await server.signUp(), image)).body, FAKE_SCAN);
    assert.equal((await scan(await server.signUp({ role: 'doctor' }), image)).status, 403);
    assert.equal((await scan(server.nobody, image)).status, 401);
  });

  it('names why it refuses a file or a hint', async () => {
    const patient = await server.signUp();
    const refusal = async (image, hints?) => {
      const { status, body } = await scan(patient, image, hints);
      return `${status} ${body.code}`;
    };
    const huge = sharp({ create: { width: 7100, height: 7100, channels: 3, background: 'grey' } });
    assert.equal(await refusal(Buffer.from('128/82')), '415 not_an_image');
    assert.equal(await refusal(Buffer.from(MONITOR)), '415 not_an_image');
    assert.equal(await refusal(await huge.jpeg().toBuffer()), '413 too_many_pixels');
    assert.equal(await refusal(await photograph(MONITOR), { type: 'steps' }), '422 invalid');
    assert.equal(await refusal(Buffer.alloc(10 * 2 ** 20 + 1)), '413 payload_too_large');
  });
});
