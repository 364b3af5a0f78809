import type { EventSubscription } from 'react-native';
import type * as z from 'zod/mini';
import type { Subscribe } from '../services/Subscribe';

type NativeEmitter = (handler: (payload: unknown) => void) => EventSubscription;

/** Adapts a codegen event emitter, and validates each payload with `schema`. */
export function parseEvents<T>(emitter: NativeEmitter, schema: z.ZodMiniType<T>): Subscribe<T> {
  return listener => {
    const subscription = emitter(payload => listener(schema.parse(payload)));
    return () => subscription.remove();
  };
}
