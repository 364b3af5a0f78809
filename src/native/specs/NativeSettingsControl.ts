import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getSettings(): Promise<CodegenTypes.UnsafeObject>;
  setBrightness(percent: number): Promise<CodegenTypes.UnsafeObject>;
  setBrightnessLocked(isLocked: boolean): Promise<CodegenTypes.UnsafeObject>;
  setVolume(percent: number): Promise<CodegenTypes.UnsafeObject>;
  setHaptics(isOn: boolean): Promise<CodegenTypes.UnsafeObject>;
  readonly onSettingsChanged: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotSettingsControl');
