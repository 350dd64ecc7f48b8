import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundWork } from '../background-work';

export function createBackgroundWork(): BackgroundWork {
  const tasks = new Set<() => Promise<void>>();
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);

  async function wake(taskId: string) {
    await Promise.allSettled([...tasks].map(task => task()));
    finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : wake(taskId),
  );
  const schedule = {
    minimumFetchInterval: 15,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  };
  // It rejects where the person has turned background refresh off. The app then works while open.
  BackgroundFetch.configure(schedule, wake, finish).catch(() => undefined);

  return {
    onWake(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
  };
}
