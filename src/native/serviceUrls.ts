import type { ServiceUrls } from '../shared/services';

export const serviceUrls: ServiceUrls = {
  devOps: 'https://dev.azure.com',
  identity: 'https://vssps.dev.azure.com',
  globalIdentity: 'https://app.vssps.visualstudio.com',
  release: 'https://vsrm.dev.azure.com',
};
