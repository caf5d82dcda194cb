import { readData, type ApiClient } from '@/api/client';

import { readJson, writeJson } from './jsonStorage';
import { getDeviceKey } from './storageKeys';
import type { SyncOptions } from './syncOptions';

export interface Device {
  id: string;
  /** Keeps this device's sale numbers apart from those of the others. */
  prefix: string;
}

/** This device's identity in one business. It is shared by users and tabs, and outlives sign-out. */
export class DeviceRegistration {
  device: Device | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly options: SyncOptions,
  ) {}

  async load(): Promise<void> {
    this.device = await readJson(this.options.storage, getDeviceKey(this.options.businessId));
  }

  getRegistered(): Device {
    if (!this.device) throw new Error('The device is not registered before the first sync');
    return this.device;
  }

  /** Registers a new device, or again one that the server does not know. */
  register(): Promise<Device> {
    const { storage, businessId, deviceName, runExclusive } = this.options;
    const unknownDevice = this.device;

    return runExclusive('device', async () => {
      await this.load();
      const isRegisteredByOtherTab = this.device?.id !== unknownDevice?.id;
      if (this.device && isRegisteredByOtherTab) return this.device;

      const device = await readData(this.api.POST('/devices', { body: { name: deviceName } }));
      await writeJson(storage, getDeviceKey(businessId), device);
      this.device = device;
      return device;
    });
  }
}
