import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  takeScreenshot(): Promise<CodegenTypes.UnsafeObject>;
  startRecording(
    options: CodegenTypes.UnsafeObject,
    ownerSessionId: string | null,
  ): Promise<CodegenTypes.UnsafeObject>;
  stopRecording(): Promise<void>;
  getState(): Promise<CodegenTypes.UnsafeObject>;
  getFinishedCaptures(): Promise<CodegenTypes.UnsafeObject[]>;
  acknowledgeCapture(id: string): Promise<void>;
  readonly onStateChanged: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onProgress: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onStopped: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  readonly onError: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuickslotCapture');
