/** Remembers the image URI that `loadUri` returns for each key. A failed load is not remembered. */
export class UriCache {
  private readonly uris = new Map<string, string>();

  constructor(private readonly loadUri: (key: string) => Promise<string>) {}

  getCachedUri(key: string): string | null {
    return this.uris.get(key) ?? null;
  }

  /** Resolves with null when the load fails; the caller shows a placeholder. */
  async getUri(key: string): Promise<string | null> {
    try {
      const uri = this.uris.get(key) ?? (await this.loadUri(key));
      this.uris.set(key, uri);
      return uri;
    } catch {
      return null;
    }
  }

  clear(): void {
    this.uris.clear();
  }
}
