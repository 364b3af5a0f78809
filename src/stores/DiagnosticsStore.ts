import type { DeviceDescription } from '../services/DeviceService';
import type { LogEntry } from '../types/log';
import { SingleFlight } from '../utils/concurrency';
import type { StoreContext } from './StoreContext';

/** The local log and the device description. Screens read both on demand. */
export class DiagnosticsStore {
  private readonly share = new SingleFlight();

  constructor(private readonly context: StoreContext) {}

  describeDevice(): Promise<DeviceDescription> {
    return this.context.services.device.describeDevice();
  }

  listLogEntries(): Promise<LogEntry[]> {
    return this.context.storage.log.listEntries();
  }

  shareLog(entries: LogEntry[]): Promise<void> {
    return this.share.run(() =>
      this.context.messages.runOrReport('Couldn’t share the log. Try again.', async () => {
        const { appVersion, model, androidVersion } = await this.describeDevice();
        const heading = `Quickslot ${appVersion}, ${model}, Android ${androidVersion}`;
        const lines = entries.map(entry => `${entry.createdAt} ${entry.message}`);
        await this.context.services.device.shareText([heading, ...lines].join('\n'));
      }),
    );
  }

  clearLog(): Promise<boolean> {
    return this.context.messages.runOrReport('Couldn’t clear the log. Try again.', () =>
      this.context.storage.log.clearEntries(),
    );
  }
}
