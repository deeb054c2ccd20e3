export interface DeviceInfo {
  appVersion: string;
  freeDiskBytes(): Promise<number>;
}
