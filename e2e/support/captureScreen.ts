import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_SETTLE_MS = 450;

// The last variant equals the default configuration, so a test continues where it was.
const PHONES = [
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Saves the current state as `screenshots/<name>.<width>.<scheme>.png` in all four variants. */
export async function captureScreen(page: Page, name: string) {
  const devtoolsSession = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${width}.${colorScheme}.png`),
      });
    }
  }
}
