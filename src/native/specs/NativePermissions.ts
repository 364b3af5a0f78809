import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getStatus(): Promise<CodegenTypes.UnsafeObject>;
  openSettings(page: string): Promise<void>;
  requestAudioOverGame(): Promise<boolean>;
  requestAppVisibility(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotPermissions');
