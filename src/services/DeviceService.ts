export interface DeviceDescription {
  appVersion: string;
  model: string;
  androidVersion: string;
  totalRamBytes: number;
}

export interface DeviceService {
  describeDevice(): Promise<DeviceDescription>;
  /** Resolves when the share sheet closes, also on cancel. */
  shareText(text: string): Promise<void>;
}
