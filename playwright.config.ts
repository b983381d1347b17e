import { defineConfig, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// Three consecutive ports that differ from those of `npm run dev`.
const firstPort = Number(process.env.E2E_PORT ?? 8180);
const ports = {
  PREVIEW_PORT: String(firstPort),
  PORT: String(firstPort + 1),
  DEV_TOOLS_PORT: String(firstPort + 2),
};

process.env.TEST_API_URL = `http://127.0.0.1:${ports.PORT}`;
process.env.TEST_DEV_TOOLS_URL = `http://127.0.0.1:${ports.DEV_TOOLS_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the first of `executableNames` that is on the PATH. */
function getLaunchOptions(executableNames: string[]): LaunchOptions {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = executableNames
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
  return {
    executablePath: process.env.CHROMIUM_PATH ?? executablePath,
    // Without a GPU, Chromium would emulate one, which is slower than software compositing.
    args: ['--disable-gpu'],
  };
}

export default defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 4,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(CHROMIUM_NAMES),
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'tests',
      testMatch: '*.spec.ts',
      retries: 1,
      // The headless shell needs a third less CPU time. Screenshots need the full browser's PDF viewer.
      use: { launchOptions: getLaunchOptions(['chromium-headless-shell', ...CHROMIUM_NAMES]) },
    },
    { name: 'screenshots', testMatch: '*.screenshots.ts', workers: 1 },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1 },
  ],
  webServer: [
    // This starts first, so that Metro builds the bundle while the API stores its demo data.
    {
      command: 'node dev/previewServer.js',
      // With V8's default semi-space of 16 MB, Metro's first build needs a third more CPU time.
      // With CI set, Metro does not spend seconds on watching every directory.
      env: { ...ports, CI: 'true', NODE_OPTIONS: '--max-semi-space-size=64' },
      url: `http://127.0.0.1:${ports.PREVIEW_PORT}`,
      timeout: 180_000,
    },
    {
      command: 'node --import tsx test/main.ts',
      cwd: 'server',
      env: ports,
      url: `${process.env.TEST_API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  ],
});
