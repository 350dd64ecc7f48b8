/** Holds the lock for as long as this tab lives; false if another tab has it. */
const hold = (name: string) =>
  new Promise<boolean>(resolve => {
    void navigator.locks.request(name, { ifAvailable: true }, lock => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    });
  });

/** This tab's phone: the one it had before a reload, or else the first that no other tab is using. */
export async function claimPhoneName(): Promise<string> {
  let name = sessionStorage.getItem('phone') ?? 'Phone 1';
  for (let number = 1; !(await hold(name)); number++) name = `Phone ${number}`;
  sessionStorage.setItem('phone', name);
  return name;
}
