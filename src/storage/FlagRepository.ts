import type { KeyValueService } from '../services/KeyValueService';

type Flag = 'onboardingDone' | 'permissionOfferShown';

/** Flags only suppress a repeated introduction, so a failed read or write is not an error. */
export class FlagRepository {
  constructor(private readonly keyValue: KeyValueService) {}

  async hasFlag(flag: Flag): Promise<boolean> {
    return (await this.keyValue.getItem(flag).catch(() => null)) === 'true';
  }

  async setFlag(flag: Flag): Promise<void> {
    await Promise.allSettled([this.keyValue.setItem(flag, 'true')]);
  }

  clearFlags(): Promise<void> {
    return this.keyValue.clear();
  }
}
