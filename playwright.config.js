const { defineConfig } = require('@playwright/test');
const which = require('which');
const { PREVIEW_PORT } = require('./dev/ports');

const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: './e2e/support/waitForBundle.ts',
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Phones do not snap glyph widths to whole pixels.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: 'npm run preview',
    url: `${baseURL}/app`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
