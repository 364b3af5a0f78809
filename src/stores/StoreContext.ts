import type { Services } from '../services/Services';
import type { Storage } from '../storage/createStorage';
import type { MessageStore } from './MessageStore';

/** What every store depends on. */
export interface StoreContext {
  services: Services;
  storage: Storage;
  messages: MessageStore;
}
