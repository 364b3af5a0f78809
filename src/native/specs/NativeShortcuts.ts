import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  pinShortcut(packageName: string, label: string): Promise<void>;
  takeLaunchRequest(): Promise<string | null>;
  readonly onLaunchRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotShortcuts');
