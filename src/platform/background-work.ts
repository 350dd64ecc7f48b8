import type { Unsubscribe } from './subscription';

export interface BackgroundWork {
  /**
   * Runs `task` whenever the system wakes the app in the background, every 15 minutes at best and
   * perhaps with no screen mounted. The wake-up ends when every task has settled.
   */
  onWake(task: () => Promise<void>): Unsubscribe;
}
