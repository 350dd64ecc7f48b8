/** What a record holds: the number of the action that wrote it, or null where there is none. */
export type Mark = number | null;

interface Write {
  device: number;
  mark: Mark;
  /** Somebody changed the record again while seeing this. */
  replaced: boolean;
}

/**
 * Every action that the app confirmed. It judges without looking at any stamp: a record must end
 * as some action left it, and not as one that was knowingly replaced.
 */
export function createHistory() {
  const writes = new Map<string, Write[]>();
  let marks = 0;

  return {
    nextMark: () => ++marks,

    confirm(id: string, device: number, seen: Mark, mark: Mark) {
      const earlier = writes.get(id) ?? [];
      for (const write of earlier) {
        write.replaced ||= write.device === device || (seen !== null && write.mark === seen);
      }
      writes.set(id, [...earlier, { device, mark, replaced: false }]);
    },

    problemsWith(final: [id: string, mark: number][]): string[] {
      const held = new Map(final);
      const problems = held.size < final.length ? ['a record is doubled'] : [];
      for (const id of held.keys()) if (!writes.has(id)) problems.push(`${id} was never confirmed`);
      for (const [id, all] of writes) {
        const allowed = all.filter(write => !write.replaced).map(write => write.mark);
        const mark = held.get(id) ?? null;
        if (allowed.includes(mark)) continue;
        problems.push(`${id} lost an action: it ended as ${mark} after ${JSON.stringify(all)}`);
      }
      return problems;
    },
  };
}
