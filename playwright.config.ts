import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './e2e/support/chromium';

const webPort = Number(process.env.E2E_PORT ?? 8191);

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${webPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM,
  },
  webServer: [{ command: `npx expo serve --port ${webPort}`, port: webPort, env: { EXPO_OFFLINE: '1' } }],
});
