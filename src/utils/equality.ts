/** Compares two JSON values whose keys are in the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Keeps the identity of each unchanged record, and of an unchanged list, so memoized rows skip. */
export function reuseUnchanged<T extends { id: string }>(previous: T[], next: T[]): T[] {
  const previousById = new Map(previous.map(record => [record.id, record]));
  const merged = next.map(record => {
    const previousRecord = previousById.get(record.id);
    return previousRecord && isSameJson(previousRecord, record) ? previousRecord : record;
  });
  const isUnchanged =
    merged.length === previous.length &&
    merged.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : merged;
}
