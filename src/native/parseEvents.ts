import type { EventSubscription } from 'react-native';
import * as v from 'valibot';
import type { Subscribe } from '../services/Subscribe';

type NativeEmitter = (handler: (payload: unknown) => void) => EventSubscription;

/** Adapts a codegen event emitter, and validates each payload with `schema`. */
export function parseEvents<T>(
  emitter: NativeEmitter,
  schema: v.GenericSchema<unknown, T>,
): Subscribe<T> {
  return listener => {
    const subscription = emitter(payload => listener(v.parse(schema, payload)));
    return () => subscription.remove();
  };
}
