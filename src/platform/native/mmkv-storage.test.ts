import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMmkvStorage } from './mmkv-storage';

/** One run of the app over the files on `disk`. */
function startOn(disk) {
  const open = new Set();
  return createMmkvStorage({
    createMMKV({ id }) {
      open.add(id);
      const values = disk.get(id) ?? disk.set(id, new Map()).get(id);
      const get = key => values.get(key);
      return {
        getString: get,
        getBuffer: get,
        set: (key, value) => values.set(key, value),
        contains: key => values.has(key),
        remove: key => values.delete(key),
        getAllKeys: () => [...values.keys()],
        clearAll: () => values.clear(),
      };
    },
    deleteMMKV(id) {
      assert.ok(!open.has(id), 'an open file was deleted');
      return disk.delete(id);
    },
  });
}

test('part of a byte array is stored as that part, and is there after a restart', () => {
  const disk = new Map();
  startOn(disk)
    .open('maria', 'key')
    .set('samples', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  assert.deepEqual(startOn(disk).open('maria', 'key').getBytes('samples'), Uint8Array.of(2, 3));
});

test('an open store is emptied at once, takes no late write, and its file goes at the next start', () => {
  const disk = new Map();
  const storage = startOn(disk);
  const store = storage.open('maria', 'key');
  store.set('medicine', 'Metformin');
  storage.destroy('maria');
  store.set('late', 'Metformin');

  assert.equal(storage.exists('maria'), false);
  assert.ok([...disk.values()].every(file => ![...file.values()].includes('Metformin')));
  startOn(disk);
  assert.deepEqual([...disk.keys()], ['files']);
});
