import type { StatsService } from '../../src/services/StatsService';
import type { StatSample } from '../../src/types/stats';
import type { DeviceStores } from './deviceState';
import { FakeEmitter } from './support';

/** Emits when sampling starts and whenever the device changes while the panel is open. */
export function createFakeStats({ durable, screen }: DeviceStores): StatsService {
  const samples = new FakeEmitter<StatSample>();

  function emitSample(): void {
    const { readings, isAirplaneMode } = durable.getState();
    if (screen.getState().isPanelOpen) {
      samples.emit({
        ...readings,
        ts: Date.now(),
        ...(isAirplaneMode && { netType: 'none', pingMs: null }),
      });
    }
  }

  durable.subscribe(emitSample);
  return { startSampling: async () => emitSample(), onSample: samples.subscribe };
}
