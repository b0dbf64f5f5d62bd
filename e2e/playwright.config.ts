import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, buildDatabaseUrl, PREVIEW_PORT } from '../test/environment';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel warn';
const SERVER_START_TIMEOUT_MS = 300_000;

/** The address of a preview that is already running. Without it, both servers are started. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const webServers = [
  {
    command: 'npm run database:drop --prefix server && npm run dev --prefix server',
    cwd: '..',
    env: { PORT: String(API_PORT), DATABASE_URL: buildDatabaseUrl('handa_test_e2e') },
    url: `http://127.0.0.1:${API_PORT}/health`,
    timeout: SERVER_START_TIMEOUT_MS,
  },
  {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    cwd: '..',
    env: { PREVIEW_PORT: String(PREVIEW_PORT), API_URL: `http://127.0.0.1:${API_PORT}` },
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
    timeout: SERVER_START_TIMEOUT_MS,
  },
];

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-quic', '--disable-sync'],
    },
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'benchmark', testDir: 'benchmark', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: runningPreviewUrl ? [] : webServers,
});
