import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

/** Differs from the preview's port, so that `npm run dev` can keep running. */
const PORT = 5392;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  // A scenario takes up to 72 screenshots.
  timeout: 900_000,
  workers: '50%',
  use: {
    ...baseConfig.use,
    baseURL,
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: { command: `npm run dev -- --port ${PORT}`, url: baseURL },
});
