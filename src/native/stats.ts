import type { StatsService } from '../services/StatsService';
import { statSampleSchema } from '../types/stats';
import { parseEvents } from './parseEvents';
import NativeStats from './specs/NativeStats';

export const stats: StatsService = {
  startSampling: includesDetails => NativeStats.startSampling(includesDetails),
  onSample: parseEvents(NativeStats.onSample, statSampleSchema),
};
