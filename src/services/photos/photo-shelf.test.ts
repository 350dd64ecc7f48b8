import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyMemory, storageOn } from '../../../test/support/phone-memory';
import { openPhotoShelf } from './photo-shelf';

test("old photos make room, but never an unsent one or a medicine's", () => {
  const store = storageOn(emptyMemory(), () => true).open('photos');
  const shelf = openPhotoShelf(store, uri => uri === 'medicine');
  const uris = ['medicine', 'unsent', 'oldest', 'older', 'newest'];
  for (const uri of uris) shelf.keep(uri, new Uint8Array(1_000_000), uri === 'unsent');
  assert.deepEqual(
    uris.filter(uri => !shelf.bytesOf(uri)),
    ['oldest'],
  );
});
