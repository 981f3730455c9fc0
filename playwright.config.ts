import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

const PREVIEW_OPTIONS = `dev/preview --outDir ../../build/preview-${PREVIEW_PORT}`;
const PHONE = { baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 } };
const DESKTOP = { baseURL: API_URL, viewport: { width: 1360, height: 860 } };

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'Asia/Vientiane',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testDir: 'e2e/app', use: PHONE },
    { name: 'console', testDir: 'e2e/console', use: DESKTOP },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: PHONE },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
      use: PHONE,
    },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev serve-temporary --port ${API_PORT}`,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `vite build ${PREVIEW_OPTIONS} --logLevel error && vite preview ${PREVIEW_OPTIONS} --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { PREVIEW_API_URL: API_URL },
    },
  ],
});
