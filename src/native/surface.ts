import type { SurfaceService } from '../services/SurfaceService';
import { surfaceSchema } from '../types/surface';
import { parseEvents } from './parseEvents';
import NativeSurface from './specs/NativeSurface';

export const surface: SurfaceService = {
  getSurface: async () => surfaceSchema.parse(await NativeSurface.getSurface()),
  onSurfaceChanged: parseEvents(NativeSurface.onSurfaceChanged, surfaceSchema),
};
