import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const LAYOUTS = [
  { name: '320', width: 320, height: 568, textScale: 1 },
  { name: '390', width: 390, height: 844, textScale: 1 },
  { name: '600', width: 600, height: 960, textScale: 1 },
  { name: '1280', width: 1280, height: 800, textScale: 1 },
  { name: '390-large-text', width: 390, height: 844, textScale: 2 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  reporter: 'dot',
  workers: '100%',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: LAYOUTS.flatMap(({ name, width, height, textScale }) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      metadata: { textScale },
      use: {
        viewport: { width, height },
        colorScheme,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
});
