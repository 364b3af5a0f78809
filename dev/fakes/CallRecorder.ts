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

  /** A key of `faults` matches each call name or SQL statement that contains it. */
  constructor(public faults: Record<string, Fault> = {}) {}

  wrapDriver(driver: SqlDriver): SqlDriver {
    return {
      execute: (sql, parameters) => {
        this.statements.push(sql);
        return this.injectFault(sql) ?? driver.execute(sql, parameters);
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
          return this.injectFault(callName) ?? method(...parameters);
        };
      }
    }
    return services;
  }

  private injectFault(call: string): Promise<never> | undefined {
    const fault = Object.entries(this.faults).find(([pattern]) => call.includes(pattern))?.[1];
    if (fault === undefined) {
      return undefined;
    }
    return fault === 'hang' ? new Promise(() => {}) : Promise.reject(createCodedError(fault));
  }
}
