import type { Account, Session } from './session';

type Start = Parameters<Session['whileOpen']>[0];

/** The work that features run for as long as an account is open. */
export function createAccountWork() {
  const stops = new Map<Start, ReturnType<Start> | undefined>();
  let current: Account | undefined;

  async function stop(start: Start) {
    const stopWork = stops.get(start);
    stops.set(start, undefined);
    await stopWork?.();
  }

  return {
    whileOpen(start: Start) {
      stops.set(start, current && start(current));
      return () => {
        void stop(start);
        stops.delete(start);
      };
    },
    begin(account: Account): void {
      if (current === account) return;
      current = account;
      for (const start of [...stops.keys()]) stops.set(start, start(account));
    },
    async end(): Promise<void> {
      current = undefined;
      await Promise.allSettled([...stops.keys()].map(stop));
    },
  };
}
