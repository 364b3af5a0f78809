import type { SurfaceService } from '../../src/services/SurfaceService';
import type { Surface } from '../../src/types/surface';
import type { DeviceStores, ScreenState } from './deviceState';
import { watchValue } from './support';

function getSurface({ dialog, foregroundPackage, isPanelOpen }: ScreenState): Surface {
  if (isPanelOpen) {
    return 'panel';
  }
  return dialog === null && foregroundPackage === null ? 'app' : 'none';
}

export function createFakeSurface({ screen }: DeviceStores): SurfaceService {
  return {
    getSurface: async () => getSurface(screen.getState()),
    onSurfaceChanged: watchValue(screen, getSurface),
  };
}
