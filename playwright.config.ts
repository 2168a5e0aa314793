import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './e2e/support/chromium';
import { creditsServer } from './e2e/support/credits-server';

const webPort = Number(process.env.E2E_PORT ?? 8191);
const apiPort = webPort + 100;

export default defineConfig({
  testDir: 'e2e',
  testMatch: process.env.APP_BENCH ? '*.bench.ts' : '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.APP_BENCH ? 0 : 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${webPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: `http://localhost:${webPort}`,
          localStorage: [{ name: 'api-address', value: `http://localhost:${apiPort}` }],
        },
      ],
    },
  },
  webServer: [
    { command: `npx expo serve --port ${webPort}`, port: webPort, env: { EXPO_OFFLINE: '1' } },
    creditsServer(apiPort),
  ],
});
