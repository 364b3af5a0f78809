import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  listUris(): Promise<string[]>;
  loadThumbnail(uri: string): Promise<string>;
  openFile(uri: string): Promise<void>;
  /** Returns a file:// URI, because react-native-share cannot share a content:// URI. */
  getShareableUri(uri: string): Promise<string>;
  deleteFiles(uris: string[]): Promise<string[]>;
  clearCache(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotMediaLibrary');
