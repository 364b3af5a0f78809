import { useCallback, useEffect, useState } from 'react';
import type { LoadStatus } from '../types/loadStatus';

interface LoadResult<T> {
  status: LoadStatus;
  value: T | null;
}

/** Calls `loadValue` on mount and on `reload`. `loadValue` must be memoized. */
export function useLoadedValue<T>(
  loadValue: () => Promise<T>,
): LoadResult<T> & { reload: () => void } {
  const [result, setResult] = useState<LoadResult<T>>({ status: 'loading', value: null });
  const reload = useCallback(() => {
    loadValue().then(
      value => setResult({ status: 'ready', value }),
      () => setResult({ status: 'error', value: null }),
    );
  }, [loadValue]);
  useEffect(reload, [reload]);
  return { ...result, reload };
}
