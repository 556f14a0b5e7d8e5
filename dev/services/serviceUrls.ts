import type { ServiceUrls } from '../../src/shared/services/types';

export function getFakeServiceUrls(serverUrl: string): ServiceUrls {
  return {
    devOps: `${serverUrl}/dev.azure.com`,
    identity: `${serverUrl}/vssps.dev.azure.com`,
    globalIdentity: `${serverUrl}/app.vssps.visualstudio.com`,
    release: `${serverUrl}/vsrm.dev.azure.com`,
  };
}
