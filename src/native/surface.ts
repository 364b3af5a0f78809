import * as v from 'valibot';
import type { SurfaceService } from '../services/SurfaceService';
import { surfaceSchema } from '../types/surface';
import { parseEvents } from './parseEvents';
import NativeSurface from './specs/NativeSurface';

export const surface: SurfaceService = {
  getSurface: async () => v.parse(surfaceSchema, await NativeSurface.getSurface()),
  onSurfaceChanged: parseEvents(NativeSurface.onSurfaceChanged, surfaceSchema),
};
