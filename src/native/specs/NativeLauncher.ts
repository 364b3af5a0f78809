import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  listApps(): Promise<CodegenTypes.UnsafeObject[]>;
  describeApps(packageNames: string[]): Promise<CodegenTypes.UnsafeObject[]>;
  loadIcon(packageName: string): Promise<CodegenTypes.UnsafeObject>;
  launchApp(packageName: string): Promise<void>;
  clearIconCache(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotLauncher');
