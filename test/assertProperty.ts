import fc from 'fast-check';

/** Checks `assertion` on generated values. The seed is fixed, so a failure repeats. */
export function assertProperty<T>(values: fc.Arbitrary<T>, assertion: (value: T) => void): void {
  fc.assert(fc.property(values, assertion), { seed: 1, numRuns: 300 });
}
