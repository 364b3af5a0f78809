import type { SqlDriver } from '../../src/services/DatabaseService';
import type { Services } from '../../src/services/Services';
import type { ErrorCode } from '../../src/types/errors';
import { createCodedError } from './support';

/** `hang` leaves the call pending, which shows a loading state. */
export type Fault = ErrorCode | 'hang';

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

/** Records each service call and SQL statement, and fails the ones that `faults` names. */
export class CallRecorder {
  /** Names such as `launcher.listApps`. */
  readonly serviceCalls: string[] = [];
  readonly statements: string[] = [];
  /** Service calls and statements together, in call order. */
  readonly calls: string[] = [];
  /** The index in `calls` of a single call to fail. */
  failingCallIndex: number | null = null;
  private pause: { pattern: string; resumed: Promise<void> } | null = null;

  /** A key of `faults` matches each call name or SQL statement that contains it. */
  constructor(public faults: Record<string, Fault> = {}) {}

  wrapDriver(driver: SqlDriver): SqlDriver {
    return {
      execute: (sql, parameters) => {
        this.statements.push(sql);
        return this.runCall(sql, () => driver.execute(sql, parameters));
      },
    };
  }

  /** Replaces the methods of `services` in place. Event subscriptions stay as they are. */
  wrapServices(services: Services): Services {
    for (const [serviceName, service] of Object.entries(services)) {
      const methods = Object.entries<AsyncMethod>(service).filter(
        ([name]) => !/^on[A-Z]/.test(name),
      );
      for (const [methodName, method] of methods) {
        const callName = `${serviceName}.${methodName}`;
        service[methodName] = (...parameters: unknown[]) => {
          this.serviceCalls.push(callName);
          return this.runCall(callName, () => method(...parameters));
        };
      }
    }
    return services;
  }

  /** Delays each call that contains `pattern` until the returned function is called. */
  pauseCalls(pattern: string): () => void {
    let resumeCalls = (): void => {};
    this.pause = { pattern, resumed: new Promise(resolve => (resumeCalls = resolve)) };
    return resumeCalls;
  }

  private async runCall<T>(call: string, execute: () => Promise<T>): Promise<T> {
    const fault = this.calls.length === this.failingCallIndex ? 'UNKNOWN' : this.findFault(call);
    this.calls.push(call);
    if (this.pause && call.includes(this.pause.pattern)) {
      await this.pause.resumed;
    }
    if (fault === undefined) {
      return execute();
    }
    return fault === 'hang' ? new Promise(() => {}) : Promise.reject(createCodedError(fault));
  }

  private findFault(call: string): Fault | undefined {
    return Object.entries(this.faults).find(([pattern]) => call.includes(pattern))?.[1];
  }
}
