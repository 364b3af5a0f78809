import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  startTunnel(server: CodegenTypes.UnsafeObject, ownerSessionId: string | null): Promise<void>;
  stopTunnel(): Promise<void>;
  setServer(server: CodegenTypes.UnsafeObject): Promise<void>;
  getState(): Promise<CodegenTypes.UnsafeObject>;
  getConflicts(): Promise<CodegenTypes.UnsafeObject>;
  measureServer(address: string): Promise<number>;
  measureNetworkResolver(): Promise<number | null>;
  readonly onStateChanged: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotVpn');
