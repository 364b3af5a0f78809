import type { ScenarioName } from '../dev/data/scenarios';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { createStorage, type Storage } from '../src/storage/createStorage';
import { createTestDevice } from './createTestDevice';

/** The repositories, and a `driver` that reaches their database without validation or faults. */
export async function createTestStorage(
  scenario: ScenarioName,
): Promise<Storage & Pick<FakeDevice, 'driver' | 'recorder'>> {
  const { services, driver, recorder } = await createTestDevice(scenario);
  return { ...createStorage(services), driver, recorder };
}
