import type { StatSample } from '../types/stats';
import type { Subscribe } from './Subscribe';

export interface StatsService {
  /**
   * Emits a sample now and every 2 s until the panel closes. CPU is read, and the ping is sent
   * every 5 s, only while `includesDetails` is true. A later call replaces the value.
   */
  startSampling(includesDetails: boolean): Promise<void>;
  onSample: Subscribe<StatSample>;
}
