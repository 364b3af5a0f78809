import type { Surface } from '../types/surface';
import type { Subscribe } from './Subscribe';

/** Used instead of AppState, which reports `active` while the panel is open. */
export interface SurfaceService {
  getSurface(): Promise<Surface>;
  onSurfaceChanged: Subscribe<Surface>;
}
