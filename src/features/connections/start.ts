import type { Services } from '../../services/services';
import { healthConnectionOf } from './health/health-connection';
import { hasWholeHistory } from './health/health-syncer';

/** Reads Health Connect on opening, on resume, and whenever the system wakes the app. */
export function startHealthImport({ ports, session }: Pick<Services, 'ports' | 'session'>): void {
  session.whileOpen(account => {
    const { sync, interrupt } = healthConnectionOf(ports, account);
    const stops = [
      ports.device.onForeground(foreground => foreground && void sync()),
      account.sync.status.subscribe((now, before) => {
        if (hasWholeHistory(now) && !hasWholeHistory(before)) void sync();
      }),
      interrupt,
    ];
    void sync();
    return () => stops.forEach(stop => stop());
  });

  ports.background.onWake(async () => {
    const { account } = await session.ready();
    if (!account) return;
    await healthConnectionOf(ports, account).sync();
    if (account.sync.status.getState().unsent > 0) await account.sync.run();
  });
}
