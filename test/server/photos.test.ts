import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '@daykeel/domain';
import sharp from 'sharp';
import { fullAccount, plainImage } from '../support/full-account';
import { useTestServer } from '../support/server';

const server = useTestServer();

test('a photo is stored upright, scaled down and without its metadata', async () => {
  const { patient, doctor, photoPath } = await fullAccount(server);
  const sideways = await plainImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.equal((await patient.put(photoPath, sideways, 'image/jpeg')).status, 204);

  const { body, headers } = await doctor.get(photoPath);
  const { width, height, exif } = await sharp(body).metadata();
  assert.deepEqual([width, height, exif], [1200, 1600, undefined]);
  assert.equal(headers.get('content-type'), 'image/jpeg');
});

test('only the patient can store a photo, and a stranger cannot reach it by its id', async () => {
  const { patient, doctor, photoPath } = await fullAccount(server);
  const stranger = await server.signUp();
  const png = await plainImage(4, 4).png().toBuffer();

  assert.equal((await doctor.put(photoPath, png, 'image/png')).status, 403);
  assert.equal((await stranger.put(photoPath, png, 'image/png')).status, 404);
  assert.equal((await stranger.get(photoPath)).status, 404);
  assert.equal((await stranger.get(photoPath.replace(patient.id, stranger.id))).status, 404);
});

test('what is not a photo, or is too large, is refused', async () => {
  const patient = await server.signUp();
  const put = async body =>
    (await patient.put(`/patients/${patient.id}/photos/${newId()}`, body, 'image/jpeg')).status;

  assert.equal(await put(Buffer.from('not a photo')), 422);
  assert.equal(await put('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422);
  assert.equal(await put(Buffer.alloc(11 * 2 ** 20)), 413);
});
