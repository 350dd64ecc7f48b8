import type { BackgroundWork } from '../../../src/platform/background-work';
import type { StandIn } from './stand-in';

export function createBackgroundStandIn(): StandIn<BackgroundWork> & { wake(): Promise<void> } {
  const tasks = new Set<() => Promise<void>>();
  return {
    port: {
      onWake(task) {
        tasks.add(task);
        return () => tasks.delete(task);
      },
    },
    async wake() {
      await Promise.allSettled([...tasks].map(task => task()));
    },
  };
}
