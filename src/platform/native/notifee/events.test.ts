import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { listenTo } from './events';

const LINK = 'daykeel://log/bp';

async function linksOpenedAfterLaunchBy(id) {
  const notifee = {
    onBackgroundEvent() {},
    onForegroundEvent() {},
    getInitialNotification: async () => ({
      notification: { data: { link: LINK } },
      pressAction: { id },
    }),
  };
  const opened = [];
  listenTo(notifee, 'android').onOpen(link => opened.push(link));
  await setImmediate();
  return opened;
}

test('the tap on a notification that started the app opens its link', async () => {
  assert.deepEqual(await linksOpenedAfterLaunchBy('default'), [LINK]);
});

test('a button that started the app in the background leaves no link waiting', async () => {
  assert.deepEqual(await linksOpenedAfterLaunchBy('skip'), []);
});
