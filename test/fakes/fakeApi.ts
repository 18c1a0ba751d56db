import { AxiosError, type AxiosAdapter } from 'axios';

import type { HazardStream } from '@/api/hazardStream';

import type { FakeNetwork } from './fakeNetwork';

export class FakeApi {
  constructor(readonly network: FakeNetwork) {}

  adapter: AxiosAdapter = async (config) => {
    if (!this.network.isConnected)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const data =
      config.url === '/regions' ? { regions: [] } : new ArrayBuffer(1000);
    return { data, status: 200, statusText: '', headers: {}, config };
  };

  hazardStream: HazardStream = {
    connect: () => ({ setBoundingBox() {}, close() {} }),
  };
}
