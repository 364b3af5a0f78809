import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  startSession(config: CodegenTypes.UnsafeObject): Promise<void>;
  endSession(): Promise<void>;
  getState(): Promise<CodegenTypes.UnsafeObject>;
  setSwitch(name: string, isOn: boolean): Promise<void>;
  updatePreferences(preferences: CodegenTypes.UnsafeObject): Promise<void>;
  closePanel(): Promise<void>;
  showMessage(text: string): Promise<void>;
  getEndedSessions(): Promise<CodegenTypes.UnsafeObject[]>;
  acknowledgeSession(sessionId: string): Promise<void>;
  readonly onStateChanged: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onSessionActive: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onSessionEnded: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onServiceDied: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotOverlay');
