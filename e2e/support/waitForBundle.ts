import { request } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Builds the preview bundle before the tests, so that a cold cache times none of them out. */
export default async function waitForBundle(config) {
  const context = await request.newContext({ baseURL: config.projects[0].use.baseURL });
  await context.get('/dev/preview/index.bundle?platform=web&dev=true', {
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  await context.dispose();
}
