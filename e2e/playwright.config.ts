import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { VIEWPORTS } from './support/viewports';

const port = Number(process.env.E2E_PORT ?? 5187);
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: '../artifacts/playwright',
  fullyParallel: true,
  workers: '75%',
  reporter: 'dot',
  // The first page waits for Vite to bundle the dependencies.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
