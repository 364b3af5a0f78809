import { useEffect, useState } from 'react';
import type { UriCache } from '../utils/UriCache';

/** Loads on mount, so a virtualized list asks only for the images of its mounted rows. */
export function useCachedUri(cache: UriCache, key: string): string | null {
  const [uri, setUri] = useState(() => cache.getCachedUri(key));
  useEffect(() => {
    cache.getUri(key).then(setUri);
  }, [cache, key]);
  return uri;
}
