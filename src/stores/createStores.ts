import type { Services } from '../services/Services';
import { createStorage } from '../storage/createStorage';
import { AppStore } from './AppStore';
import { createFeatureStores, type FeatureStores } from './createFeatureStores';
import { MessageStore } from './MessageStore';
import { SurfaceStore } from './SurfaceStore';

export interface Stores extends FeatureStores {
  app: AppStore;
  messages: MessageStore;
  surfaces: SurfaceStore;
}

/** Called once per entry point, outside React. Both React roots share the result. */
export function createStores(services: Services): Stores {
  const storage = createStorage(services);
  const surfaces = new SurfaceStore(services.surface);
  const messages = new MessageStore(services.overlay, storage.log, surfaces);
  const context = { services, storage, messages };
  const features = createFeatureStores(context);
  return { ...features, app: new AppStore(context, surfaces, features), messages, surfaces };
}
