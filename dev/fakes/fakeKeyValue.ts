import type { KeyValueService } from '../../src/services/KeyValueService';
import type { DeviceStores } from './deviceState';

export function createFakeKeyValue({ durable }: DeviceStores): KeyValueService {
  return {
    getItem: async key => durable.getState().keyValues[key] ?? null,
    setItem: async (key, value) =>
      durable.setState(({ keyValues }) => ({ keyValues: { ...keyValues, [key]: value } })),
    clear: async () => durable.setState({ keyValues: {} }),
  };
}
